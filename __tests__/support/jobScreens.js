import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createDraftJob} from './records';
import {pressControl, renderApp} from './renderApp';

/** Opens the job in the Jobs tab whose row matches `rowName`, at the tab `segmentLabel`. */
export async function openWorkspace(
  segmentLabel,
  rowName = /^Aoba Heights, .*(Draft|In progress|Completed)$/,
) {
  await pressControl('Jobs', 'tab');
  await pressControl(rowName);
  await pressControl(segmentLabel, 'tab');
}

/**
 * Launches the app with a draft job and opens it. `prepare(services, ids)` runs
 * before the launch; the other options are those of `createDraftJob`.
 */
export async function renderWorkspace(
  segmentLabel,
  {prepare, rowName, ...jobOptions} = {},
) {
  const app = await renderApp({
    async seed(services) {
      const ids = await createDraftJob(services, jobOptions);
      await prepare?.(services, ids);
      return ids;
    },
  });
  await openWorkspace(segmentLabel, rowName);
  return app;
}

/** Types into the keypad of a value field, and resolves its input, which stays focused. */
export async function startTyping(label, text) {
  await pressControl(`${label}, type a value`);
  const input = await screen.findByLabelText(`${label}, typed value`);
  fireEvent.changeText(input, text);
  return input;
}

export async function typeValue(label, text) {
  fireEvent(await startTyping(label, text), 'blur');
}

/** Resolves once the app has run no statement between two polls, so a kill loses no queued write. */
export async function waitUntilSaved({database}) {
  let previousCount = null;
  await waitFor(() => {
    const expectedCount = previousCount;
    previousCount = database.executedStatementCount;
    expect(previousCount).toBe(expectedCount);
  });
}
