import {TODAY} from './device';

/** Creates a client, a property and a receiving tank. Each argument overrides fields. */
export async function createSite(services, {client, property, tank} = {}) {
  const {createRecord} = services.registers;
  const clientId = await createRecord('client', {
    name: 'Aoba Management',
    ...client,
  });
  const propertyId = await createRecord('property', {
    clientId,
    name: 'Aoba Heights',
    ...property,
  });
  const tankId = await createRecord('tank', {
    propertyId,
    kind: 'receiving',
    ...tank,
  });
  return {clientId, propertyId, tankId};
}

/** Creates a supervisor, a worker and a disinfectant. */
export async function createCrew(services) {
  const {createRecord} = services.registers;
  return {
    supervisorId: await createRecord('worker', {
      name: 'Suzuki',
      role: 'supervisor',
    }),
    workerIds: [await createRecord('worker', {name: 'Sato', role: 'worker'})],
    chemicalId: await createRecord('chemical', {
      name: 'Sodium hypochlorite',
      kind: 'disinfectant',
      lot: '2611',
      expiresOn: '2030-01-01',
    }),
  };
}

/** Creates a site, a crew and a draft job. */
export async function createDraftJob(
  services,
  {workDate = TODAY, ...siteFields} = {},
) {
  const site = await createSite(services, siteFields);
  const crew = await createCrew(services);
  const [jobId] = await services.jobs.createJobs({
    tankIds: [site.tankId],
    workDate,
    ...crew,
  });
  return {...site, ...crew, jobId};
}
