const {PROJECT_FILES, readText} = require('../projectFiles');
const {compareLists} = require('./compareLists');
const {findCaptures} = require('./parseFiles');

function listCalledMethods(projectDirectory, adapterFile) {
  const source = readText(projectDirectory, 'src/device/billing', adapterFile);
  return findCaptures(source, /\bstore\s*\.(\w+)\(/g);
}

/** `name:(Type)value resolve:(Type)resolve` gives `name:resolve:`. */
function listBridgeSelectors(bridgeSource) {
  return bridgeSource
    .split('RCT_EXTERN_METHOD')
    .slice(1)
    .map(declaration => findCaptures(declaration, /(\w+:)\(/g).join(''));
}

/** A name that differs between JavaScript and native code fails only at run time. */
function checkBillingModules({projectDirectory}) {
  const readIosSource = file =>
    readText(projectDirectory, PROJECT_FILES.iosSources, file);
  const bridgeSelectors = listBridgeSelectors(
    readIosSource('AppStoreBillingBridge.m'),
  );
  const kotlinSource = readText(
    projectDirectory,
    PROJECT_FILES.androidSources,
    'billing/PlayBillingModule.kt',
  );
  return [
    ...compareLists(
      'AppStoreBilling.swift selectors',
      findCaptures(
        readIosSource('AppStoreBilling.swift'),
        /@objc\((\w+:[\w:]*)\)/g,
      ),
      bridgeSelectors,
    ),
    ...compareLists(
      'AppStoreBillingBridge.m methods',
      bridgeSelectors.map(selector => selector.split(':')[0]),
      listCalledMethods(projectDirectory, 'appStoreBilling.js'),
    ),
    ...compareLists(
      'PlayBillingModule.kt methods',
      findCaptures(kotlinSource, /@ReactMethod\s+fun (\w+)/g),
      listCalledMethods(projectDirectory, 'playBilling.js'),
    ),
  ];
}

module.exports = {checkBillingModules};
