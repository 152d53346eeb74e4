import {api} from './api';

export const {
  useGetBackupStatusQuery,
  useGetBackupOverviewQuery,
  useRecordBackupDeliveryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    // Completing or deleting a job invalidates Deadline.
    getBackupStatus: build.query({
      query: () => services => services.backupStatus.getStatus(),
      providesTags: ['Settings', 'Deadline'],
    }),
    getBackupOverview: build.query({
      query: () => services => services.backupStatus.getOverview(),
      providesTags: ['Settings', 'Register', 'JobList'],
    }),
    recordBackupDelivery: build.mutation({
      query: createdAt => services =>
        services.backupStatus.recordDelivery(createdAt),
      invalidatesTags: ['Settings'],
    }),
  }),
});
