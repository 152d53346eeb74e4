import {screen} from '@testing-library/react-native';
import {
  openJobSegment,
  pressShutter,
  renderPhotoJob,
} from '../support/photoScreens';
import {pressControl} from '../support/renderApp';

test('acceptance check 3: photos on 9 of the 11 steps leave 2 red "missing" badges', async () => {
  await renderPhotoJob();
  await openJobSegment('Steps');

  await pressControl('Shoot step 1: Before cleaning');
  await pressShutter(5);
  await pressControl('Skip');
  await pressShutter(4);
  await screen.findByText('After cleaning saved');
  await pressControl('Close');

  await screen.findByRole('button', {name: 'Step 10: After cleaning, 1 photo'});
  const badges = screen.getAllByText('Missing');
  expect(badges).toHaveLength(2);
  for (const name of [
    'Step 6: Rewash, Missing',
    'Step 11: Accessory inspection, Missing',
  ]) {
    expect(screen.getByRole('button', {name})).toHaveStyle({
      borderColor: '#A31818',
    });
  }
});
