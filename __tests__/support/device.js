import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createFakeAdapters} from '../../dev/createFakeAdapters';
import {createServices} from '../../src/services/createServices';

export const TODAY = '2027-01-10';

const devices = [];

afterEach(async () => {
  for (const device of devices.splice(0)) {
    await device.adapters.dispose();
    fs.rmSync(device.dataDirectory, {
      recursive: true,
      force: true,
      maxRetries: 5,
    });
  }
});

/**
 * Returns a phone with fake adapters on real files, removed after the test.
 * `restart()` kills its process and replaces `adapters`.
 */
export function createDevice({
  now = new Date(`${TODAY}T10:00:00`),
  languageTag,
} = {}) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tankarte-'));
  const device = {
    dataDirectory,
    adapters: createFakeAdapters({dataDirectory, now, languageTag}),
    async restart() {
      const currentNow = device.adapters.clock.getNow();
      await device.adapters.dispose();
      device.adapters = createFakeAdapters({
        dataDirectory,
        now: currentNow,
        languageTag,
      });
    },
  };
  devices.push(device);
  return device;
}

/** Opens the services of `device` without the free limits. */
export async function openServices(device = createDevice()) {
  const services = await createServices(device.adapters);
  services.limits.setEntitlement({isPro: true});
  return {device, adapters: device.adapters, services};
}
