/** The preview's controls. docs/development.md lists their values. */
export const DEFAULT_CONTROLS = {
  language: 'en',
  theme: 'dark',
  width: 390,
  clockOffsetMs: 0,
  arePermissionsDenied: false,
  isStorageFull: false,
  isShareCancelled: false,
  storageFault: 'normal',
  billingDelayMs: 0,
  billingFailure: null,
  purchaseOutcome: 'purchased',
};

export const LANGUAGE_TAGS = {en: 'en-US', ja: 'ja-JP'};

export const SCREEN_HEIGHTS = {390: 844, 320: 640};
