import {TODAY, openServices} from './device';
import {createDraftJob} from './records';

/** Opens the services with one draft job. `addJob` creates another with the same crew. */
export async function openDraftJob(options) {
  const context = await openServices();
  const {services} = context;
  const ids = await createDraftJob(services, options);

  async function addJob(fields) {
    const [jobId] = await services.jobs.createJobs({
      ...ids,
      tankIds: [ids.tankId],
      workDate: TODAY,
      ...fields,
    });
    return jobId;
  }

  return {
    ...context,
    ...services,
    ...ids,
    addJob,
    getJob: (jobId = ids.jobId) => services.jobs.getJob(jobId),
    addTank: fields =>
      services.registers.createRecord('tank', {
        propertyId: ids.propertyId,
        ...fields,
      }),
  };
}

export function advanceClock({clock}, minutes) {
  clock.setNow(new Date(clock.getNow().getTime() + minutes * 60000));
}
