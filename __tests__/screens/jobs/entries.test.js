import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createPaths} from '../../../src/services/paths';
import {advanceClock} from '../../support/jobs';
import {
  openWorkspace,
  renderWorkspace,
  startTyping,
  typeValue,
  waitUntilSaved,
} from '../../support/jobScreens';
import {
  changeAppState,
  pressControl,
  restartApp,
  typeText,
  waitUntilGone,
} from '../../support/renderApp';

const CHLORINE_INPUT = 'Free chlorine, typed value';
const findRadio = name => screen.findByRole('radio', {name});

async function restartAt({device, adapters}, segmentLabel) {
  await waitUntilSaved(adapters);
  await restartApp(device);
  await openWorkspace(segmentLabel);
}

describe('autosave', () => {
  test('a restart in mid-job loses nothing', async () => {
    const app = await renderWorkspace('Safety');
    await pressControl('Oxygen 20.9', 'radio');
    await pressControl('Ventilation running', 'checkbox');
    await pressControl('Chemicals', 'tab');
    await pressControl('First disinfection: Start timer');
    await pressControl('Water', 'tab');
    await typeValue('Colour', 'abc');
    await pressControl('Inspection', 'tab');
    await typeText('Inside the tank', 'Light rust');
    changeAppState('background');

    await restartAt(app, 'Safety');

    expect(await screen.findByText('20.9%')).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', {name: 'Ventilation running'}),
    ).toBeChecked();
    await pressControl('Chemicals', 'tab');
    expect(await screen.findByText('Stop and record')).toBeOnTheScreen();
    await pressControl('Water', 'tab');
    expect(await screen.findByDisplayValue('abc')).toBeOnTheScreen();
    await pressControl('Inspection', 'tab');
    expect(await screen.findByDisplayValue('Light rust')).toBeOnTheScreen();
  });

  test('nine ticks in quick succession are all saved', async () => {
    const app = await renderWorkspace('Safety');

    screen.getAllByRole('checkbox').forEach(box => fireEvent.press(box));
    await restartAt(app, 'Safety');

    expect(await screen.findByText('Before entry · 9 of 9')).toBeOnTheScreen();
  });

  test('a failed save is reported, and its tick is taken back', async () => {
    const {adapters} = await renderWorkspace('Safety');
    const connection = await adapters.database.open(
      createPaths(adapters.fileSystem).recordsDatabase,
    );
    await connection.execute('PRAGMA query_only = ON');

    await pressControl('Ventilation running', 'checkbox');

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(await screen.findByText('Before entry · 0 of 9')).toBeOnTheScreen();
  });

  test('pending text is saved on leaving the segment', async () => {
    await renderWorkspace('Water');
    await startTyping('Free chlorine', '0.05');

    await pressControl('Finish', 'tab');

    expect(
      await screen.findByText('Free 0.05 mg/L · Fail (< 0.1 mg/L)'),
    ).toBeOnTheScreen();
  });

  test('the record button closes the keypad and shows the value unrounded', async () => {
    await renderWorkspace('Water');
    await startTyping('Free chlorine', '0.095');

    await pressControl('Free chlorine, record the value');

    expect(await screen.findByText('0.095')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CHLORINE_INPUT)).toBeNull();
  });

  test('invalid text stays with its range, and the last valid value is kept', async () => {
    await renderWorkspace('Water');
    await pressControl('Free chlorine 0.3', 'radio');

    await typeValue('Free chlorine', '1e3');

    expect(
      await screen.findByText(/^Enter a number from 0 to 10,/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(CHLORINE_INPUT)).toHaveDisplayValue('1e3');
    expect(await findRadio('Free chlorine 0.3')).toBeChecked();
  });

  test('Finish lists invalid text', async () => {
    await renderWorkspace('Water');
    await typeValue('Free chlorine', '1,000');

    await pressControl('Finish', 'tab');

    expect(
      await screen.findByText('Residual chlorine: “1,000”'),
    ).toBeOnTheScreen();
  });

  test('the first digit of an invalid number does not stay as a reading', async () => {
    await renderWorkspace('Water');
    await startTyping('Free chlorine', '1');
    await screen.findByText('Pass (≥ 0.1 mg/L)');

    await typeText(CHLORINE_INPUT, '15');

    await screen.findByText(/^Enter a number/);
    expect(screen.queryByText(/^Pass/)).toBeNull();
  });
});

describe('oxygen', () => {
  test('a low reading warns until a later one, and stays on record', async () => {
    await renderWorkspace('Safety');
    await typeValue('Oxygen', '17.4');
    await screen.findByText('Do not enter the tank');

    await pressControl('Measure again');
    await pressControl('Oxygen 20.9', 'radio');

    await waitUntilGone('Do not enter the tank');
    expect(screen.getByText('17.4%')).toBeOnTheScreen();
  });

  test('a low reading warns without leaving the field', async () => {
    await renderWorkspace('Safety');

    await startTyping('Oxygen', '17.4');

    expect(await screen.findByText('Do not enter the tank')).toBeOnTheScreen();
  });

  test('a mistyped low reading is marked, and still warns', async () => {
    await renderWorkspace('Safety');
    await typeValue('Oxygen', '2.09');

    await pressControl('Mark 2.09% as mistyped');
    await pressControl('Mark as mistyped');

    expect(await screen.findByText(/ · Mistyped$/)).toBeOnTheScreen();
    expect(screen.getByText('Do not enter the tank')).toBeOnTheScreen();
  });

  test('a second tap takes back the reading and its tick', async () => {
    await renderWorkspace('Safety');
    await pressControl('Oxygen 20.9', 'radio');
    await screen.findByText('Before entry · 1 of 9');

    await pressControl('Oxygen 20.9', 'radio');

    expect(await screen.findByText('Before entry · 0 of 9')).toBeOnTheScreen();
  });
});

describe('chemicals', () => {
  test('starting a timer schedules its notification', async () => {
    const {adapters} = await renderWorkspace('Chemicals');

    await pressControl('First disinfection: Start timer');

    await waitFor(async () =>
      expect(await adapters.notifications.listNotifications()).toContainEqual(
        expect.objectContaining({
          title: 'First disinfection: 30 minutes have passed',
        }),
      ),
    );
  });

  test('stopping a timer shows the elapsed minutes', async () => {
    const {adapters} = await renderWorkspace('Chemicals');
    await pressControl('First disinfection: Start timer');
    await screen.findByText('Stop and record');
    advanceClock(adapters, 45);

    await pressControl('Stop and record');

    expect(
      await findRadio('First disinfection: Standing time 45'),
    ).toBeChecked();
  });

  test('a timer says so when notifications are refused', async () => {
    const {adapters} = await renderWorkspace('Chemicals');
    adapters.permissions.setPermission('notifications', 'blocked');

    await pressControl('First disinfection: Start timer');

    expect(await screen.findByText(/no alarm will sound/)).toBeOnTheScreen();
  });

  test('only disinfectants are offered for a disinfection', async () => {
    await renderWorkspace('Chemicals', {
      prepare: ({registers}) =>
        registers.createRecord('chemical', {
          name: 'DPD',
          kind: 'reagent',
          expiresOn: '2030-01-01',
        }),
    });

    fireEvent.press(
      screen.getAllByRole('button', {name: 'Chemical, Select'})[0],
    );

    await findRadio(/^Sodium hypochlorite/);
    expect(screen.queryByRole('radio', {name: /^DPD/})).toBeNull();
  });

  test('another use opens ready for its values', async () => {
    await renderWorkspace('Chemicals');

    await pressControl(/^Add another use/);
    await pressControl(/^Sodium hypochlorite/, 'radio');

    expect(await findRadio('Other use: Concentration 50')).not.toBeChecked();
  });

  test('the calculator gives the millilitres of stock', async () => {
    await renderWorkspace('Chemicals');
    await pressControl(/^Dilution calculator/);

    await pressControl('Target concentration 100', 'radio');
    await typeValue('Solution to make', '30');
    await pressControl('Strength of the stock 12', 'radio');

    expect(await screen.findByText('25')).toBeOnTheScreen();
  });
});

describe('water quality', () => {
  test('a second tap clears a value', async () => {
    await renderWorkspace('Water');
    await pressControl('Free chlorine 0.4', 'radio');
    await screen.findByText('Pass (≥ 0.1 mg/L)');

    await pressControl('Free chlorine 0.4', 'radio');

    await waitFor(() =>
      expect(screen.getAllByText('Not measured')).toHaveLength(3),
    );
  });

  test('a finished point collapses and opens the next, with nothing preselected', async () => {
    await renderWorkspace('Water');

    for (const name of [
      'Free chlorine 0.4',
      'Colour 1',
      'Turbidity 0.1',
      'Odour Normal',
      'Taste Normal',
    ]) {
      await pressControl(name, 'radio');
    }

    expect(
      await screen.findByRole('heading', {name: 'Elevated tank'}),
    ).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', {checked: true})).toEqual([]);
  });

  test('a pass below the national standard shows the note', async () => {
    await renderWorkspace('Water');

    await pressControl('Free chlorine 0.1', 'radio');

    expect(await screen.findByText(/^The national standard/)).toBeOnTheScreen();
  });

  test('a point marked as not applicable keeps its card', async () => {
    await renderWorkspace('Water');
    await pressControl(/^Elevated tank, Tap to record/);

    await pressControl('Not applicable here');

    expect(
      await screen.findByRole('button', {
        name: 'Elevated tank, Not applicable',
      }),
    ).toBeOnTheScreen();
  });
});

describe('inspection', () => {
  test('each phrase adds a line to the notes', async () => {
    const app = await renderWorkspace('Inspection');

    await pressControl('Ball tap');
    await pressControl('Foot valve');
    await restartAt(app, 'Inspection');

    expect(await screen.findByLabelText('Inside the tank')).toHaveProp(
      'value',
      'Ball tap: no faults\nFoot valve: no faults',
    );
  });

  test('a defect is recorded with taps alone', async () => {
    await renderWorkspace('Inspection');

    await pressControl('Add a defect: Urgent');
    await screen.findByLabelText('Defect');
    fireEvent.press(
      screen.getAllByRole('button', {name: 'Vent screen'}).at(-1),
    );
    await pressControl('torn');
    await pressControl('Done');

    expect(
      await screen.findByRole('button', {name: 'Vent screen torn, Urgent'}),
    ).toBeOnTheScreen();
  });
});
