import {useSelector} from 'react-redux';
import {selectShots} from '../../store/shotsSlice';

/**
 * Returns the job's shots that are not among its loaded photos. `photos` adds the
 * pending ones to those, so that a step does not count as missing while it saves.
 */
export function useShots(job) {
  const shots = useSelector(selectShots).filter(shot => shot.jobId === job.id);
  const pendingShots = shots.filter(shot => shot.status !== 'failed');
  return {
    pendingShots,
    failedShots: shots.filter(shot => shot.status === 'failed'),
    photos: [...job.photos, ...pendingShots],
  };
}
