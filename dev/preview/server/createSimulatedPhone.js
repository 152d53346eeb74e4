import {EventEmitter} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {Mutex} from 'async-mutex';
import {DEFAULT_CONTROLS} from '../controls';
import {createDataInstaller} from './createDataInstaller';
import {
  applyControls,
  createPhoneAdapters,
  getBillingStatus,
  setAllPermissions,
  setBillingStatus,
} from './createPhoneAdapters';

function mergeControls(controls, {now, ...changes}) {
  for (const name of Object.keys(changes)) {
    if (!Object.hasOwn(DEFAULT_CONTROLS, name)) {
      throw new Error(`Unknown control ${name}`);
    }
  }
  const mergedControls = {...controls, ...changes};
  if (now !== undefined) {
    mergedControls.clockOffsetMs = now ? new Date(now) - Date.now() : 0;
  }
  if (!Number.isFinite(mergedControls.clockOffsetMs)) {
    throw new Error(`now is ${now}; expected a date`);
  }
  return mergedControls;
}

/**
 * The phone behind the preview: its data, its controls and the fakes of the current app process.
 * `events` emits 'kill' before the process ends and 'change' after a control changes.
 */
export function createSimulatedPhone(dataDirectory) {
  const directory = path.resolve(dataDirectory, 'phone');
  const uploadsDirectory = path.join(directory, 'uploads');
  const controlsPath = path.resolve(dataDirectory, 'controls.json');
  const replaceData = createDataInstaller({
    phoneDirectory: directory,
    seedsDirectory: path.resolve(dataDirectory, 'seeds'),
  });
  const events = new EventEmitter().setMaxListeners(0);
  const lifecycleLock = new Mutex();
  const hasData = fs.existsSync(controlsPath);
  let controls = {
    ...DEFAULT_CONTROLS,
    ...(hasData && JSON.parse(fs.readFileSync(controlsPath, 'utf8'))),
  };
  let adapters = createPhoneAdapters(directory, controls);

  async function killProcess() {
    events.emit('kill');
    await adapters.dispose();
    fs.rmSync(uploadsDirectory, {recursive: true, force: true});
  }

  function startProcess() {
    adapters = createPhoneAdapters(directory, controls);
    applyControls(adapters, controls);
  }

  function setControls({billingStatus, ...changes}) {
    controls = mergeControls(controls, changes);
    fs.writeFileSync(controlsPath, JSON.stringify(controls));
    applyControls(adapters, controls);
    if ('arePermissionsDenied' in changes) {
      const state = controls.arePermissionsDenied ? 'blocked' : 'granted';
      setAllPermissions(adapters, state);
    }
    if (billingStatus) {
      setBillingStatus(adapters, billingStatus);
    }
    events.emit('change');
  }

  return {
    directory,
    uploadsDirectory,
    events,
    hasData,
    setControls,
    getAdapters: () => adapters,
    getControls: () => ({
      ...controls,
      billingStatus: getBillingStatus(adapters),
    }),

    restartProcess: () =>
      lifecycleLock.runExclusive(async () => {
        await killProcess();
        startProcess();
      }),

    /** Replaces all data. Controls that `changes` does not name keep their values. */
    installData: ({data, prepareData, billingStatus, ...changes}) =>
      lifecycleLock.runExclusive(async () => {
        controls = mergeControls(controls, changes);
        await killProcess();
        try {
          await replaceData({data, prepareData, controls});
        } finally {
          startProcess();
        }
        if (controls.arePermissionsDenied) {
          setAllPermissions(adapters, 'blocked');
        }
        setControls({billingStatus});
      }),

    dispose: () => lifecycleLock.runExclusive(killProcess),
  };
}
