export const STEPS = [
  'before_cleaning',
  'draining',
  'sediment_removal',
  'interior_washing',
  'first_disinfection',
  'rewash',
  'finishing_disinfection',
  'final_wash',
  'refill',
  'after_cleaning',
  'accessory_inspection',
];

export const SAFETY_ITEMS = [
  'ventilation',
  'oxygen',
  'ladder',
  'lifeline',
  'pump_power',
  'protective_gear',
  'no_acid_mixing',
  'heat_illness',
  'outage_notice',
];

export const JOB_STATUSES = ['draft', 'in_progress', 'completed'];
export const TANK_KINDS = ['receiving', 'elevated'];
export const WATER_POINTS = ['receiving', 'elevated', 'tap_end'];
export const CHLORINE_TYPES = ['free', 'combined'];
export const SENSORY_RESULTS = ['normal', 'abnormal'];
export const DISINFECTION_STAGES = [
  'first_disinfection',
  'finishing_disinfection',
];
export const DEFECT_SEVERITIES = ['urgent', 'repair', 'monitor'];
export const WORKER_ROLES = ['supervisor', 'worker'];
export const CHEMICAL_KINDS = ['disinfectant', 'reagent'];
