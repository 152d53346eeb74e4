import {screen} from '@testing-library/react-native';
import {createDraftJob} from '../support/records';
import {pressControl, renderApp} from '../support/renderApp';

test('acceptance check 8: completing a job dated 2024-05-10 puts 2025-05-09 on Home and on the tank', async () => {
  await renderApp({
    seed: services => createDraftJob(services, {workDate: '2024-05-10'}),
  });

  await pressControl(/^Resume, Aoba Heights/);
  await pressControl('Finish', 'tab');
  await pressControl('Complete job');
  await pressControl('Complete anyway');
  await screen.findByText('Job completed');
  await pressControl('Back');

  expect(
    await screen.findByText('Receiving tank · 9 May 2025'),
  ).toBeOnTheScreen();
  await pressControl(/^Aoba Heights, Receiving tank/);
  expect(await screen.findByText('Last cleaned 10 May 2024')).toBeOnTheScreen();
  expect(screen.getByText('9 May 2025')).toBeOnTheScreen();
});
