import {api} from './api';

// Open jobs and job lists show register names, and registers hold due dates.
const REGISTER_CHANGE_TAGS = ['Register', 'Deadline', 'JobList', 'Job'];

function defineChange(build, performChange) {
  return build.mutation({
    query: input => services => performChange(services, input),
    invalidatesTags: REGISTER_CHANGE_TAGS,
  });
}

export const {
  useGetFirmQuery,
  useGetRecordQuery,
  useListRecordsQuery,
  useListPropertiesQuery,
  useListTanksQuery,
  useCountActiveRecordsQuery,
  useCountDependentsQuery,
  useSaveFirmMutation,
  useCreateRecordMutation,
  useReplaceRecordMutation,
  useUpdateRecordMutation,
  useSetArchivedMutation,
  useDeleteRecordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getFirm: build.query({
      query: () => services => services.firm.getFirm(),
      providesTags: ['Register'],
    }),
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
    listProperties: build.query({
      query: scope => services => services.registers.listProperties(scope),
      providesTags: ['Register'],
    }),
    listTanks: build.query({
      query: scope => services => services.registers.listTanks(scope),
      providesTags: ['Register', 'Deadline'],
    }),
    countActiveRecords: build.query({
      query: () => services => services.registers.countActiveRecords(),
      providesTags: ['Register'],
    }),
    countDependents: build.query({
      query:
        ({type, id}) =>
        services =>
          services.registers.countDependents(type, id),
      providesTags: ['JobList'],
    }),
    saveFirm: defineChange(build, ({firm}, fields) => firm.saveFirm(fields)),
    createRecord: defineChange(build, async ({registers}, {type, fields}) => ({
      id: await registers.createRecord(type, fields),
      fields,
    })),
    replaceRecord: defineChange(
      build,
      async ({registers}, {type, id, fields}) => ({
        id: await registers.replaceRecord(type, id, fields),
      }),
    ),
    updateRecord: defineChange(build, ({registers}, {type, id, changes}) =>
      registers.updateRecord(type, id, changes),
    ),
    setArchived: defineChange(build, ({registers}, {type, id, isArchived}) =>
      registers.setArchived(type, id, isArchived),
    ),
    deleteRecord: defineChange(build, ({registers}, {type, id}) =>
      registers.deleteRecord(type, id),
    ),
  }),
});
