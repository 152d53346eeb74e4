import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {photosApi} from './photosApi';

const {captureStepPhoto, importLibraryPhotos, getJob} = photosApi.endpoints;

function matchSave(matcherName) {
  return isAnyOf(
    captureStepPhoto[matcherName],
    importLibraryPhotos[matcherName],
  );
}

function setShotStatus(status) {
  return (shots, {meta}) =>
    shots.map(shot => (shot.id === meta.requestId ? {...shot, status} : shot));
}

function omitFailures(shots, {jobId, step}) {
  return shots.filter(
    shot =>
      !(shot.status === 'failed' && shot.jobId === jobId && shot.step === step),
  );
}

/**
 * The shutter presses and library picks that a loaded job does not reflect: `{id,
 * jobId, step, status}`. They outlive the camera screen. A `'saving'` shot becomes
 * `'saved'` until its job reloads, or `'failed'` until it is dismissed or retaken.
 */
export const shotsSlice = createSlice({
  name: 'shots',
  initialState: [],
  reducers: {
    dismissFailedShots: (shots, {payload: jobId}) =>
      shots.filter(shot => shot.jobId !== jobId || shot.status !== 'failed'),
  },
  extraReducers: builder =>
    builder
      .addMatcher(matchSave('matchPending'), (shots, {meta}) => {
        const {jobId, step} = meta.arg.originalArgs;
        const shot = {id: meta.requestId, jobId, step, status: 'saving'};
        return [...omitFailures(shots, shot), shot];
      })
      .addMatcher(matchSave('matchFulfilled'), setShotStatus('saved'))
      .addMatcher(matchSave('matchRejected'), setShotStatus('failed'))
      .addMatcher(getJob.matchFulfilled, (shots, {meta}) =>
        shots.filter(
          shot =>
            shot.jobId !== meta.arg.originalArgs || shot.status !== 'saved',
        ),
      ),
});

export const {dismissFailedShots} = shotsSlice.actions;

export const selectShots = state => state.shots;
