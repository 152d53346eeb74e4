export default {
  csvExport: {
    title: 'Export CSV',
    intro:
      'Files for Excel or any other spreadsheet. They hold no photos and do not replace a backup.',
    groups: {registers: 'Registers', jobs: 'Work records'},
    exportAll: 'Export all as ZIP',
    writing: 'Writing the files',
    ready: 'Ready to save or share',
  },
  csvImport: {
    title: 'Import CSV',
    headline: 'Bring your tank list from Excel',
    intro:
      'Clients, properties and tanks are added in one go. You see a preview before anything changes.',
    exampleRows: [
      ['Property', 'Kind', 'Last cleaned'],
      ['North Tower', 'Receiving', '2026/5/10'],
      ['North Tower', 'Elevated', '2026/5/10'],
    ],
    steps: {
      arrange: {
        title: 'One row for each tank',
        message: 'Columns can be in any order. Only the property is required.',
      },
      save: {
        title: 'Save the sheet as CSV',
        message: 'In Excel, choose File, Save As, then CSV.',
      },
      choose: {
        title: 'Choose the file here',
        message: 'Up to {{megabytes}} MB and {{maxRowCount, number}} rows.',
      },
    },
    template: 'Template',
    templateHint: 'An empty sheet with the ten columns',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    activities: {
      reading: 'Reading the file',
      checking: 'Checking the rows',
      importing: 'Importing',
    },
    failed: 'This file was not imported',
    nothingChanged: 'Nothing is saved until the import has finished.',
    fields: {
      clientName: 'Client',
      propertyName: 'Property',
      location: 'Location',
      tankName: 'Tank name',
      kind: 'Kind',
      material: 'Material',
      capacityM3: 'Capacity',
      dimensions: 'Dimensions',
      lastCleanedOn: 'Last cleaned',
      contact: 'Contact',
    },
    mappingTitle: 'Match columns',
    mappingIntro:
      'Choose the column of your file that holds each item. Other columns are left out.',
    headerRow: 'Header row',
    noHeaderRow: 'No header row',
    notImported: 'Not imported',
    columnName: 'Column {{letters}}',
    example: 'For example: {{text}}',
    showPreview: 'Show preview',
    previewTitle: 'Check and import',
    rowNumber: 'Row {{rowNumber}}',
    rowCount_one: '{{count}} row',
    rowCount_other: '{{count}} rows',
    columns: 'Columns',
    allColumnsRead: 'Every column is read',
    ignoredColumns: 'Left out: {{columns}}',
    groups: {new: 'To add', existing: 'Existing', invalid: 'Problems'},
    emptyGroups: {
      new: 'This file has nothing to add.',
      existing: 'Nothing in this file is on the phone yet.',
      invalid: 'No problems were found.',
    },
    propertyOnly: 'Property only',
    lastCleaned: 'Last cleaned {{date}}',
    counts: {
      client_one: '{{count}} client',
      client_other: '{{count}} clients',
      property_one: '{{count}} property',
      property_other: '{{count}} properties',
      tank_one: '{{count}} tank',
      tank_other: '{{count}} tanks',
    },
    willAdd: 'Will be added',
    added: 'Added',
    cellText: '“{{text}}”',
    defaultKind_one: '{{count}} tank has no kind. Add it as',
    defaultKind_other: '{{count}} tanks have no kind. Add them as',
    skippedRows_one: '{{count}} row with a problem is left out',
    skippedRows_other: '{{count}} rows with problems are left out',
    skippedRowsHint:
      'Correct the file and import it again. Nothing is added twice.',
    overLimit: 'This file exceeds the free plan',
    overLimitMessage:
      'You would have {{totals}}. The free plan holds {{limits}}. Subscribe to import the whole file.',
    seePlans: 'See plans',
    importRows_one: 'Import {{count}} row',
    importRows_other: 'Import {{count}} rows',
    done: 'Import complete',
    doneMessage: 'Home now shows each tank’s due date.',
    showDeadlines: 'See deadlines',
  },
  search: {
    placeholder: 'Name or report no.',
    title: 'Find any record',
    hint: 'Search clients, properties and tanks by name or address, and reports by number.',
    noResults: 'No results',
    searchAll: 'Search everything',
    groups: {
      all: 'All',
      client: 'Clients',
      property: 'Properties',
      tank: 'Tanks',
      job: 'Jobs',
    },
    showMore: {
      client: 'More clients',
      property: 'More properties',
      tank: 'More tanks',
      job: 'More jobs',
    },
    limited: 'These are the first {{count}}',
    limitedHint: 'Add another word to narrow the results.',
    archived: 'Archived',
  },
  errors: {
    import_workbook:
      'This is an Excel workbook. In Excel, choose File, Save As, then “CSV UTF-8”, and choose that file here.',
    import_not_csv:
      'This file is not CSV text, or it holds control characters. In Excel, save the sheet as “CSV UTF-8”, and choose that file here.',
    import_control_character:
      'Row {{rowNumber}} holds an invisible control character. Retype that row, or clean it with Excel’s CLEAN function.',
    import_empty: 'The file is empty.',
    import_no_rows: 'The file has a header, but no rows under it.',
    import_too_large:
      'The file is larger than {{megabytes}} MB. Split it and import each part.',
    import_too_many_rows:
      'The file has more than {{maxRowCount, number}} rows. Split it and import each part.',
    import_invalid_quotes:
      'A quotation mark in row {{rowNumber}} is out of place. Correct that row, or save the file again from Excel.',
    missing_property_column: 'Choose the column that holds the property name.',
    duplicate_column:
      'Several columns are named “{{column}}”. Choose the one to import.',
    missing_property:
      'The property name is empty. Enter it in every row, also under a merged cell.',
    extra_cell:
      'This row has more cells than the header. Give the column a header, or put text with a comma in quotation marks.',
    formula_error: 'The spreadsheet shows an error in this cell.',
    unknown_kind:
      'Enter either “Receiving tank” or “Elevated tank”, with one row for each tank.',
    unreadable_capacity:
      'Enter one number in cubic metres or litres, without thousands separators, such as 24 or 24000 L.',
    unreadable_date: 'Enter the year, month and day, such as 2026/5/10.',
    ambiguous_date:
      'This date can be read in several ways. Start with the full year, such as 2026/5/10.',
  },
};
