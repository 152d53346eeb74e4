export default {
  fileActions: {
    saved: 'The file was saved.',
    failed: {
      save: 'The file was not saved. Check the free space at the destination and try again. ({{message}})',
      share:
        'The file was not shared. Try again, or choose Save. ({{message}})',
    },
  },
  leaveGuard: {
    title: {running: 'Stop and leave?', unsaved: 'Leave without saving?'},
    message: {
      running: 'The records on this phone stay as they are.',
      unsaved: 'The file is not saved or shared yet.',
    },
    confirm: {running: 'Stop', unsaved: 'Leave'},
    stay: 'Stay here',
  },
  backup: {
    title: 'Backup',
    promptTitle: 'Back up your records',
    due: 'Due',
    never: 'No backup yet',
    lastBackup: 'Last backup',
    lastBackupOn: 'Last backup {{date}}',
    unsavedJobs_one: '{{count}} completed job is only on this phone',
    unsavedJobs_other: '{{count}} completed jobs are only on this phone',
    allSaved: 'Every completed job is backed up',
    onlyCopy:
      'Tankarte sends nothing to the cloud, so your backup is the only other copy. Keep it away from this phone: on the office PC, a USB drive or your own cloud storage.',
    contents: 'What the backup holds',
    counts: {
      clients: 'Clients',
      properties: 'Properties',
      tanks: 'Tanks',
      jobs: 'Jobs',
      photos: 'Photos',
      workers: 'Workers',
      equipment: 'Equipment',
      chemicals: 'Chemicals',
    },
    size: 'About {{size}} · {{free}} free on this phone',
    jobCount_one: '{{count}} job',
    jobCount_other: '{{count}} jobs',
    create: 'Create backup',
    phase: {
      records: 'Copying records',
      archive: 'Writing the file',
      rewrite: 'Listing damaged photos',
    },
    keepOpen: 'Keep Tankarte open and the screen on.',
    failed: 'No backup was made',
    noSpace:
      'This needs {{required}} of free space, and the phone has {{free}}. Free some space and try again.',
    readyTitle: 'Checked and ready to save',
    readyMessage: 'It counts as a backup once you save or share it.',
    deliveredTitle: 'Backup complete',
    deliveredMessage: {
      save: 'If you saved it on this phone, copy it somewhere else too.',
      share: 'Check that the file arrived. A large file can take a while.',
    },
    missingPhotos_one: '{{count}} photo file is missing',
    missingPhotos_other: '{{count}} photo files are missing',
    damagedPhotos_one: '{{count}} photo file is damaged',
    damagedPhotos_other: '{{count}} photo files are damaged',
    photoProblems:
      'This happened before the backup was made. Everything else in it can be restored.',
    affectedJobs: 'Jobs affected',
    moreJobs_one: 'And {{count}} more job',
    moreJobs_other: 'And {{count}} more jobs',
    setAsideTitle: 'Export the files set aside',
    setAsideMessage: 'Records that could not be opened, and their photos',
    setAsideReady: 'Files set aside',
    setAsideReadyMessage:
      'The photos open on a PC. This file is not a backup and cannot be restored.',
  },
  restore: {
    title: 'Restore',
    introTitle: 'Restore from a backup',
    introMessage:
      'Bring back every record and photo, on this phone or a new one.',
    steps: {
      choose: 'Choose the backup file',
      chooseDetail: 'The ZIP that Tankarte created',
      compare: 'Compare it with this phone',
      compareDetail: 'Nothing changes until you confirm',
      replace: 'Replace all data',
      replaceDetail: 'Only after every photo has been checked',
    },
    choose: 'Choose backup file',
    opening: 'Opening the file…',
    chooseAnother: 'Choose another file',
    madeOn: 'Backup of {{date}}',
    columnPhone: 'This phone',
    columnBackup: 'Backup',
    comparison: '{{label}}: {{phone}} on this phone, {{backup}} in the backup',
    newerJobs_one: '{{count}} job on this phone changed after this backup',
    newerJobs_other: '{{count}} jobs on this phone changed after this backup',
    replaceWarning:
      'Restoring replaces everything on this phone. The two are not merged.',
    backUpFirst: 'Back up this phone first',
    start: 'Restore this backup',
    confirmTitle: 'Replace all data?',
    confirmMessage:
      'Every record and photo on this phone will be replaced by the backup of {{date}}. This cannot be undone.',
    confirm: 'Replace all data',
    phase: {
      extracting: 'Unpacking the backup',
      photos: 'Checking photos',
      replacing: 'Replacing records',
    },
    failed: 'Not restored. Your data is unchanged.',
    doneTitle: 'Restore complete',
    doneMessage: 'This phone now holds the backup of {{date}}.',
    goHome: 'Go to Home',
  },
  recovery: {
    title: 'Your records could not be opened',
    unreadable:
      'The file that holds them cannot be read. Nothing has been deleted. Restart the phone, then try again.',
    details: 'Details: {{message}}',
    setAside: 'Set aside and start again',
    setAsideHelp:
      'If it still fails, set the file aside and restore your latest backup. The file and its photos stay on this phone.',
    confirmTitle: 'Set the records aside?',
    confirmMessage:
      'Tankarte will open empty, ready to restore a backup. The current file and its photos are kept, and you can export them from the Backup screen.',
    confirm: 'Set aside',
  },
  errors: {
    archive_incomplete:
      'The file was not written completely. Check the free space on the phone and try again.',
    backup_foreign: 'This file is not a Tankarte backup.',
    backup_truncated:
      'This file is incomplete. It may have been cut short while it was copied or downloaded. Copy it again.',
    backup_newer:
      'This backup was made by a newer version of Tankarte. Update the app, then try again.',
    backup_entry_path:
      'This file holds an item that does not belong in a backup: {{path}}',
    backup_altered:
      'This backup is damaged or has been changed: {{path}} does not pass its check. Try another copy.',
    backup_too_large:
      '{{path}} is larger than the limit of {{maxMegabytes}} MB.',
    backup_too_many_entries: 'A backup can hold at most {{maxCount}} files.',
    records_missing:
      'The file that holds them is missing or empty, but their photos are still on this phone. Nothing has been deleted.',
    records_newer:
      'They were saved by a newer version of Tankarte. Update the app to open them.',
    records_damaged:
      'The records on this phone are damaged. Close Tankarte completely and open it again to set them aside, then restore your latest backup.',
  },
};
