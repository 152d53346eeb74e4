// Field schemas accept both a form's text and a stored value, so a form and its
// service validate with the same schema.
import * as v from 'valibot';
import {AppError} from './AppError';
import {isValidDate} from './dates';
import {parseDecimal} from './numbers';

export const NAME_MAX_LENGTH = 200;
export const NOTES_MAX_LENGTH = 5000;

/** Encodes the translation `errors.<code>` and its values as a schema message. */
export function encodeIssue(code, details = {}) {
  return JSON.stringify({code, details});
}

export function decodeIssue(message) {
  return JSON.parse(message);
}

/** Returns the output of `schema`, or throws its first issue as an `AppError`. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, {
    message: () => encodeIssue('invalid_value'),
  });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const {code, details} = decodeIssue(issue.message);
  throw new AppError(code, {...details, field: v.getDotPath(issue)});
}

/** Makes an optional field schema refuse a blank. */
export function requireValue(schema) {
  return v.pipe(
    schema,
    v.check(value => value !== null, encodeIssue('required')),
  );
}

export function createTextSchema(maxLength = NAME_MAX_LENGTH) {
  return v.pipe(
    v.nullish(v.string(), ''),
    v.trim(),
    v.maxLength(maxLength, encodeIssue('too_long', {maxLength})),
    v.transform(text => text || null),
  );
}

export function createNumberSchema({min, max, isInteger = false}) {
  const isAccepted = value =>
    value === null ||
    (value >= min && value <= max && (!isInteger || Number.isInteger(value)));
  const code = isInteger ? 'integer_range' : 'number_range';
  return v.pipe(
    v.nullish(v.union([v.string(), v.number(), v.nan()]), ''),
    v.transform(input =>
      typeof input === 'string' ? parseDecimal(input) : input,
    ),
    v.check(isAccepted, encodeIssue(code, {min, max})),
  );
}

export function createDateSchema() {
  return v.pipe(
    v.nullish(v.string(), null),
    v.check(
      date => date === null || isValidDate(date),
      encodeIssue('invalid_date'),
    ),
  );
}

export function createChoiceSchema(options) {
  return v.nullish(v.picklist(options), null);
}
