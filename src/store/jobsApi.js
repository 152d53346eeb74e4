import {api} from './api';

const PAGE_SIZE = 30;
// Completing, moving or deleting a job moves its tank's due date.
export const JOB_LIFE_CYCLE_TAGS = ['Job', 'JobList', 'Deadline'];

/** The tags that an entry in one job invalidates. It never moves a deadline. */
export function getJobEntryTags(result, error, {jobId}) {
  return [{type: 'Job', id: jobId}, 'JobList'];
}

export const {
  useGetJobQuery,
  useGetCurrentJobQuery,
  useGetJobProposalQuery,
  useListJobPagesInfiniteQuery,
  useListTankJobsQuery,
  useListOpenJobsQuery,
  useListVisitJobsQuery,
  useListVisitReadingsQuery,
  useListLastDefectsQuery,
  useListRunningTimersQuery,
  useCreateJobsMutation,
  useCompleteJobMutation,
  useReopenJobMutation,
  useDeleteJobMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getJob: build.query({
      query: jobId => services => services.jobs.getJob(jobId),
      providesTags: (result, error, jobId) => [{type: 'Job', id: jobId}],
    }),
    getCurrentJob: build.query({
      query: () => services => services.jobs.getCurrentJob(),
      providesTags: ['JobList'],
    }),
    getJobProposal: build.query({
      query: tankId => services => services.jobs.getJobProposal(tankId),
      providesTags: ['Register', 'Deadline'],
    }),
    listJobPages: build.infiniteQuery({
      query:
        ({queryArg, pageParam}) =>
        services =>
          services.jobs.listJobs(
            {...queryArg, afterJobId: pageParam},
            {limit: PAGE_SIZE},
          ),
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page[PAGE_SIZE - 1]?.id,
      },
      providesTags: ['JobList'],
    }),
    listTankJobs: build.query({
      query: tankId => services => services.jobs.listJobs({tankId}),
      providesTags: ['JobList'],
    }),
    listOpenJobs: build.query({
      query: filter => services =>
        services.jobs.listJobs({...filter, isOpen: true}),
      providesTags: ['JobList'],
    }),
    listVisitJobs: build.query({
      query: jobId => services => services.jobs.listVisitJobs(jobId),
      providesTags: ['JobList'],
    }),
    listVisitReadings: build.query({
      query: jobId => services => services.jobs.listVisitReadings(jobId),
      providesTags: ['JobList'],
    }),
    listLastDefects: build.query({
      query: scope => services => services.jobs.listLastDefects(scope),
      providesTags: ['Deadline'],
    }),
    listRunningTimers: build.query({
      query: () => services => services.timers.listRunningTimers(),
      providesTags: ['JobList'],
    }),
    createJobs: build.mutation({
      query: fields => services => services.jobs.createJobs(fields),
      invalidatesTags: ['JobList'],
    }),
    completeJob: build.mutation({
      query: jobId => services => services.jobs.completeJob(jobId),
      invalidatesTags: JOB_LIFE_CYCLE_TAGS,
    }),
    reopenJob: build.mutation({
      query: jobId => services => services.jobs.reopenJob(jobId),
      invalidatesTags: ['Job', 'JobList'],
    }),
    deleteJob: build.mutation({
      query: jobId => services => services.jobs.deleteJob(jobId),
      invalidatesTags: JOB_LIFE_CYCLE_TAGS,
    }),
  }),
});
