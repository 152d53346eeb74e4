import {screen, waitFor} from '@testing-library/react-native';
import fs from 'node:fs';
import {readSample, writePickedFile} from '../support/csvFiles';
import {createDraftJob, createSite} from '../support/records';
import {pressControl, renderApp, typeText} from '../support/renderApp';

const ONE_TANK = 'Property,Kind,Last cleaned\nAoba Heights,Receiving,R8.2.3\n';

async function pickContent(device, content) {
  device.adapters.documents.queueFile(writePickedFile(device, content).path);
  await pressControl(/^Choose (another )?file$/);
}

/** Opens the import from a fresh install's Home and picks a file with `content`. */
async function startImport(content) {
  const {device} = await renderApp();
  await pressControl(/^Import from a spreadsheet/);
  await pickContent(device, content);
  return device;
}

async function openSearch(query, seed) {
  await renderApp({seed});
  await pressControl('Search');
  await typeText('Search', query);
}

test('an imported last-cleaned date appears as a deadline on Home', async () => {
  await startImport(ONE_TANK);
  await pressControl('Import 1 row');
  await pressControl('See deadlines');
  expect(
    await screen.findByRole('button', {
      name: /^Aoba Heights, .*2 Feb.*23 days$/,
    }),
  ).toBeOnTheScreen();
});

test('a second import of a file shows its rows as existing', async () => {
  const device = await startImport(ONE_TANK);
  await pressControl('Import 1 row');
  await screen.findByText('Import complete');
  await pickContent(device, ONE_TANK);
  expect(
    await screen.findByRole('radio', {name: 'Existing 1', checked: true}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
});

test('the preview opens on the problems, by row and column', async () => {
  await startImport(`${ONE_TANK}Sakura Court,Receiving,2099/1/1`);
  expect(await screen.findByText('Row 3 · Last cleaned')).toBeOnTheScreen();
  expect(
    screen.getByText('1 row with a problem is left out'),
  ).toBeOnTheScreen();
});

test('a tank without a kind is not imported until a kind is chosen', async () => {
  await startImport('Property,Capacity\nAoba Heights,24');
  expect(
    await screen.findByRole('button', {name: 'Import 1 row'}),
  ).toBeDisabled();
});

test('a column with an unknown header is mapped by the user', async () => {
  await startImport('Site,Kind\nAoba Heights,Receiving');
  await pressControl('Property, Select');
  await pressControl(/^Column A · Site/, 'radio');
  await pressControl('Show preview');
  expect(await screen.findByText('Aoba Heights')).toBeOnTheScreen();
});

test('leaving with a changed mapping asks first', async () => {
  await startImport('Site,Kind\nAoba Heights,Receiving');
  await pressControl('Clear Kind');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a file without a header keeps its first row', async () => {
  await startImport('Aoba Heights\nSakura Court');
  await pressControl('Header row, Row 1');
  await pressControl('No header row', 'radio');
  await pressControl('Property, Select');
  await pressControl(/^Column A/, 'radio');
  await pressControl('Show preview');
  expect(
    await screen.findByRole('button', {name: 'Import 2 rows'}),
  ).toBeOnTheScreen();
});

test('the user chooses the kind of tanks that have none', async () => {
  await startImport('Property,Last cleaned\nAoba Heights,2026/2/3');
  await pressControl('Elevated tank', 'radio');
  await pressControl('Import 1 row');
  await pressControl('See deadlines');
  expect(
    await screen.findByRole('button', {name: /^Aoba Heights, Elevated tank/}),
  ).toBeOnTheScreen();
});

test('a file past the free limits is imported whole after a purchase', async () => {
  await startImport(readSample('en'));
  await screen.findByText(
    /You would have 4 properties\. The free plan holds 3 properties/,
  );
  await pressControl('See plans');
  await pressControl('Buy');
  await pressControl('Import 5 rows');
  await screen.findByText('Import complete');
  expect(screen.getByLabelText('4 properties')).toBeOnTheScreen();
});

test('a cancelled Paywall returns to a preview that offers no partial import', async () => {
  await startImport(readSample('en'));
  await pressControl('See plans');
  await pressControl('Cancel');
  expect(
    await screen.findByRole('button', {name: 'See plans'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
});

test('an Excel workbook gets the steps for saving it as CSV', async () => {
  await startImport('PK\u0003\u0004');
  expect(
    await screen.findByText(/Save As, then “CSV UTF-8”/),
  ).toBeOnTheScreen();
});

test('the template is saved from the import screen', async () => {
  const {documents} = (await renderApp()).adapters;
  await pressControl('Settings', 'tab');
  await pressControl(/^Import CSV/);
  await pressControl(/^Template/);
  await pressControl('Save');
  await waitFor(() => expect(documents.savedFiles).toHaveLength(1));
  expect(fs.readFileSync(documents.savedFiles[0].path, 'utf8')).toMatch(
    /^\ufeffClient,Property,/,
  );
});

test('a search in hiragana opens a property named in katakana', async () => {
  await openSearch('さくら', services =>
    createSite(services, {
      property: {name: 'ｻｸﾗｺｰﾄ', accessNotes: 'Key at reception'},
    }),
  );
  await pressControl(/^ｻｸﾗｺｰﾄ, Aoba Management/);
  expect(await screen.findByText('Key at reception')).toBeOnTheScreen();
});

test('a search for a report number lists its job', async () => {
  await openSearch('2027-0001', async services => {
    const {jobId} = await createDraftJob(services);
    await services.jobs.completeJob(jobId);
  });
  expect(
    await screen.findByRole('button', {name: /^Aoba Heights, 2027-0001/}),
  ).toBeOnTheScreen();
});

test('“More properties” lists the matches past the first few', async () => {
  await openSearch('tower', async services => {
    for (const letter of 'ABCDE') {
      await createSite(services, {property: {name: `Tower ${letter}`}});
    }
  });
  await pressControl('More properties');
  expect(await screen.findByText('Tower E')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openSearch('%', createSite);
  expect(await screen.findByText('Nothing matches “%”.')).toBeOnTheScreen();
});
