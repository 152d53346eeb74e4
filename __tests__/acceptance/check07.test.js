import {screen} from '@testing-library/react-native';
import {
  openWorkspace,
  renderWorkspace,
  typeValue,
  waitUntilSaved,
} from '../support/jobScreens';
import {restartApp} from '../support/renderApp';

test('acceptance check 7: a first disinfection at 80 mg/L for 20 min warns, and is saved', async () => {
  const {device, adapters} = await renderWorkspace('Chemicals');

  await typeValue('First disinfection: Concentration', '80');
  await typeValue('First disinfection: Standing time', '20');
  expect(
    await screen.findByText(
      'Below the standard of 100 mg/L for 30 min. Saved as entered.',
    ),
  ).toBeOnTheScreen();

  await waitUntilSaved(adapters);
  await restartApp(device);
  await openWorkspace('Finish');
  expect(await screen.findByText('80 mg/L for 20 min')).toBeOnTheScreen();
});
