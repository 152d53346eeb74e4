import {once} from 'node:events';
import {setTimeout as waitForDelay} from 'node:timers/promises';
import {assertCallAllowed} from './assertCallAllowed';

const SLOW_READ_DELAY_MS = 1500;

async function simulateReadFault(phone) {
  while (phone.getControls().storageFault === 'stalled') {
    await once(phone.events, 'change');
  }
  const {storageFault} = phone.getControls();
  if (storageFault === 'slow') {
    await waitForDelay(SLOW_READ_DELAY_MS, undefined, {ref: false});
  }
  if (storageFault === 'failing') {
    throw new Error('disk I/O error');
  }
}

/** Runs one app process's remote calls on the phone's current fakes. */
export function createCallHandler(phone) {
  const adapters = phone.getAdapters();
  const {archive, database, documents} = adapters;
  const connections = [];

  // Methods whose arguments or results cannot cross the socket unchanged.
  const customMethods = {
    'archive.createArchive': ([options], onProgress) =>
      archive.createArchive({...options, onProgress}),
    'archive.extractArchive': ([options], onProgress) =>
      archive.extractArchive({...options, onProgress}),
    'database.open': async ([path]) =>
      connections.push(await database.open(path)) - 1,
    'database.close': ([connectionId]) => connections[connectionId].close(),
    async 'database.execute'([connectionId, sql, parameters]) {
      const isFaulty = phone.getControls().storageFault !== 'normal';
      if (isFaulty && /^\s*(SELECT|WITH)\b/i.test(sql)) {
        await simulateReadFault(phone);
      }
      return connections[connectionId].execute(sql, parameters);
    },
    'documents.saveFile': async ([options]) =>
      (await documents.saveFile(options)) ? documents.savedFiles.at(-1) : null,
  };

  return async function handleCall(method, args, onProgress) {
    assertCallAllowed(phone.directory, method, args);
    const [adapterName, functionName] = method.split('.');
    return customMethods[method]
      ? customMethods[method](args, onProgress)
      : adapters[adapterName][functionName](...args);
  };
}
