import fc from 'fast-check';
import {planImport} from '../../../src/domain/import/importPlan';
import {createUuid} from '../../../src/services/createUuid';

const NO_REGISTERS = {clients: [], properties: [], tanks: []};

const createRow = fields => ({
  clientName: 'Aoba Management',
  propertyName: 'Aoba Heights',
  location: null,
  tankName: null,
  kind: 'receiving',
  material: null,
  capacityM3: null,
  dimensions: null,
  lastCleanedOn: null,
  contact: null,
  ...fields,
});

const planRows = (rowFields, registers = NO_REGISTERS) =>
  planImport(rowFields.map(createRow), registers, createUuid);

function applyRows(rowFields, registers = NO_REGISTERS) {
  const {client, property, tank} = planRows(rowFields, registers).records;
  const tanks = tank.map(each => ({...each, kind: each.kind ?? 'elevated'}));
  return {
    clients: [...registers.clients, ...client],
    properties: [...registers.properties, ...property],
    tanks: [...registers.tanks, ...tanks],
  };
}

test('a row without tank data adds only its property and client', () => {
  const {records} = planRows([{kind: null}]);
  expect(records).toMatchObject({client: [{}], property: [{}], tank: []});
});

test('two unnamed tanks of one kind are two tanks', () => {
  expect(planRows([{}, {}]).records.tank).toHaveLength(2);
});

test('a repeated row of a named tank is one tank', () => {
  const {records} = planRows([{tankName: 'East'}, {tankName: 'East'}]);
  expect(records.tank).toHaveLength(1);
});

test('of two unnamed tanks, the one with other details is the new one', () => {
  const registers = applyRows([{capacityM3: 12}]);
  const {records} = planRows([{capacityM3: 6}, {capacityM3: 12}], registers);
  expect(records.tank).toMatchObject([{capacityM3: 6}]);
});

test('a tank whose capacity was edited since is not added again', () => {
  const registers = applyRows([{capacityM3: 12}]);
  expect(planRows([{capacityM3: 13}], registers).newRows).toEqual([]);
});

test('names match in any letter case, width and spacing', () => {
  const {newRows} = planRows(
    [{propertyName: 'ＡＯＢＡ　heights'}],
    applyRows([{}]),
  );
  expect(newRows).toEqual([]);
});

test('one name at two locations is two properties', () => {
  const {records} = planRows([{location: 'North'}, {location: 'South'}]);
  expect(records.property).toHaveLength(2);
});

test('a row without a location continues the property above it', () => {
  const {property, tank} = planRows([
    {location: 'North'},
    {location: 'South'},
    {},
  ]).records;
  expect(tank[2].propertyId).toBe(property[1].id);
});

test('a new client takes its contact from the first row that has one', () => {
  const {records} = planRows([{}, {contact: '00-0000-0001'}]);
  expect(records.client).toMatchObject([{contact: '00-0000-0001'}]);
});

test('a second import of any file adds nothing, whatever the phone held before', () => {
  const rows = fc.array(
    fc.record({
      clientName: fc.constantFrom('A', 'B'),
      propertyName: fc.constantFrom('P', 'p', 'Q'),
      location: fc.constantFrom(null, 'North', 'South'),
      tankName: fc.constantFrom(null, 'East'),
      kind: fc.constantFrom(null, 'receiving', 'elevated'),
      capacityM3: fc.constantFrom(null, 6, 12),
    }),
    {maxLength: 12},
  );
  fc.assert(
    fc.property(rows, rows, (earlierRows, fileRows) => {
      const registers = applyRows(fileRows, applyRows(earlierRows));
      return planRows(fileRows, registers).newRows.length === 0;
    }),
    {seed: 1, numRuns: 3000},
  );
});
