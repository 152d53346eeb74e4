import {JobWorkspaceScreen} from '../../screens/jobs/JobWorkspaceScreen';
import {NewJobScreen} from '../../screens/jobs/NewJobScreen';

export const JOBS_ROUTES = {
  NewJob: NewJobScreen,
  JobWorkspace: JobWorkspaceScreen,
};
