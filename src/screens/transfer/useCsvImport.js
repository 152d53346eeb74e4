import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {needsReview, proposeMapping} from '../../domain/import/columnMapping';
import {useAdapters} from '../../hooks/AppContext';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useTask} from '../../hooks/useTask';
import {api} from '../../store/api';

/**
 * The steps of an import: `'intro'`, `'mapping'`, `'preview'` and `'done'`.
 * `state` holds the current `step` and what the earlier ones produced.
 */
export function useCsvImport() {
  const dispatch = useDispatch();
  const {documents} = useAdapters();
  const task = useTask();
  const [state, setState] = useState({step: 'intro'});
  const [activity, setActivity] = useState(null);
  const updateState = changes =>
    setState(current => ({...current, ...changes}));

  const isImporting = task.status === 'running' && activity === 'importing';
  useLeaveGuard({isRunning: isImporting});
  useDiscardGuard(
    Boolean(state.isMappingEdited) && state.step !== 'done' && !isImporting,
  );

  function runActivity(name, work) {
    setActivity(name);
    return task.runTask(({csvImport}, controls) => work(csvImport, controls));
  }

  const showPreview = (sheetRows, mapping) =>
    runActivity('checking', async (csvImport, controls) => {
      const preview = await csvImport.previewImport(
        sheetRows,
        mapping,
        controls,
      );
      updateState({step: 'preview', preview});
    });

  async function chooseFile() {
    const {result} = await runActivity(
      'reading',
      async (csvImport, controls) => {
        const file = await documents.pickFile();
        if (!file) {
          return null;
        }
        setState({step: 'intro', fileName: file.name});
        return csvImport.readPickedFile(file, controls);
      },
    );
    if (result) {
      const mapping = proposeMapping(result);
      const isReviewNeeded = needsReview(result, mapping);
      updateState({
        step: isReviewNeeded ? 'mapping' : 'intro',
        sheetRows: result,
        mapping,
      });
      if (!isReviewNeeded) {
        await showPreview(result, mapping);
      }
    }
  }

  const importRows = defaultKind =>
    runActivity('importing', async (csvImport, controls) => {
      const {rows} = state.preview;
      const addedCounts = await csvImport.importRows(
        {rows, defaultKind},
        controls,
      );
      dispatch(api.util.invalidateTags(['Register', 'Deadline']));
      updateState({step: 'done', addedCounts});
    });

  return {
    state,
    task,
    activity,
    chooseFile,
    importRows,
    editMapping: () => updateState({step: 'mapping'}),
    setMapping: mapping => updateState({mapping, isMappingEdited: true}),
    confirmMapping: () => showPreview(state.sheetRows, state.mapping),
  };
}
