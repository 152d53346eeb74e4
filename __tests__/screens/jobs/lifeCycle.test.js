import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {recordSampleJob} from '../../../dev/sample/recordSampleJob';
import {TODAY} from '../../support/device';
import {openWorkspace, renderWorkspace} from '../../support/jobScreens';
import {createCrew, createDraftJob, createSite} from '../../support/records';
import {
  pickDate,
  pressControl,
  renderApp,
  typeText,
  waitUntilGone,
} from '../../support/renderApp';

const completeJob = ({jobs}, {jobId}) => jobs.completeJob(jobId);

async function pickTime(label, time) {
  await pressControl(new RegExp(`^${label}, `));
  fireEvent(
    await screen.findByTestId('date-picker'),
    'change',
    new Date(`${TODAY}T${time}`),
  );
  await pressControl('Done');
}

/** Launches the app with a job that has every photo and value. */
function renderRecordedJob(options) {
  return renderApp({
    seed: async (services, adapters) =>
      recordSampleJob(services, adapters, {
        ...(await createSite(services)),
        ...(await createCrew(services)),
        ...options,
      }),
  });
}

describe('the Jobs tab', () => {
  async function renderJobs() {
    await renderApp({
      async seed(services) {
        await createDraftJob(services);
        await completeJob(
          services,
          await createDraftJob(services, {property: {name: 'Sakura Court'}}),
        );
      },
    });
    await pressControl('Jobs', 'tab');
    await screen.findByText('Sakura Court');
  }

  test('a status shows its jobs only', async () => {
    await renderJobs();

    await pressControl('Draft', 'radio');

    await waitUntilGone('Sakura Court');
    expect(screen.getByText('Aoba Heights')).toBeOnTheScreen();
  });

  test('a report number finds its job', async () => {
    await renderJobs();

    await typeText('Search', '2027-0001');

    await waitUntilGone('Aoba Heights');
    expect(screen.getByText('Sakura Court')).toBeOnTheScreen();
  });

  test('the end of a page loads the next', async () => {
    await renderApp({
      async seed(services) {
        const ids = await createDraftJob(services, {workDate: '2020-01-01'});
        for (let index = 0; index < 30; index += 1) {
          await services.jobs.createJobs({
            ...ids,
            tankIds: [ids.tankId],
            workDate: TODAY,
          });
        }
      },
    });
    await pressControl('Jobs', 'tab');
    const list = await screen.findByLabelText('Job list');
    expect(list.props.data).toHaveLength(30);

    fireEvent(list, 'endReached');

    await expectRowCount(31);
  });

  function expectRowCount(rowCount) {
    return waitFor(() =>
      expect(screen.getByLabelText('Job list').props.data).toHaveLength(
        rowCount,
      ),
    );
  }
});

describe('New job', () => {
  async function openNewJob(seed) {
    await renderApp({seed});
    await pressControl('Jobs', 'tab');
    await pressControl('New job');
  }

  test('a missing tank and supervisor are named beside their fields', async () => {
    await openNewJob();

    await pressControl('Start job');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  test('a fresh install adds its tank, supervisor and chemical from the pickers', async () => {
    await openNewJob();

    await pressControl('Tank, Select');
    await pressControl('Add new tank');
    await typeText('Client name', 'Aoba Management');
    await typeText('Property name', 'Aoba Heights');
    await pressControl('Save');
    await pressControl('Supervisor, Select');
    await pressControl('Add new worker');
    await typeText('Name', 'Suzuki');
    await pressControl('Save');
    await pressControl('First disinfection, Select');
    await pressControl('Add new chemical');
    await typeText('Chemical name', 'Bleach');
    await pickDate('Expiry date', '2030-01-01');
    await pressControl('Save');
    await screen.findByRole('button', {name: 'First disinfection, Bleach'});
    await pressControl('Start job');
    await pressControl('Chemicals', 'tab');

    expect(
      await screen.findAllByRole('button', {name: 'Chemical, Bleach'}),
    ).toHaveLength(2);
  });

  test('several tanks start a visit at the receiving tank', async () => {
    await openNewJob(async services => {
      const {propertyId} = await createSite(services);
      await services.registers.createRecord('tank', {
        propertyId,
        kind: 'elevated',
      });
      await createCrew(services);
    });
    await pressControl('Tank, Select');
    await pressControl(/^Aoba Heights, Elevated tank/, 'radio');
    await pressControl('Receiving tank', 'checkbox');

    await pressControl('Start 2 jobs');

    expect(
      await screen.findByRole('radio', {name: 'Receiving tank'}),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', {name: 'Elevated tank'}),
    ).not.toBeChecked();
  });
});

describe('start from last time', () => {
  async function startFromHome() {
    await renderRecordedJob({
      workDate: '2026-01-20',
      defects: [{description: 'Vent screen torn', severity: 'repair'}],
    });
    await pressControl(/^Aoba Heights/);
    await pressControl('Start today’s job');
  }

  test('a due tank starts its job in two taps, with the last crew', async () => {
    await startFromHome();

    await pressControl('Finish', 'tab');

    expect(
      await screen.findByRole('button', {name: 'Workers, Sato'}),
    ).toBeOnTheScreen();
  });

  test('a defect of last time can be carried over', async () => {
    await startFromHome();
    await pressControl('Inspection', 'tab');

    await pressControl('Carry over: Vent screen torn');

    expect(
      await screen.findByRole('button', {
        name: 'Vent screen torn, Needs repair',
      }),
    ).toBeOnTheScreen();
  });

  test('the job shows the access notes', async () => {
    await renderWorkspace('Safety', {property: {accessNotes: 'Key on B1'}});

    expect(await screen.findByText('Key on B1')).toBeOnTheScreen();
  });
});

describe('a site visit', () => {
  const renderVisit = segmentLabel =>
    renderWorkspace(segmentLabel, {
      rowName: /^Aoba Heights, Receiving tank.*In progress$/,
      async prepare({jobs, jobEntries, registers}, ids) {
        const tankId = await registers.createRecord('tank', {
          propertyId: ids.propertyId,
          kind: 'elevated',
        });
        await jobs.createJobs({...ids, tankIds: [tankId], workDate: TODAY});
        await jobEntries.addOxygenReading({...ids, oxygenPct: 20.9});
        await jobEntries.updateWaterReading({
          ...ids,
          point: 'receiving',
          changes: {chlorineMgL: 0.4},
        });
      },
    });

  test('a water reading is reused only on request', async () => {
    await renderVisit('Water');
    await pressControl('Elevated tank', 'radio');
    await screen.findByText('Recorded in the job for Receiving tank');
    expect(
      screen.getByRole('radio', {name: 'Free chlorine 0.4'}),
    ).not.toBeChecked();

    await pressControl('Use this reading');

    expect(
      await screen.findByRole('radio', {
        name: 'Free chlorine 0.4',
        checked: true,
      }),
    ).toBeOnTheScreen();
  });

  test('completing one tank offers the next, with its own safety checks', async () => {
    await renderVisit('Finish');
    await pressControl('Complete job');
    await pressControl('Complete anyway');

    await pressControl('Next: Elevated tank');

    expect(await screen.findByText('Before entry · 0 of 9')).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('a job with nothing wrong completes without a confirmation', async () => {
    await renderRecordedJob({workDate: TODAY, isCompleted: false});
    await openWorkspace('Finish');

    await pressControl('Complete job');

    expect(await screen.findByText('Report 2027-0001')).toBeOnTheScreen();
  });

  test('one confirmation covers missing photos and failed checks', async () => {
    await renderWorkspace('Finish');

    await pressControl('Complete job');

    expect(
      await screen.findByText(/^11 steps have no photo.* 1 check has failed/),
    ).toBeOnTheScreen();
  });

  test('a finding opens its sampling point', async () => {
    await renderWorkspace('Finish');

    await pressControl('Farthest tap, Not measured');

    expect(
      await screen.findByRole('heading', {name: 'Farthest tap'}),
    ).toBeOnTheScreen();
  });

  test('a job dated in the future says why it cannot be completed', async () => {
    await renderWorkspace('Finish', {workDate: '2027-01-11'});

    expect(
      await screen.findByText('A job dated in the future cannot be completed.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Complete job'})).toBeDisabled();
  });

  test('an end before the start is refused, and offered for the next day', async () => {
    await renderWorkspace('Finish');
    await pickTime('Start', '22:00');
    await screen.findByRole('button', {name: 'Start, 22:00'});
    await pickTime('End', '02:00');
    await screen.findByText('The end time cannot be before the start time.');

    await pressControl('Ended at 02:00 the next day');

    expect(
      await screen.findByRole('button', {name: 'End, 11 Jan, 02:00'}),
    ).toBeOnTheScreen();
  });

  test('a completed job is read-only', async () => {
    await renderWorkspace('Safety', {prepare: completeJob});

    expect(
      await screen.findByRole('checkbox', {name: 'Ventilation running'}),
    ).toBeDisabled();
    expect(screen.queryByRole('radio', {name: 'Oxygen 20.9'})).toBeNull();
  });

  test('a correction of the work date gives a new revision and due date', async () => {
    await renderWorkspace('Finish', {prepare: completeJob});
    await pressControl('Correct');
    await pressControl('Reopen job');
    await pickDate('Work date', '2027-01-05');

    await pressControl('Complete job');
    await pressControl('Complete anyway');

    expect(
      await screen.findByText('Report 2027-0001 · Revision 2'),
    ).toBeOnTheScreen();
    expect(screen.getByText('4 Jan 2028')).toBeOnTheScreen();
  });

  test('a deleted job leaves the list', async () => {
    await renderWorkspace('Finish');

    await pressControl('Delete job');
    await pressControl('Delete');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });
});
