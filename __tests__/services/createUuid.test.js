import {createUuid} from '../../src/services/createUuid';

const VERSION_4_PATTERN =
  /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

const createIds = () => Array.from({length: 5000}, createUuid);

test('every id has the version 4 format', () => {
  expect(createIds().filter(id => !VERSION_4_PATTERN.test(id))).toEqual([]);
});

test('ids do not repeat', () => {
  expect(new Set(createIds()).size).toBe(5000);
});
