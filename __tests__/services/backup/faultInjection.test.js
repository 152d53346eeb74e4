import fs from 'node:fs';
import {createFakeAdapters} from '../../../dev/createFakeAdapters';
import {createServices} from '../../../src/services/createServices';
import {createPaths} from '../../../src/services/paths';
import {
  listFilePaths,
  openSeededPhone,
  readStoredData,
  restoreBackupFile,
  writeSmallImage,
} from '../../support/backups';
import {createDevice} from '../../support/device';
import {createFaultInjector, listFaults} from '../../support/faultInjector';

const TIMEOUT_MS = 600000;
const GENERATED_VALUE_PATTERN =
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|T\d\d:\d\d:\d\d/g;

/** The data as text, without the ids and times that differ between runs. */
async function describeData(adapters) {
  const data = await readStoredData(adapters);
  const text = JSON.stringify(data).replace(GENERATED_VALUE_PATTERN, '*');
  return {text, photoCount: data.fileHashes.length};
}

/** Launches on `dataDirectory`, cleans up, and reads what the user would find. */
async function inspectAfterRestart(dataDirectory) {
  const adapters = createFakeAdapters({dataDirectory});
  const paths = createPaths(adapters.fileSystem);
  try {
    const services = await createServices(adapters);
    await services.cleanup.deleteUnusedFiles();
    const {text, photoCount} = await describeData(adapters);
    const photoFiles = await listFilePaths(adapters, paths.photosDirectory);
    const stagedFiles = await listFilePaths(adapters, paths.stagingDirectory);
    const leftoverCount = photoFiles.length + stagedFiles.length - photoCount;
    return {text, leftoverCount};
  } finally {
    await adapters.dispose();
  }
}

/** Runs `performAction` under `fault` on a copy of `phone`, then restarts. */
async function runCase(phone, performAction, fault) {
  const directory = fs.mkdtempSync(`${phone.caseDirectory}/case-`);
  const copyDocuments = (source, target) =>
    fs.cpSync(`${source}/documents`, `${target}/documents`, {recursive: true});
  copyDocuments(phone.device.dataDirectory, `${directory}/running`);
  const adapters = createFakeAdapters({
    dataDirectory: `${directory}/running`,
    now: phone.adapters.clock.getNow(),
  });
  const injector = createFaultInjector(adapters);
  const services = await createServices(injector.adapters);

  injector.start(fault);
  const outcome = await Promise.race([
    performAction({services, adapters}).then(
      () => 'succeeded',
      () => 'failed',
    ),
    injector.killSignal.then(() => 'killed'),
  ]);
  // The copy precedes any close, so it holds an open transaction's journal as a kill leaves it.
  copyDocuments(`${directory}/running`, `${directory}/restarted`);
  await adapters.dispose();
  const found = await inspectAfterRestart(`${directory}/restarted`);
  fs.rmSync(directory, {recursive: true, maxRetries: 5});
  return {...found, outcome, operations: injector.operations};
}

/** Resolves the cases that end with anything but all of the old data or all of the new. */
async function findViolations(title, seededPhone, performAction) {
  const phone = {...seededPhone, caseDirectory: createDevice().dataDirectory};
  const {text: oldText} = await describeData(phone.adapters);
  await phone.services.close();
  const {
    text: newText,
    operations,
    outcome,
  } = await runCase(phone, performAction, {});
  expect(outcome).toBe('succeeded');
  expect(newText).not.toBe(oldText);

  const allowedTexts = {
    succeeded: [newText],
    failed: [oldText],
    killed: [oldText, newText],
  };
  const faults = listFaults(operations);
  const violations = [];
  for (const fault of faults) {
    const result = await runCase(phone, performAction, fault);
    const isAllowed = allowedTexts[result.outcome].includes(result.text);
    if (!isAllowed || result.leftoverCount !== 0) {
      violations.push({...fault, outcome: result.outcome, isAllowed});
    }
  }
  process.stdout.write(
    `Fault injection, ${title}: ${faults.length} cases at ${operations.length} operations\n`,
  );
  return violations;
}

test(
  'a fault during a restore leaves all of the old data or all of the new',
  async () => {
    const source = await openSeededPhone({property: {name: 'Sakura Court'}});
    const {file} = await source.services.backup.createBackup();

    const violations = await findViolations(
      'restore',
      await openSeededPhone(),
      phone => restoreBackupFile(phone, file.path),
    );

    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'a fault during a capture leaves the whole photo or none of it',
  async () => {
    const phone = await openSeededPhone();
    const {jobId} = phone;
    const sourcePath = await writeSmallImage(phone.adapters);
    await phone.services.jobs.reopenJob(jobId);

    const violations = await findViolations(
      'capture',
      phone,
      ({services, adapters}) =>
        services.stepPhotos.captureStepPhoto({
          jobId,
          step: 'rewash',
          async capturePhoto() {
            const path = `${adapters.fileSystem.cacheDirectory}/capture.jpg`;
            fs.copyFileSync(sourcePath, path);
            return path;
          },
        }),
    );

    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'a fault during a cascade delete leaves the whole client or none of it',
  async () => {
    const phone = await openSeededPhone();

    const violations = await findViolations(
      'cascade delete',
      phone,
      ({services}) => services.registers.deleteRecord('client', phone.clientId),
    );

    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);
