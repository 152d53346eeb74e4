import {fireEvent, screen} from '@testing-library/react-native';
import {renderWorkspace} from '../../support/jobScreens';
import {pressControl, waitUntilGone} from '../../support/renderApp';

const getButton = name => screen.getByRole('button', {name});

describe('the second tap of a double tap', () => {
  test('on Next does not complete the job', async () => {
    await renderWorkspace('Inspection');

    await pressControl('Next: Finish');

    expect(getButton('Complete job')).toBeDisabled();
  });

  test('on Delete job does not confirm the deletion', async () => {
    await renderWorkspace('Finish');

    await pressControl('Delete job');

    expect(getButton('Delete')).toBeDisabled();
  });

  test('on a sampling point does not record a reading', async () => {
    await renderWorkspace('Water');

    await pressControl(/^Elevated tank, Tap to record/);

    expect(screen.getByRole('radio', {name: 'Taste Normal'})).toBeDisabled();
  });

  test('on a phrase does not repeat its line', async () => {
    await renderWorkspace('Inspection');

    await pressControl('Ball tap');
    fireEvent.press(getButton('Ball tap'));

    expect(screen.getByLabelText('Inside the tank')).toHaveDisplayValue(
      'Ball tap: no faults',
    );
  });
});

describe('a running timer', () => {
  async function startTimer() {
    await renderWorkspace('Chemicals');
    await pressControl('First disinfection: Start timer');
    await screen.findByText('Stop and record');
  }

  test('keeps running when its discard is declined', async () => {
    await startTimer();
    await pressControl('Discard timer');

    await pressControl('Keep it running');

    expect(screen.getByText('Stop and record')).toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await startTimer();
    await pressControl('Discard timer');

    await pressControl('Discard');

    await waitUntilGone('Stop and record');
    expect(getButton('First disinfection: Start timer')).toBeOnTheScreen();
  });

  test('is named as unrecorded before the job completes', async () => {
    await startTimer();
    await pressControl('Finish', 'tab');

    await pressControl('Complete job');

    expect(
      await screen.findByText(
        /1 timer is still running, and its time is not recorded/,
      ),
    ).toBeOnTheScreen();
  });
});

test('Finish warns that the times of a past job are blank', async () => {
  await renderWorkspace('Safety', {workDate: '2027-01-05'});
  await pressControl('Ventilation running', 'checkbox');

  await pressControl('Finish', 'tab');

  expect(
    await screen.findByText(/^The start or end time is blank/),
  ).toBeOnTheScreen();
});
