import {api} from './api';

// Open jobs and job lists show register names, and registers hold due dates.
const REGISTER_CHANGE_TAGS = ['Register', 'Deadline', 'JobList', 'Job'];

export const {
  useGetRecordQuery,
  useListRecordsQuery,
  useListTanksQuery,
  useCreateRecordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getRecord: build.query({
      query:
        ({type, id}) =>
        services =>
          services.registers.getRecord(type, id),
      providesTags: ['Register'],
    }),
    listRecords: build.query({
      query:
        ({type, where}) =>
        services =>
          services.registers.listRecords(type, where),
      providesTags: ['Register'],
    }),
    listTanks: build.query({
      query: scope => services => services.registers.listTanks(scope),
      providesTags: ['Register', 'Deadline'],
    }),
    createRecord: build.mutation({
      query:
        ({type, fields}) =>
        services =>
          services.registers.createRecord(type, fields),
      invalidatesTags: REGISTER_CHANGE_TAGS,
    }),
  }),
});
