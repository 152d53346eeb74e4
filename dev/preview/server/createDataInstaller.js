import fs from 'node:fs';
import path from 'node:path';
import {createServices} from '../../../src/services/createServices';
import {seedSampleFirm} from '../../sample/seedSampleFirm';
import {
  createPhoneAdapters,
  getPhoneTime,
  setAllPermissions,
  setBillingStatus,
} from './createPhoneAdapters';

const DATA_KINDS = ['fresh', 'sample', 'longNames'];

async function runWithServices(dataDirectory, controls, performTask) {
  const adapters = createPhoneAdapters(dataDirectory, controls);
  try {
    await performTask({adapters, services: await createServices(adapters)});
  } finally {
    await adapters.dispose();
  }
}

/** Replaces the phone's data. Each sample is seeded once and copied afterwards. */
export function createDataInstaller({phoneDirectory, seedsDirectory}) {
  const seededDirectories = new Set();
  fs.rmSync(seedsDirectory, {recursive: true, force: true});

  async function prepareSeed(data, controls) {
    const {language} = controls;
    const hour = getPhoneTime(controls).toISOString().slice(0, 13);
    const directory = path.join(seedsDirectory, `${data}-${language}-${hour}`);
    if (!seededDirectories.has(directory)) {
      fs.rmSync(directory, {recursive: true, force: true});
      await runWithServices(directory, controls, ({adapters, services}) => {
        setAllPermissions(adapters, 'granted');
        setBillingStatus(adapters, 'pro');
        return seedSampleFirm(services, adapters, {
          language,
          hasLongNames: data === 'longNames',
        });
      });
      seededDirectories.add(directory);
    }
    return directory;
  }

  return async function installData({data, prepareData, controls}) {
    if (!DATA_KINDS.includes(data)) {
      throw new Error(`data is ${data}; expected one of ${DATA_KINDS}`);
    }
    const seedDirectory =
      data !== 'fresh' && (await prepareSeed(data, controls));
    fs.rmSync(phoneDirectory, {recursive: true, force: true});
    if (seedDirectory) {
      fs.cpSync(seedDirectory, phoneDirectory, {recursive: true});
    }
    if (prepareData) {
      await runWithServices(phoneDirectory, controls, prepareData);
    }
  };
}
