import * as v from 'valibot';
import {CHLORINE_TYPES, DEFECT_SEVERITIES, SENSORY_RESULTS} from './enums';
import {
  NOTES_MAX_LENGTH,
  createChoiceSchema,
  createDateSchema,
  createNumberSchema,
  createTextSchema,
  encodeIssue,
  requireValue,
} from './validation';

const notes = createTextSchema(NOTES_MAX_LENGTH);

export const NEW_JOBS_SCHEMA = v.object({
  tankIds: v.pipe(v.array(v.string()), v.minLength(1, encodeIssue('required'))),
  workDate: requireValue(createDateSchema()),
  supervisorId: requireValue(createTextSchema()),
  workerIds: v.optional(v.array(v.string()), []),
});

export const OXYGEN_SCHEMA = requireValue(
  createNumberSchema({min: 0, max: 25}),
);

export const NOTES_SCHEMA = v.object({insideNotes: notes, outsideNotes: notes});

export const CHEMICAL_USE_SCHEMA = v.object({
  concentrationMgL: createNumberSchema({min: 0, max: 10000}),
  standingMin: createNumberSchema({min: 0, max: 10000, isInteger: true}),
});

export const WATER_READING_SCHEMA = v.object({
  chlorineType: createChoiceSchema(CHLORINE_TYPES),
  chlorineMgL: createNumberSchema({min: 0, max: 10}),
  colour: createNumberSchema({min: 0, max: 1000}),
  turbidity: createNumberSchema({min: 0, max: 1000}),
  odour: createChoiceSchema(SENSORY_RESULTS),
  taste: createChoiceSchema(SENSORY_RESULTS),
});

export const DEFECT_SCHEMA = v.object({
  description: requireValue(notes),
  severity: requireValue(createChoiceSchema(DEFECT_SEVERITIES)),
});
