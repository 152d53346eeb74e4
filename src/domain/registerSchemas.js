import * as v from 'valibot';
import {CHEMICAL_KINDS, TANK_KINDS, WORKER_ROLES} from './enums';
import {
  NOTES_MAX_LENGTH,
  createChoiceSchema,
  createDateSchema,
  createNumberSchema,
  createTextSchema,
  encodeIssue,
  requireValue,
} from './validation';

const text = createTextSchema();
const requiredText = requireValue(text);
const notes = createTextSchema(NOTES_MAX_LENGTH);
const date = createDateSchema();
const requiredDate = requireValue(date);

export const FIRM_SCHEMA = v.object({
  name: requiredText,
  address: text,
  phone: text,
});

const TANK_ENTRIES = {
  kind: requireValue(createChoiceSchema(TANK_KINDS)),
  name: text,
  material: text,
  capacityM3: createNumberSchema({min: 0.01, max: 100000}),
  dimensions: text,
  lastCleanedOn: date,
};

/** The schema of each record type. A site is a tank with a new property and client. */
export const REGISTER_SCHEMAS = {
  client: v.object({name: requiredText, contact: text, notes}),
  property: v.object({
    clientId: requiredText,
    name: requiredText,
    location: text,
    contaminationRisk: v.optional(v.boolean(), false),
    accessNotes: notes,
  }),
  tank: v.object({propertyId: requiredText, ...TANK_ENTRIES}),
  site: v.object({
    clientName: requiredText,
    propertyName: requiredText,
    location: text,
    ...TANK_ENTRIES,
  }),
  worker: v.object({
    name: requiredText,
    role: requireValue(createChoiceSchema(WORKER_ROLES)),
    certificateNo: text,
    certificateExpiry: date,
    lastStoolTestOn: date,
  }),
  training: v.object({
    workerId: requiredText,
    date: requiredDate,
    hours: requireValue(createNumberSchema({min: 0.01, max: 24})),
    topic: text,
  }),
  equipment: v.object({
    name: requiredText,
    serial: text,
    cycleDays: requireValue(
      createNumberSchema({min: 1, max: 3650, isInteger: true}),
    ),
    lastInspectedOn: date,
  }),
  inspection: v.object({
    equipmentId: requiredText,
    date: requiredDate,
    result: requiredText,
  }),
  chemical: v.object({
    name: requiredText,
    kind: requireValue(createChoiceSchema(CHEMICAL_KINDS)),
    lot: text,
    expiresOn: requiredDate,
  }),
  registration: v.pipe(
    v.object({
      number: requiredText,
      registeredOn: requiredDate,
      expiresOn: requiredDate,
    }),
    v.forward(
      v.check(
        ({registeredOn, expiresOn}) =>
          !registeredOn || !expiresOn || registeredOn < expiresOn,
        encodeIssue('expiry_before_registration'),
      ),
      ['expiresOn'],
    ),
  ),
};

// A deadline counts from each of these dates, so a future one would hide it.
const PAST_DATE_FIELDS = {
  tank: 'lastCleanedOn',
  site: 'lastCleanedOn',
  worker: 'lastStoolTestOn',
  equipment: 'lastInspectedOn',
  inspection: 'date',
};

/** Returns the schema of `type`, which also refuses a past event dated after `today`. */
export function createRegisterSchema(type, today) {
  const fieldName = PAST_DATE_FIELDS[type];
  if (!fieldName) {
    return REGISTER_SCHEMAS[type];
  }
  const pastDateCheck = v.partialCheck(
    [[fieldName]],
    fields => fields[fieldName] === null || fields[fieldName] <= today,
    encodeIssue('date_in_future'),
  );
  return v.pipe(REGISTER_SCHEMAS[type], v.forward(pastDateCheck, [fieldName]));
}
