import {api} from './api';

export const {useGetLimitedCountsQuery} = api.injectEndpoints({
  endpoints: build => ({
    getLimitedCounts: build.query({
      query: () => services => services.limits.getCounts(),
      providesTags: ['Register'],
    }),
  }),
});
