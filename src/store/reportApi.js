import {api} from './api';

export const {useCountPeriodJobsQuery} = api.injectEndpoints({
  endpoints: build => ({
    countPeriodJobs: build.query({
      query: filter => services => services.periodExport.countJobs(filter),
      providesTags: ['JobList'],
    }),
  }),
});
