import {screen} from '@testing-library/react-native';
import {createCrew} from '../../support/records';
import {pressControl, renderApp} from '../../support/renderApp';

async function renderNewJob() {
  await renderApp({seed: createCrew});
  await pressControl('Jobs', 'tab');
  await pressControl('Start the first job');
}

test('a chosen disinfectant also fills the blank stage', async () => {
  await renderNewJob();

  await pressControl(/^First disinfection, /);
  await pressControl(/^Sodium hypochlorite/, 'radio');

  expect(
    await screen.findByRole('button', {
      name: 'Finishing disinfection, Sodium hypochlorite',
    }),
  ).toBeVisible();
});

test('a worker who becomes the supervisor leaves the workers', async () => {
  await renderNewJob();
  await pressControl(/^Workers, /);
  await pressControl(/^Sato/, 'checkbox');
  await pressControl('Done');

  await pressControl(/^Supervisor, /);
  await pressControl(/^Sato/, 'radio');

  expect(
    await screen.findByRole('button', {name: 'Workers, Select'}),
  ).toBeVisible();
});
