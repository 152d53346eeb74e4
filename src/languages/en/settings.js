export default {
  settings: {
    section: {
      data: 'Your data',
      display: 'Display',
    },
    firmProfile: 'Firm profile',
    firmProfileHint: 'Name, address and seal on reports',
    restore: 'Restore a backup',
    restoreHint: 'Replaces the data on this phone',
    csvImport: 'Import CSV',
    csvImportHint: 'Bring in a spreadsheet',
    csvExport: 'Export CSV',
    csvExportHint: 'Registers and jobs for a spreadsheet',
    periodExport: 'Records for a period',
    periodExportHint: 'Job ledger and reports in one ZIP',
    preference: {
      language: 'Language',
      reportLanguage: 'Report language',
      theme: 'Theme',
    },
    option: {
      system: 'Same as the phone',
      app: 'Same as the app',
      en: 'English',
      ja: '日本語',
      light: 'Light',
      dark: 'Dark',
    },
  },
  reminderSettings: {
    title: 'Reminders',
    hint: 'When each deadline is announced',
    introduction: 'One notification at 09:00 gathers each day’s reminders.',
    stages: 'Stages',
    off: 'No reminders',
    daysBefore_one: '{{days}} day before',
    daysBefore_other: '{{days}} days before',
    onDueDate: 'On the due date',
    otherOffset: 'Another number of days',
    dayUnit: 'days before',
    useDefaults: 'Use the defaults',
    scheduled: 'Scheduled ({{scheduledCount}})',
    nothingScheduled: 'Nothing is scheduled',
    nothingScheduledHint:
      'Reminders appear here when a due date has a stage ahead of it and notifications are allowed.',
    mergeNote:
      'A phone holds only so many notifications. With many deadlines, distant reminders are combined and come early, never late. They become exact again as you use the app.',
  },
  about: {
    title: 'About Tankarte',
    name: 'Tankarte',
    tagline: 'Cleaning records for drinking-water tanks',
    version: 'Version {{version}}',
    topic: {
      device: 'Your data stays on this phone',
      cloud: 'Cloud backup is off',
      disclaimer: 'Disclaimer',
    },
    explanation: {
      device:
        'Records and photos leave the phone only when you share or export them. There are no accounts, ads or analytics. The app contacts the store only about your subscription, and sends it purchase data alone.',
      cloud:
        'iCloud and Google backups leave out this app’s data. If the phone is lost, a backup that you made is the only copy.',
      disclaimer:
        'Tankarte helps you keep records. It does not replace official judgement under the building hygiene law. Its report goes from the contractor to the building owner, and is not a municipal filing form.',
    },
    licenses: 'Open-source licences',
    licenseCount: '{{packageCount}} libraries and fonts',
    licenseNote:
      'The source code of each library is available from npmjs.com under the name and version shown.',
    noLicenseText:
      'This package is published under the {{license}} licence and includes no copy of its text.',
  },
  errors: {
    too_many_stages: 'Choose at most {{maxCount}} stages.',
  },
};
