import {TODAY} from '../support/device';
import {expectFireTimes} from '../support/expectFireTimes';
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

test.each([
  ['before', '08:00', '09:00'],
  ['after', '15:00', '15:01'],
])(
  'acceptance check 9: a registration that expires in 30 days, set %s 09:00, reminds 30 and 7 days out',
  async (period, time, expectedTime) => {
    const {adapters} = await renderApp();
    await pressControl('Registers', 'tab');
    await pressControl(/^Firm registration/);
    await pressControl('Add registration');
    await typeText('Registration number', '12-345');
    await pickDate('Registration date', '2021-02-09');

    adapters.clock.setNow(new Date(`${TODAY}T${time}`));
    await pressControl('Save');

    await expectFireTimes(adapters, [
      `${TODAY}T${expectedTime}`,
      '2027-02-02T09:00',
    ]);
  },
);
