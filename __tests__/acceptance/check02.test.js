import {screen} from '@testing-library/react-native';
import {openServices} from '../support/device';
import {pressControl, renderApp} from '../support/renderApp';
import {
  findPropertyPaywall,
  pressAddProperty,
  seedProperties,
} from '../support/subscriptions';

test('acceptance check 2: a fourth free property opens the Paywall and is not created', async () => {
  const {device} = await renderApp({
    seed: services => seedProperties(services, 3),
  });

  await pressAddProperty();
  expect(await findPropertyPaywall()).toBeVisible();
  await pressControl('Cancel');

  expect(await screen.findByText('3 of 3 properties')).toBeVisible();
  const {services} = await openServices(device);
  expect(await services.registers.listRecords('property')).toHaveLength(3);
});
