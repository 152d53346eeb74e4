export const PALETTES = {
  dark: {
    background: '#2B2B2B',
    surface: '#222222',
    surfacePressed: '#343434',
    accentSurface: '#1F3D33',
    warningSurface: '#40351E',
    dangerSurface: '#472626',
    text: '#F3EFE0',
    textMuted: '#B8B5AA',
    accent: '#25C088',
    onAccent: '#06100A',
    warning: '#EBB13D',
    danger: '#FF7A7A',
    dangerFill: '#C02525',
    onDangerFill: '#FFFFFF',
    border: '#8A8880',
    divider: '#3D3D3D',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  light: {
    background: '#F6F4EC',
    surface: '#FFFFFF',
    surfacePressed: '#EAE7DB',
    accentSurface: '#DBF3E8',
    warningSurface: '#FCEDC8',
    dangerSurface: '#FCE4E1',
    text: '#222222',
    textMuted: '#504F49',
    accent: '#065F40',
    onAccent: '#FFFFFF',
    warning: '#744A00',
    danger: '#A31818',
    dangerFill: '#C02525',
    onDangerFill: '#FFFFFF',
    border: '#77756D',
    divider: '#DEDBCF',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
};

/** Colours of the camera and of labels over photos, the same in both themes. */
export const PHOTO_COLORS = {
  background: '#000000',
  label: 'rgba(20, 20, 20, 0.8)',
  text: '#FFFFFF',
};

/** The text and surface tokens of each status tone. */
export const TONES = {
  accent: {color: 'accent', surface: 'accentSurface'},
  warning: {color: 'warning', surface: 'warningSurface'},
  danger: {color: 'danger', surface: 'dangerSurface'},
  neutral: {color: 'textMuted', surface: 'surfacePressed'},
};

export const URGENCY_TONES = {
  overdue: 'danger',
  soon: 'warning',
  later: 'neutral',
  unset: 'neutral',
};
export const SEVERITY_TONES = {
  urgent: 'danger',
  repair: 'warning',
  monitor: 'neutral',
};
export const JOB_STATUS_TONES = {
  draft: 'neutral',
  in_progress: 'warning',
  completed: 'accent',
};
