import {api} from './api';

export const {useListDeadlinesQuery, useGetSetupProgressQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      listDeadlines: build.query({
        query: today => services => services.deadlines.listDeadlines(today),
        providesTags: ['Deadline'],
      }),
      getSetupProgress: build.query({
        query: () => services => services.deadlines.getSetupProgress(),
        providesTags: ['Register', 'JobList'],
      }),
    }),
  });
