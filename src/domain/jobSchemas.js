import * as v from 'valibot';
import {
  CHLORINE_TYPES,
  DEFECT_SEVERITIES,
  DISINFECTION_STAGES,
  SENSORY_RESULTS,
} from './enums';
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

export const MAX_STANDING_MIN = 10000;

export const WORK_DATE_SCHEMA = requireValue(createDateSchema());

export const NEW_JOBS_SCHEMA = v.object({
  tankIds: v.pipe(v.array(v.string()), v.minLength(1, encodeIssue('required'))),
  workDate: WORK_DATE_SCHEMA,
  supervisorId: requireValue(createTextSchema()),
  workerIds: v.optional(v.array(v.string()), []),
  chemicalIds: v.optional(
    v.record(v.picklist(DISINFECTION_STAGES), createTextSchema()),
    {},
  ),
});

export const OXYGEN_INPUT_SCHEMA = createNumberSchema({min: 0, max: 25});

export const OXYGEN_SCHEMA = requireValue(OXYGEN_INPUT_SCHEMA);

export const NOTES_SCHEMA = v.object({insideNotes: notes, outsideNotes: notes});

export const CHEMICAL_USE_SCHEMA = v.object({
  concentrationMgL: createNumberSchema({min: 0, max: 10000}),
  standingMin: createNumberSchema({
    min: 0,
    max: MAX_STANDING_MIN,
    isInteger: true,
  }),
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
  // A defect is saved as soon as it has a severity; Finish lists a blank description.
  description: v.pipe(
    notes,
    v.transform(text => text ?? ''),
  ),
  severity: requireValue(createChoiceSchema(DEFECT_SEVERITIES)),
});

export const DILUTION_SCHEMA = v.object({
  targetMgL: CHEMICAL_USE_SCHEMA.entries.concentrationMgL,
  volumeL: createNumberSchema({min: 0.1, max: 1000000}),
  stockPct: createNumberSchema({min: 0.1, max: 100}),
});
