import fs from 'node:fs';
import path from 'node:path';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT|VACUUM)/i;
const SYNCHRONOUS_METHODS = ['getFileUri', 'setFreeByteCount'];

function listWrittenFiles(directory) {
  return fs
    .readdirSync(directory, {recursive: true})
    .map(name => path.join(directory, name))
    .filter(filePath => fs.statSync(filePath).isFile())
    .sort();
}

// The files that each writing operation produced, from its arguments and result.
const OUTPUT_GETTERS = {
  writeFile: ([targetPath]) => [targetPath],
  copyFile: ([, targetPath]) => [targetPath],
  moveFile: ([, targetPath]) => [targetPath],
  resizeImage: (args, image) => [image.path],
  extractArchive: ([{targetDirectory}]) => listWrittenFiles(targetDirectory),
  pickFile: (args, file) => [file.path],
};

function truncateToHalf(filePath) {
  fs.truncateSync(filePath, Math.floor(fs.statSync(filePath).size / 2));
}

/**
 * Wraps `adapters` so that operations are numbered from `start(fault)` on, and
 * `fault` (`{type, operationIndex, outputIndex}`) strikes one of them:
 *
 * - `kill`: the operation and all later ones never run or settle.
 * - `fullDisk`: the operation and all later ones find no free space.
 * - `truncate`: half of one output is lost, and the operation reports success.
 * - `killDuringWrite`: half of one output is lost, and the process is killed.
 */
export function createFaultInjector(adapters) {
  const operations = [];
  let fault = null;
  let isKilled = false;
  let isDiskFull = false;
  let reportKill;
  const killSignal = new Promise(resolve => {
    reportKill = resolve;
  });

  function killProcess() {
    isKilled = true;
    reportKill();
    return new Promise(() => {});
  }

  async function runOperation(name, args, callAdapter) {
    if (!fault) {
      return callAdapter();
    }
    const type = operations.length === fault.operationIndex ? fault.type : null;
    const operation = {
      name: name === 'execute' ? args[0] : name,
      outputCount: 0,
    };
    operations.push(operation);
    if (isKilled || type === 'kill') {
      return killProcess();
    }
    if (type === 'fullDisk') {
      isDiskFull = true;
      adapters.fileSystem.setFreeByteCount(0);
    }
    if (
      isDiskFull &&
      WRITE_STATEMENT_PATTERN.test(operation.name) &&
      name === 'execute'
    ) {
      throw new Error('database or disk is full');
    }
    const result = await callAdapter();
    const outputs = OUTPUT_GETTERS[name]?.(args, result) ?? [];
    operation.outputCount = outputs.length;
    if (type === 'truncate' || type === 'killDuringWrite') {
      truncateToHalf(outputs[fault.outputIndex]);
    }
    return isKilled || type === 'killDuringWrite' ? killProcess() : result;
  }

  function wrapAdapter(adapter) {
    const wrapMember = ([name, member]) => [
      name,
      typeof member === 'function' && !SYNCHRONOUS_METHODS.includes(name)
        ? (...args) => runOperation(name, args, () => member(...args))
        : member,
    ];
    return Object.fromEntries(Object.entries(adapter).map(wrapMember));
  }

  return {
    operations,
    killSignal,
    start(nextFault) {
      fault = nextFault;
    },
    adapters: {
      ...adapters,
      archive: wrapAdapter(adapters.archive),
      documents: wrapAdapter(adapters.documents),
      fileSystem: wrapAdapter(adapters.fileSystem),
      imageProcessor: wrapAdapter(adapters.imageProcessor),
      database: wrapAdapter({
        open: async filePath =>
          wrapAdapter(await adapters.database.open(filePath)),
      }),
    },
  };
}

/** Returns every fault that applies to the `operations` of a run without a fault. */
export function listFaults(operations) {
  return operations.flatMap(({name, outputCount}, operationIndex) => [
    {type: 'kill', name, operationIndex},
    {type: 'fullDisk', name, operationIndex},
    ...Array.from({length: outputCount}).flatMap((_, outputIndex) => [
      {type: 'truncate', name, operationIndex, outputIndex},
      {type: 'killDuringWrite', name, operationIndex, outputIndex},
    ]),
  ]);
}
