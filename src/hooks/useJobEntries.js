import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {bindJobEntries} from '../store/jobEntriesApi';

/** Returns the functions that save an entry in an open job. They outlive the component. */
export function useJobEntries(jobId) {
  const dispatch = useDispatch();
  return useMemo(() => bindJobEntries(dispatch, jobId), [dispatch, jobId]);
}
