import {api} from './api';

export const {useCountExportRecordsQuery, useSearchRecordsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      countExportRecords: build.query({
        query: () => services => services.csvExport.countRecords(),
        providesTags: ['Register', 'JobList'],
      }),
      searchRecords: build.query({
        query: request => services => services.search.searchRecords(request),
        providesTags: ['Register', 'JobList'],
      }),
    }),
  });
