import * as enums from '../../src/domain/enums';
import {scanSource} from './scanSource';
import {listKeys} from './translations';

const definedKeys = listKeys('en');
const source = scanSource();

/** `returnObjects` and the CSV's enum prefixes name a whole group of texts. */
const isWithin = (key, group) => `${key}.`.startsWith(`${group}.`);

const isMissing = key => !definedKeys.some(each => isWithin(each, key));

/** A template uses a key only if the source also holds the values that complete it. */
function isUsed(key) {
  return (
    [...source.keys].some(group => isWithin(key, group)) ||
    source.templates.some(template =>
      key
        .match(template)
        ?.slice(1)
        .every(value => source.values.has(value)),
    )
  );
}

test('every key is used', () => {
  expect(definedKeys.filter(key => !isUsed(key))).toEqual([]);
});

test('every key that the code writes in full is defined', () => {
  expect([...source.keys].filter(isMissing)).toEqual([]);
});

test('every key template matches a defined key', () => {
  expect(
    source.templates.filter(
      template => !definedKeys.some(key => template.test(key)),
    ),
  ).toEqual([]);
});

test('every AppError code has a message', () => {
  const keys = [...source.errorCodes].map(code => `errors.${code}`);
  expect(keys.filter(isMissing)).toEqual([]);
});

test.each([
  ['terms.step', enums.STEPS],
  ['terms.safetyItem', enums.SAFETY_ITEMS],
  ['terms.jobStatus', enums.JOB_STATUSES],
  ['terms.tankKind', enums.TANK_KINDS],
  ['terms.point', enums.WATER_POINTS],
  ['terms.chlorineType', enums.CHLORINE_TYPES],
  ['terms.sensoryResult', enums.SENSORY_RESULTS],
  ['terms.stage', enums.DISINFECTION_STAGES],
  ['terms.severity', enums.DEFECT_SEVERITIES],
  ['terms.role', enums.WORKER_ROLES],
  ['terms.chemicalKind', enums.CHEMICAL_KINDS],
])('%s has a text for each value of its enum', (prefix, values) => {
  const keys = values.map(value => `${prefix}.${value}`);
  expect(keys.filter(isMissing)).toEqual([]);
});
