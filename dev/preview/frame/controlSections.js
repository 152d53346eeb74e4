const SWITCH_CHOICES = [
  [false, 'Off'],
  [true, 'On'],
];

/** The rows beside the phone. Each choice is a value and its label. */
export const PHONE_CONTROLS = [
  {
    name: 'language',
    label: 'Language',
    choices: [
      ['en', 'English'],
      ['ja', '日本語'],
    ],
  },
  {
    name: 'theme',
    label: 'Theme',
    choices: [
      ['dark', 'Dark'],
      ['light', 'Light'],
    ],
  },
  {
    name: 'width',
    label: 'Width',
    choices: [
      [390, '390'],
      [320, '320'],
    ],
  },
];

export const FAULT_CONTROLS = [
  {
    name: 'arePermissionsDenied',
    label: 'Permissions denied',
    choices: SWITCH_CHOICES,
  },
  {name: 'isStorageFull', label: 'Storage full', choices: SWITCH_CHOICES},
  {
    name: 'isShareCancelled',
    label: 'Cancel share and save',
    choices: SWITCH_CHOICES,
  },
  {
    name: 'storageFault',
    label: 'Database reads',
    choices: [
      ['normal', 'Normal'],
      ['slow', 'Slow'],
      ['stalled', 'Stalled'],
      ['failing', 'Failing'],
    ],
  },
];

export const BILLING_CONTROLS = [
  {
    name: 'billingStatus',
    label: 'Subscription',
    choices: [
      ['free', 'None'],
      ['pro', 'Active'],
      ['lapsed', 'Lapsed'],
    ],
  },
  {
    name: 'billingDelayMs',
    label: 'Delay',
    choices: [
      [0, 'None'],
      [2000, '2 s'],
      [20000, '20 s'],
    ],
  },
  {
    name: 'billingFailure',
    label: 'Failure',
    choices: [
      [null, 'None'],
      ['error', 'Error'],
      ['refusal', 'Refusal'],
      ['hang', 'Hang'],
    ],
  },
  {
    name: 'purchaseOutcome',
    label: 'Purchase',
    choices: [
      ['purchased', 'Purchased'],
      ['pending', 'Pending'],
      ['cancelled', 'Cancelled'],
    ],
  },
];
