import * as v from 'valibot';
import {createNumberSchema, encodeIssue, requireValue} from './validation';

/** The days before a due date on which each deadline type reminds. */
export const DEFAULT_OFFSETS = {
  cleaning: [60, 30, 7],
  registration: [90, 30, 7],
  training: [60, 30],
  certificate: [60, 30],
  stool_test: [30, 7],
  equipment: [30, 7],
  chemical: [30, 7],
};

// Registration stages are never merged, so their count must leave slots for the rest.
const MAX_STAGE_COUNT = 8;

/** Returns the distinct `offsets`, earliest stage first. */
export function sortOffsets(offsets) {
  return [...new Set(offsets)].sort((a, b) => b - a);
}

const offset = createNumberSchema({min: 0, max: 365, isInteger: true});

export const OFFSETS_SCHEMA = v.pipe(
  v.array(requireValue(offset)),
  v.transform(sortOffsets),
  v.maxLength(
    MAX_STAGE_COUNT,
    encodeIssue('too_many_stages', {maxCount: MAX_STAGE_COUNT}),
  ),
);

/** Takes the ticked `offsets` and a typed `otherOffset`, and outputs them as `{offsets}`. */
export const STAGE_FORM_SCHEMA = v.pipe(
  v.object({offsets: v.array(offset), otherOffset: offset}),
  v.transform(({offsets, otherOffset}) => ({
    offsets: otherOffset === null ? offsets : [...offsets, otherOffset],
  })),
  v.object({offsets: OFFSETS_SCHEMA}),
);
