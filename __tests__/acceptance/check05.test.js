import {screen} from '@testing-library/react-native';
import {renderWorkspace, typeValue} from '../support/jobScreens';
import {pressControl} from '../support/renderApp';

test('acceptance check 5: free chlorine 0.15 passes, and fails once the risk flag is on', async () => {
  await renderWorkspace('Water');

  await typeValue('Free chlorine', '0.15');
  expect(await screen.findByText('Pass (≥ 0.1 mg/L)')).toBeOnTheScreen();

  await pressControl(/^Contamination risk/, 'checkbox');
  expect(await screen.findByText('Fail (< 0.2 mg/L)')).toBeOnTheScreen();
  expect(screen.queryByText(/^Pass/)).toBeNull();
});
