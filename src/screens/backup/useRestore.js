import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../hooks/AppContext';
import {useTask} from '../../hooks/useTask';
import {ALL_TAGS, api} from '../../store/api';

/** The steps of a restore: `pickBackup()` sets `candidate`, and `restoreBackup()` applies it. */
export function useRestore() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const {backupPicker, restore} = useServices();
  const {runTask, ...task} = useTask();
  const [candidate, setCandidate] = useState(null);

  useEffect(
    () => () => {
      if (candidate) {
        backupPicker.discardBackup(candidate);
      }
    },
    [backupPicker, candidate],
  );

  async function pickBackup() {
    // Frees the space of the previous copy before the next one is made.
    setCandidate(null);
    const {result} = await runTask((services, options) =>
      backupPicker.pickBackup(options),
    );
    setCandidate(result);
  }

  async function restoreBackup() {
    const {status} = await runTask((services, options) =>
      restore.restoreBackup(candidate, options),
    );
    if (status === 'done') {
      // Reminders and timer notifications follow their refetched queries.
      dispatch(api.util.invalidateTags(ALL_TAGS));
      // Any other screen may show a record that no longer exists.
      navigation.reset({
        index: 1,
        routes: [
          {name: 'Tabs'},
          {...route, params: {restoredManifest: candidate.manifest}},
        ],
      });
    }
  }

  return {...task, candidate, pickBackup, restoreBackup};
}
