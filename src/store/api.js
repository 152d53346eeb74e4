import {createApi} from '@reduxjs/toolkit/query/react';

/**
 * Register: any register record or the firm. Deadline: anything that moves a due
 * date. JobList: lists of jobs. Job: one job, by id. Settings: stored settings.
 * Reminder: the pending notifications and their permission.
 */
export const ALL_TAGS = [
  'Register',
  'Deadline',
  'JobList',
  'Job',
  'Settings',
  'Reminder',
];

// Errors are returned, because a thrown error skips tag invalidation.
async function callService(request, {extra}) {
  try {
    return {data: (await request(extra.services)) ?? null};
  } catch ({name, message, code, details}) {
    return {error: {name, message, code, details}};
  }
}

/**
 * An endpoint's `query` returns a function of the services. Invalidation waits
 * for every running endpoint, so long work uses `useTask` instead.
 */
export const api = createApi({
  baseQuery: callService,
  keepUnusedDataFor: 0,
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});
