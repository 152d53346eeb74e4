import {api} from './api';
import {JOB_ENTRY_PATCHES} from './jobEntryPatches';
import {JOB_LIFE_CYCLE_TAGS, getJobEntryTags} from './jobsApi';

// Each name is both a function of its service and an endpoint.
const ENTRY_NAMES = {
  jobEntries: [
    'setSafetyItem',
    'addOxygenReading',
    'setOxygenTime',
    'setOxygenMistyped',
    'removeOxygenReading',
    'setChemical',
    'updateChemicalUse',
    'addOtherUse',
    'removeOtherUse',
    'startTimer',
    'stopTimer',
    'cancelTimer',
    'updateWaterReading',
    'setNotApplicable',
    'setContaminationRisk',
    'updateNotes',
    'addDefect',
    'updateDefect',
    'removeDefect',
    'setInvalidInput',
  ],
  jobDetails: [
    'setWorkDate',
    'updateTimes',
    'setSupervisor',
    'toggleWorker',
    'clearWorkers',
  ],
};

// The entries that reach beyond their own job.
const WIDER_TAGS = {
  setNotApplicable: ['Job', 'JobList'],
  setContaminationRisk: ['Job', 'JobList', 'Register'],
  setWorkDate: JOB_LIFE_CYCLE_TAGS,
};

function defineEntry(build, serviceName, name) {
  return build.mutation({
    query: entry => services => services[serviceName][name](entry),
    invalidatesTags: WIDER_TAGS[name] ?? getJobEntryTags,
    onQueryStarted(entry, {dispatch}) {
      dispatch(
        api.util.updateQueryData('getJob', entry.jobId, job => {
          if (job) {
            JOB_ENTRY_PATCHES[name]?.(job, entry);
          }
        }),
      );
    },
  });
}

const {endpoints} = api.injectEndpoints({
  endpoints: build =>
    Object.fromEntries(
      Object.entries(ENTRY_NAMES).flatMap(([serviceName, names]) =>
        names.map(name => [name, defineEntry(build, serviceName, name)]),
      ),
    ),
});

/** Returns a function for each entry of `jobId`, which resolves `{data}` or `{error}`. */
export function bindJobEntries(dispatch, jobId) {
  return Object.fromEntries(
    Object.values(ENTRY_NAMES)
      .flat()
      .map(name => [
        name,
        entry =>
          dispatch(endpoints[name].initiate({jobId, ...entry}, {track: false})),
      ]),
  );
}
