// The fields of each form. `label` is a key under `registers.fields` and
// defaults to `name`. `input` is a key of `INPUTS` in RegisterField.js.
// `deriveValues` returns the other fields that a picked value or preset sets.
import {calculateRegistrationExpiry} from '../../../domain/dueDates';
import {CHEMICAL_KINDS, TANK_KINDS, WORKER_ROLES} from '../../../domain/enums';

const MATERIALS = [
  'frp',
  'stainless_steel',
  'steel_plate',
  'concrete',
  'wood',
  'polyethylene',
];
const REQUIRED_EQUIPMENT = [
  'lift_pump',
  'pressure_washer',
  'residual_water_remover',
  'ventilation_fan',
  'waterproof_light',
  'colour_meter',
  'turbidity_meter',
  'chlorine_meter',
];
const KINDS_BY_CHEMICAL = {
  sodium_hypochlorite: 'disinfectant',
  dpd_reagent: 'reagent',
};
const INSPECTION_RESULTS = ['no_faults', 'repaired', 'calibrated'];

const LOCATION = {name: 'location', isOptional: true};

const TANK_DETAILS = [
  {name: 'kind', input: 'choice', terms: 'tankKind', options: TANK_KINDS},
  {name: 'name', label: 'tankName', isOptional: true, hint: 'tankName'},
  {name: 'material', isOptional: true, presets: MATERIALS},
  {name: 'capacityM3', input: 'number', unit: 'cubicMetres', isOptional: true},
  {name: 'dimensions', isOptional: true, hint: 'dimensions'},
  {
    name: 'lastCleanedOn',
    input: 'date',
    isOptional: true,
    hint: 'lastCleanedOn',
  },
];

const CERTIFICATE_NO = {name: 'certificateNo', isOptional: true};
const CERTIFICATE_EXPIRY = {
  name: 'certificateExpiry',
  input: 'date',
  isOptional: true,
};
const LAST_STOOL_TEST = {
  name: 'lastStoolTestOn',
  input: 'date',
  hint: 'lastStoolTestOn',
};

/** Moves the expiry with the registration date, unless the user has set another. */
function deriveExpiry({value: registeredOn, previousValues}) {
  const isDefaultExpiry =
    !previousValues.expiresOn ||
    (previousValues.registeredOn &&
      previousValues.expiresOn ===
        calculateRegistrationExpiry(previousValues.registeredOn));
  return isDefaultExpiry
    ? {expiresOn: calculateRegistrationExpiry(registeredOn)}
    : {};
}

/** Whether the value of `field` is typed, rather than picked. */
export function isTypedField({input = 'text'}) {
  return ['text', 'notes', 'number', 'phone'].includes(input);
}

export const FORM_FIELDS = {
  firm: [
    {name: 'name', label: 'firmName'},
    {name: 'address', isOptional: true},
    {name: 'phone', input: 'phone', isOptional: true},
  ],
  client: [
    {name: 'name', label: 'clientName', hint: 'clientName'},
    {name: 'contact', isOptional: true, hint: 'contact'},
    {name: 'notes', input: 'notes', isOptional: true},
  ],
  property: [
    {name: 'clientId', input: 'client'},
    {name: 'name', label: 'propertyName'},
    LOCATION,
    {name: 'contaminationRisk', input: 'check', hint: 'contaminationRisk'},
    {
      name: 'accessNotes',
      input: 'notes',
      isOptional: true,
      hint: 'accessNotes',
    },
  ],
  tank: [{name: 'propertyId', input: 'property'}, ...TANK_DETAILS],
  site: [
    {name: 'clientName', hint: 'clientName'},
    {name: 'propertyName'},
    LOCATION,
    ...TANK_DETAILS,
  ],
  worker: [
    {name: 'name', label: 'workerName'},
    {name: 'role', input: 'choice', terms: 'role', options: WORKER_ROLES},
    CERTIFICATE_NO,
    CERTIFICATE_EXPIRY,
    {...LAST_STOOL_TEST, isOptional: true},
  ],
  certificate: [CERTIFICATE_NO, CERTIFICATE_EXPIRY],
  stoolTest: [LAST_STOOL_TEST],
  training: [
    {name: 'date', label: 'trainingDate', input: 'date'},
    {name: 'hours', input: 'number', unit: 'hours'},
    {name: 'topic', isOptional: true},
  ],
  equipment: [
    {name: 'name', label: 'equipmentName', presets: REQUIRED_EQUIPMENT},
    {name: 'serial', isOptional: true},
    {name: 'cycleDays', input: 'number', unit: 'days'},
    {
      name: 'lastInspectedOn',
      input: 'date',
      isOptional: true,
      hint: 'lastInspectedOn',
    },
  ],
  inspection: [
    {name: 'date', label: 'inspectionDate', input: 'date'},
    {name: 'result', presets: INSPECTION_RESULTS},
  ],
  chemical: [
    {
      name: 'name',
      label: 'chemicalName',
      presets: Object.keys(KINDS_BY_CHEMICAL),
      deriveValues: ({preset}) => ({kind: KINDS_BY_CHEMICAL[preset]}),
    },
    {
      name: 'kind',
      input: 'choice',
      terms: 'chemicalKind',
      options: CHEMICAL_KINDS,
    },
    {name: 'lot', isOptional: true},
    {name: 'expiresOn', label: 'chemicalExpiry', input: 'date'},
  ],
  registration: [
    {name: 'number'},
    {name: 'registeredOn', input: 'date', deriveValues: deriveExpiry},
    {
      name: 'expiresOn',
      label: 'registrationExpiry',
      input: 'date',
      hint: 'registrationExpiry',
    },
  ],
};
