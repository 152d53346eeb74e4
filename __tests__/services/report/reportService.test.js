import fs from 'node:fs';
import {writeNoisyPhotos} from '../../../dev/pictures/writeNoisyPhotos';
import {recordSampleJob} from '../../../dev/sample/recordSampleJob';
import {recordSampleReportJob} from '../../../dev/sample/recordSampleReportJob';
import {TODAY, openServices} from '../../support/device';
import {readPdfInfo, readPdfText} from '../../support/previewPdf';
import {createCrew, createSite} from '../../support/records';

/** Completes a job with one photo. `prepare(services)` runs before the job starts. */
async function setUpCompletedJob({prepare, ...siteFields} = {}) {
  const {adapters, services} = await openServices();
  const site = await createSite(services, siteFields);
  const crew = await createCrew(services);
  await prepare?.(services);
  const recordJob = options =>
    recordSampleJob(services, adapters, {
      ...site,
      ...crew,
      workDate: TODAY,
      steps: ['rewash'],
      ...options,
    });
  const jobId = await recordJob();
  const generateReport = (options, language = 'en') =>
    services.reports.generateReport({jobId, language}, options);
  return {
    adapters,
    services,
    ...site,
    ...crew,
    jobId,
    recordJob,
    generateReport,
  };
}

function listPdfFiles({fileSystem}) {
  return fs
    .readdirSync(fileSystem.cacheDirectory, {recursive: true})
    .filter(name => name.endsWith('.pdf'));
}

describe('content', () => {
  test('<b> in a name prints as typed', async () => {
    const {generateReport} = await setUpCompletedJob({
      client: {name: '<b>Aoba</b> & Co'},
    });
    expect(readPdfText((await generateReport()).file.path)).toContain(
      '<b>Aoba</b> & Co',
    );
  });

  test('a Japanese report has the Japanese title and file name', async () => {
    const {generateReport} = await setUpCompletedJob();
    const {file} = await generateReport({}, 'ja');
    expect(readPdfText(file.path)).toContain('貯水槽清掃作業報告書');
    expect(file.fileName).toBe('清掃報告書_2027-0001_Aoba Heights_受水槽.pdf');
  });

  test.each([
    ['2027-01-10', true],
    ['2027-01-09', false],
  ])(
    'a registration that expires on %s prints: %s',
    async (expiresOn, expected) => {
      const {generateReport} = await setUpCompletedJob({
        prepare: ({registers}) =>
          registers.createRecord('registration', {
            number: '12-345',
            registeredOn: '2021-01-10',
            expiresOn,
          }),
      });
      expect(
        (await generateReport()).html.includes('Registration No. 12-345'),
      ).toBe(expected);
    },
  );

  test('editing or deleting register records leaves a completed report unchanged', async () => {
    const {services, generateReport, ...ids} = await setUpCompletedJob({
      prepare: ({firm}) => firm.saveFirm({name: 'Mizu Service'}),
    });
    const {updateRecord, deleteRecord} = services.registers;
    const {html} = await generateReport();
    await services.firm.saveFirm({name: 'Renamed'});
    await updateRecord('client', ids.clientId, {name: 'Renamed'});
    await updateRecord('property', ids.propertyId, {
      name: 'Renamed',
      contaminationRisk: true,
    });
    await updateRecord('tank', ids.tankId, {kind: 'elevated'});
    await updateRecord('worker', ids.supervisorId, {name: 'Renamed'});
    await deleteRecord('worker', ids.workerIds[0]);
    await deleteRecord('chemical', ids.chemicalId);
    expect((await generateReport()).html).toBe(html);
  });

  test('a missing photo file prints a placeholder and is counted', async () => {
    const {services, jobId, generateReport} = await setUpCompletedJob();
    const [{filePath}] = (await services.jobs.getJob(jobId)).photos;
    fs.rmSync(await services.photoStore.getAbsolutePath(filePath));
    const {file, missingImageCount} = await generateReport();
    expect(readPdfText(file.path)).toContain('Photo file not found');
    expect(missingImageCount).toBe(1);
  });

  test('22 noisy 12-megapixel photos make a PDF under 4 MB', async () => {
    const {device, adapters, services} = await openServices();
    const libraryPaths = await writeNoisyPhotos(
      `${device.dataDirectory}/library`,
      22,
    );
    const jobId = await recordSampleReportJob(services, adapters, {
      language: 'ja',
      libraryPaths,
    });
    const {byteSize, missingImageCount} = await services.reports.generateReport(
      {jobId, language: 'ja'},
    );
    expect(missingImageCount).toBe(0);
    expect(byteSize).toBeLessThan(4_000_000);
  });

  test('a visit report holds a summary and each completed job, receiving tank first', async () => {
    const {services, propertyId, recordJob} = await setUpCompletedJob({
      tank: {kind: 'elevated'},
    });
    const createTank = name =>
      services.registers.createRecord('tank', {
        propertyId,
        kind: 'receiving',
        name,
      });
    const jobId = await recordJob({tankId: await createTank('East')});
    await recordJob({tankId: await createTank('West'), isCompleted: false});
    const {file} = await services.reports.generateVisitReport({
      jobId,
      language: 'en',
    });
    const text = readPdfText(file.path);
    expect(readPdfInfo(file.path).pageCount).toBe(11);
    expect(text).toMatch(
      /Visit Summary.*Tank +Receiving tank East.*Tank +Elevated tank/s,
    );
    expect(text).not.toContain('West');
  });
});

describe('files', () => {
  test('path characters in a name stay out of the file name', async () => {
    const {generateReport} = await setUpCompletedJob({
      property: {name: '../A/B: C?'},
    });
    expect((await generateReport()).file.fileName).toBe(
      'Report_2027-0001_.._A_B_ C__Receiving tank.pdf',
    );
  });

  test('a job under correction has no report', async () => {
    const {services, jobId, generateReport} = await setUpCompletedJob();
    await services.jobs.reopenJob(jobId);
    await expect(generateReport()).rejects.toMatchObject({
      code: 'report_job_open',
    });
  });

  test('a corrected job gets a new PDF with its revision', async () => {
    const {services, jobId, generateReport} = await setUpCompletedJob();
    await generateReport();
    await services.jobs.reopenJob(jobId);
    await services.jobEntries.updateNotes({
      jobId,
      changes: {insideNotes: 'Corrected note'},
    });
    await services.jobs.completeJob(jobId);
    expect(readPdfText((await generateReport()).file.path)).toMatch(
      /\(revision 2\).*Corrected note/s,
    );
  });

  test('deleting a job deletes its PDF', async () => {
    const {adapters, services, jobId, generateReport} =
      await setUpCompletedJob();
    await generateReport();
    await services.jobs.deleteJob(jobId);
    expect(listPdfFiles(adapters)).toEqual([]);
  });

  test('concurrent requests all succeed and leave one file', async () => {
    const {adapters, generateReport} = await setUpCompletedJob();
    await Promise.all([generateReport(), generateReport(), generateReport()]);
    expect(listPdfFiles(adapters)).toHaveLength(1);
  });

  test('a cancel during printing leaves no file', async () => {
    const {adapters, generateReport} = await setUpCompletedJob();
    const controller = new AbortController();
    const {createPdf} = adapters.pdf;
    adapters.pdf.createPdf = html =>
      createPdf(html).finally(() => controller.abort());
    await expect(generateReport({signal: controller.signal})).rejects.toThrow(
      'cancelled',
    );
    expect(listPdfFiles(adapters)).toEqual([]);
  });

  test('a full disk is named', async () => {
    const {adapters, generateReport} = await setUpCompletedJob();
    adapters.fileSystem.setFreeByteCount(0);
    await expect(generateReport()).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  test.each([
    ['missing', path => fs.rmSync(path)],
    ['truncated', path => fs.truncateSync(path, 2000)],
  ])('a %s output is refused and leaves no file', async (name, damageFile) => {
    const {adapters, generateReport} = await setUpCompletedJob();
    const {createPdf} = adapters.pdf;
    adapters.pdf.createPdf = async html => {
      const path = await createPdf(html);
      damageFile(path);
      return path;
    };
    await expect(generateReport()).rejects.toMatchObject({code: 'pdf_failed'});
    expect(listPdfFiles(adapters)).toEqual([]);
  });
});
