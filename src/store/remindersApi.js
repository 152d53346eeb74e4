import {api} from './api';

export const {
  useGetReminderOffsetsQuery,
  useSaveReminderOffsetsMutation,
  useGetReminderStatusQuery,
  useListPendingRemindersQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getReminderOffsets: build.query({
      query: () => services => services.reminders.getOffsetsByType(),
      providesTags: ['Settings'],
    }),
    saveReminderOffsets: build.mutation({
      query:
        ({deadlineType, offsets}) =>
        services =>
          services.reminders.saveOffsets(deadlineType, offsets),
      invalidatesTags: ['Settings'],
    }),
    getReminderStatus: build.query({
      query: () => services => services.reminders.getStatus(),
      providesTags: ['Reminder'],
    }),
    listPendingReminders: build.query({
      query: () => services => services.reminders.listPendingReminders(),
      providesTags: ['Reminder'],
    }),
  }),
});
