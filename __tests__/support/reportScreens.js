import {waitFor} from '@testing-library/react-native';
import {pressControl} from './renderApp';

/** Opens the job whose row matches `name` from the Jobs tab. */
export async function openListedJob(name = /^Aoba Heights, Receiving tank/) {
  await pressControl('Jobs', 'tab');
  await pressControl(name);
}

/** Presses Share, and resolves the `{path, mimeType, title}` that the sheet receives. */
export async function shareShownFile({share: {sharedFiles}}) {
  const sharedCount = sharedFiles.length;
  await pressControl('Share');
  await waitFor(() => expect(sharedFiles).toHaveLength(sharedCount + 1));
  return sharedFiles[sharedCount];
}

/** Completes the open job although it has gaps, and resolves the path of its shared PDF. */
export async function completeJobAndShareReport(adapters) {
  await pressControl('Finish', 'tab');
  await pressControl('Complete job');
  await pressControl('Complete anyway');
  await pressControl('Generate PDF');
  return (await shareShownFile(adapters)).path;
}
