import * as v from 'valibot';
import {
  CHEMICAL_USE_SCHEMA,
  OXYGEN_SCHEMA,
  WATER_READING_SCHEMA,
} from '../../src/domain/jobSchemas';
import {
  createDateSchema,
  createTextSchema,
  parseInput,
  requireValue,
} from '../../src/domain/validation';

function captureError(schema, input) {
  try {
    parseInput(schema, input);
    return null;
  } catch (error) {
    return error;
  }
}

describe.each([
  ['concentration', CHEMICAL_USE_SCHEMA.entries.concentrationMgL, 10000],
  ['chlorine', WATER_READING_SCHEMA.entries.chlorineMgL, 10],
  ['oxygen', OXYGEN_SCHEMA, 25],
])('%s', (name, schema, max) => {
  test.each([0, max])('accepts %p', value => {
    expect(parseInput(schema, String(value))).toBe(value);
  });

  test.each(['-0.1', `${max}.1`, 'abc', NaN])(
    'refuses %p and names the range',
    input => {
      expect(captureError(schema, input)).toMatchObject({
        code: 'number_range',
        details: {min: 0, max},
      });
    },
  );
});

test('a blank number is null', () => {
  expect(parseInput(WATER_READING_SCHEMA.entries.colour, ' ')).toBeNull();
});

test('a standing time must be whole minutes', () => {
  expect(
    captureError(CHEMICAL_USE_SCHEMA.entries.standingMin, '30.5').code,
  ).toBe('integer_range');
});

test('text is trimmed', () => {
  expect(parseInput(createTextSchema(), ' Sato ')).toBe('Sato');
});

test('text over the limit is refused', () => {
  expect(captureError(createTextSchema(3), 'Sato')).toMatchObject({
    code: 'too_long',
    details: {maxLength: 3},
  });
});

test('a date that does not exist is refused', () => {
  expect(captureError(createDateSchema(), '2027-02-29').code).toBe(
    'invalid_date',
  );
});

test('a blank required field is refused by name', () => {
  const schema = v.object({name: requireValue(createTextSchema())});

  expect(captureError(schema, {name: ' '})).toMatchObject({
    code: 'required',
    details: {field: 'name'},
  });
});
