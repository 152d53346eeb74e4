import {screen, waitFor} from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import {parseCsvRecords} from '../support/csvFiles';
import {createDraftJob} from '../support/records';
import {pressControl, renderApp} from '../support/renderApp';

const EXPECTED_FIRST_HEADERS = {
  Clients: 'Client',
  Properties: 'Client',
  Tanks: 'Client',
  Workers: 'Worker',
  Trainings: 'Worker',
  Equipment: 'Equipment',
  'Equipment inspections': 'Equipment',
  Chemicals: 'Chemical',
  Registrations: 'Registration number',
  'Firm profile': 'Firm',
  'Job ledger': 'Report number',
  'Chemical uses': 'Report number',
  'Water readings': 'Report number',
  Defects: 'Report number',
};

async function openExport() {
  const app = await renderApp({
    seed: services => createDraftJob(services, {property: {name: '髙橋ビル①'}}),
  });
  await pressControl('Settings', 'tab');
  await pressControl(/^Export CSV/);
  return app;
}

test('acceptance check 12: each register opens in a spreadsheet with a header row', async () => {
  const {device, adapters} = await openExport();
  await pressControl('Export all as ZIP');
  await pressControl('Save');
  await waitFor(() => expect(adapters.documents.savedFiles).toHaveLength(1));

  const targetDirectory = path.join(device.dataDirectory, 'office');
  await adapters.archive.extractArchive({
    archivePath: adapters.documents.savedFiles[0].path,
    targetDirectory,
  });
  const firstHeaders = fs.readdirSync(targetDirectory).map(fileName => {
    const text = fs.readFileSync(path.join(targetDirectory, fileName), 'utf8');
    return [
      fileName.replace(' 2027-01-10.csv', ''),
      /^\ufeff([^,]+),.*\r\n/.exec(text)[1],
    ];
  });
  expect(Object.fromEntries(firstHeaders)).toEqual(EXPECTED_FIRST_HEADERS);
});

test('acceptance check 12: one register is shared as its own CSV file', async () => {
  const {adapters} = await openExport();
  await pressControl('Properties, 1 row');
  await screen.findByText('Properties 2027-01-10.csv');
  await pressControl('Share');
  await waitFor(() => expect(adapters.share.sharedFiles).toHaveLength(1));

  const text = fs.readFileSync(adapters.share.sharedFiles[0].path, 'utf8');
  expect(parseCsvRecords(text)).toMatchObject([
    {Client: 'Aoba Management', Property: '髙橋ビル①'},
  ]);
});
