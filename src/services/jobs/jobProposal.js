import {
  selectLastCrew,
  selectLastDisinfectant,
} from '../../database/jobHistory';
import {selectRecords} from '../../database/records';
import {DISINFECTION_STAGES} from '../../domain/enums';

const isSupervisor = member => member.role === 'supervisor';

/** Returns the one usable record of a register that offers no choice, or null. */
async function selectOnlyRecord(database, type, isUsable) {
  const records = (await selectRecords(database, type)).filter(
    record => !record.archivedAt && isUsable(record),
  );
  return records.length === 1 ? records[0] : null;
}

async function selectCrew(database, tankId) {
  const crews = [
    await selectLastCrew(database, tankId),
    await selectLastCrew(database),
  ];
  const crew = crews.find(members => members.some(isSupervisor)) ?? [];
  return {
    supervisor:
      crew.find(isSupervisor) ??
      (await selectOnlyRecord(database, 'worker', isSupervisor)),
    workers: crew.filter(member => !isSupervisor(member)),
  };
}

/**
 * Returns the identities to propose for a new job: the crew of the tank's last
 * job, else of the firm's, and the lots last used that are usable `today`.
 * `fields` are the same choices as the input of `createJobs`.
 */
export async function selectJobProposal(database, tankId, today) {
  const {supervisor, workers} = await selectCrew(database, tankId);
  const onlyDisinfectant = await selectOnlyRecord(
    database,
    'chemical',
    ({kind, expiresOn}) => kind === 'disinfectant' && expiresOn >= today,
  );
  const chemicalIds = {};
  const chemicalsById = new Map();
  for (const stage of DISINFECTION_STAGES) {
    const chemical =
      (await selectLastDisinfectant(database, stage, today)) ??
      onlyDisinfectant;
    chemicalIds[stage] = chemical?.id ?? null;
    if (chemical) {
      chemicalsById.set(chemical.id, chemical);
    }
  }
  return {
    crewNames: supervisor ? [supervisor, ...workers].map(({name}) => name) : [],
    chemicals: [...chemicalsById.values()],
    fields: {
      supervisorId: supervisor?.id ?? null,
      workerIds: workers.map(({id}) => id),
      chemicalIds,
    },
  };
}
