import {api} from './api';

/** The tags that an entry in one job invalidates. It never moves a deadline. */
export function getJobEntryTags(result, error, {jobId}) {
  return [{type: 'Job', id: jobId}, 'JobList'];
}

export const {useGetJobQuery, useGetCurrentJobQuery, useListTankJobsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getJob: build.query({
        query: jobId => services => services.jobs.getJob(jobId),
        providesTags: (result, error, jobId) => [{type: 'Job', id: jobId}],
      }),
      getCurrentJob: build.query({
        query: () => services => services.jobs.getCurrentJob(),
        providesTags: ['JobList'],
      }),
      listTankJobs: build.query({
        query: tankId => services => services.jobs.listJobs({tankId}),
        providesTags: ['JobList'],
      }),
    }),
  });
