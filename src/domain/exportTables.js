/** The columns that the import reads. */
export const TEMPLATE_COLUMNS = [
  'clientName',
  'propertyName',
  'location',
  'tankName',
  'tankKind',
  'material',
  'capacityM3',
  'dimensions',
  'lastCleanedOn',
  'contact',
];

/** The columns that name the job in each of its files. */
export const JOB_COLUMNS = [
  'reportNumber',
  'workDate',
  'clientName',
  'propertyName',
  'tankKind',
  'tankName',
];

/** The columns of the CSV file of each register. */
export const REGISTER_TABLES = {
  clients: ['clientName', 'contact', 'notes', 'archivedAt', 'clientId'],
  properties: [
    'clientName',
    'propertyName',
    'location',
    'contaminationRisk',
    'accessNotes',
    'archivedAt',
    'propertyId',
    'clientId',
  ],
  tanks: [
    ...TEMPLATE_COLUMNS,
    'nextDueOn',
    'archivedAt',
    'tankId',
    'propertyId',
    'clientId',
  ],
  workers: [
    'workerName',
    'role',
    'certificateNo',
    'certificateExpiry',
    'lastStoolTestOn',
    'archivedAt',
    'workerId',
  ],
  trainings: ['workerName', 'trainedOn', 'hours', 'topic', 'id', 'workerId'],
  equipment: [
    'equipmentName',
    'serial',
    'cycleDays',
    'lastInspectedOn',
    'archivedAt',
    'equipmentId',
  ],
  inspections: ['equipmentName', 'inspectedOn', 'result', 'id', 'equipmentId'],
  chemicals: [
    'chemicalName',
    'chemicalKind',
    'chemicalLot',
    'chemicalExpiresOn',
    'archivedAt',
    'chemicalId',
  ],
  registrations: ['registrationNumber', 'registeredOn', 'expiresOn', 'id'],
  firm: ['firmName', 'address', 'phone'],
};

/** The columns of the CSV files of jobs and their entries. */
export const JOB_TABLES = {
  jobs: [
    ...JOB_COLUMNS,
    'location',
    'capacityM3',
    'status',
    'startAt',
    'endAt',
    'supervisorName',
    'workerNames',
    'photoCount',
    'defectCount',
    'insideNotes',
    'outsideNotes',
    'nextDueOn',
    'revision',
    'completedAt',
    'jobId',
    'tankId',
    'propertyId',
    'clientId',
  ],
  chemicalUses: [
    ...JOB_COLUMNS,
    'stage',
    'chemicalName',
    'chemicalLot',
    'chemicalExpiresOn',
    'concentrationMgL',
    'standingMin',
    'id',
    'jobId',
    'chemicalId',
  ],
  waterReadings: [
    ...JOB_COLUMNS,
    'point',
    'chlorineType',
    'chlorineMgL',
    'verdict',
    'contaminationRisk',
    'colour',
    'turbidity',
    'odour',
    'taste',
    'id',
    'jobId',
  ],
  defects: [...JOB_COLUMNS, 'severity', 'description', 'id', 'jobId'],
};

export const EXPORT_TABLES = {...REGISTER_TABLES, ...JOB_TABLES};
