import {screen, waitFor} from '@testing-library/react-native';
import {recordSampleJob} from '../../dev/sample/recordSampleJob';
import {TODAY} from '../support/device';
import {readPdfText} from '../support/previewPdf';
import {createCrew, createSite} from '../support/records';
import {pickDate, pressControl, renderApp} from '../support/renderApp';
import {openListedJob, shareShownFile} from '../support/reportScreens';
import {suspendCalls} from '../support/suspendCalls';

/** Launches the app with a job today for each of `tanks`, which share a property. */
function renderWithJobs(tanks = [{}]) {
  async function seedJobs(services, adapters) {
    const crew = await createCrew(services);
    const {propertyId} = await createSite(services);
    for (const {kind = 'receiving', name, isCompleted} of tanks) {
      const tankId = await services.registers.createRecord('tank', {
        propertyId,
        kind,
        name,
      });
      await recordSampleJob(services, adapters, {
        ...crew,
        tankId,
        workDate: TODAY,
        steps: [],
        isCompleted,
      });
    }
    const archived = await createSite(services, {
      property: {name: 'Closed Annex'},
    });
    await services.registers.setArchived('property', archived.propertyId, true);
  }
  return renderApp({seed: seedJobs});
}

async function openReport(name) {
  await openListedJob(name);
  await pressControl('Generate PDF');
}

/** Holds every print until the returned function is called. */
const suspendPrinting = ({pdf}) => suspendCalls(pdf, 'createPdf');

describe('Report preview', () => {
  test('shows the pages and shares the PDF in one tap', async () => {
    const {adapters} = await renderWithJobs();
    await openReport();
    expect(await shareShownFile(adapters)).toMatchObject({
      mimeType: 'application/pdf',
      title: 'Report_2027-0001_Aoba Heights_Receiving tank.pdf',
    });
    expect(screen.getByLabelText('Report pages').props.html).toContain(
      'Aoba Management',
    );
  });

  test('prints in the report language of Settings', async () => {
    const {adapters} = await renderWithJobs();
    await pressControl('Settings', 'tab');
    await pressControl(/^Report language/);
    await pressControl('日本語', 'radio');
    await openReport();
    expect(readPdfText((await shareShownFile(adapters)).path)).toContain(
      '貯水槽清掃作業報告書',
    );
  });

  test('Regenerate prints again', async () => {
    const {adapters} = await renderWithJobs();
    const createPdf = jest.spyOn(adapters.pdf, 'createPdf');
    await openReport();
    await pressControl('Regenerate');
    await shareShownFile(adapters);
    expect(createPdf).toHaveBeenCalledTimes(2);
  });

  test('Cancel answers while the phone is still printing, and can be undone', async () => {
    const {adapters} = await renderWithJobs();
    const resumePrinting = suspendPrinting(adapters);
    await openReport();
    await pressControl('Cancel');
    await screen.findByText('No PDF was created');
    resumePrinting();
    await pressControl('Generate PDF');
    expect((await shareShownFile(adapters)).mimeType).toBe('application/pdf');
  });

  test('names a full disk, and Retry works once there is space', async () => {
    const {adapters} = await renderWithJobs();
    adapters.fileSystem.setFreeByteCount(0);
    await openReport();
    await screen.findByText(/^Storage full/);
    adapters.fileSystem.setFreeByteCount(null);
    await pressControl('Retry');
    expect((await shareShownFile(adapters)).mimeType).toBe('application/pdf');
  });

  test('offers one PDF for the completed tanks of a visit', async () => {
    const {adapters} = await renderWithJobs([
      {},
      {kind: 'elevated'},
      {kind: 'elevated', name: 'West', isCompleted: false},
    ]);
    await openReport();
    await pressControl('Whole visit (2 tanks)', 'radio');
    const {path} = await shareShownFile(adapters);
    expect(readPdfText(path)).toMatch(
      /Visit Summary.*No\. 2027-0001.*No\. 2027-0002/s,
    );
    expect(
      screen.getByText('1 tank is left out until its job is completed.'),
    ).toBeOnTheScreen();
  });
});

describe('Records for a period', () => {
  async function openPeriodExport(tanks) {
    const rendered = await renderWithJobs(tanks);
    await pressControl('Settings', 'tab');
    await pressControl(/^Records for a period/);
    return rendered;
  }

  test('counts the matching jobs and shares their ZIP', async () => {
    const {adapters} = await openPeriodExport([
      {},
      {kind: 'elevated', isCompleted: false},
    ]);
    await screen.findByText('2 matching jobs');
    await pressControl('Export ZIP');
    const {path, title} = await shareShownFile(adapters);
    expect(title).toBe('Cleaning records_2026-04-01_2027-01-10.zip');
    expect(await adapters.archive.listEntries(path)).toHaveLength(2);
  });

  test('an archived property can be chosen, and without jobs cannot be exported', async () => {
    await openPeriodExport();
    await pressControl('Property, All properties');
    await pressControl('Closed Annex', 'radio');
    await screen.findByText('No jobs match these filters.');
    expect(screen.getByRole('button', {name: 'Export ZIP'})).toBeDisabled();
  });

  test('an end before the start is explained beside the field', async () => {
    await openPeriodExport();
    await pickDate('To', '2026-03-31');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The end date must not be before the start date.',
    );
  });

  test('changing a filter withdraws the finished ZIP', async () => {
    await openPeriodExport();
    await pressControl('Export ZIP');
    await screen.findByText(/^The ZIP is ready/);
    await pressControl('Last year', 'radio');
    await screen.findByText('No jobs match these filters.');
    expect(screen.queryByRole('button', {name: 'Share'})).toBeNull();
  });

  test('leaving during the export asks first', async () => {
    const {adapters} = await openPeriodExport();
    suspendPrinting(adapters);
    await pressControl('Export ZIP');
    await pressControl('Back');
    expect(await screen.findByText('Stop and leave?')).toBeOnTheScreen();
  });

  test('leaving an unsaved ZIP asks first', async () => {
    await openPeriodExport();
    await pressControl('Export ZIP');
    await screen.findByText(/^The ZIP is ready/);
    await pressControl('Back');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('Cancel returns to the filters without a ZIP', async () => {
    const {adapters} = await openPeriodExport();
    const resumePrinting = suspendPrinting(adapters);
    await pressControl('Export ZIP');
    await pressControl('Cancel');
    resumePrinting();
    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Export ZIP'})).toBeEnabled(),
    );
  });
});
