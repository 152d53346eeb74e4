export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const RADII = {control: 8, card: 12, sheet: 16, pill: 999};
export const TARGET_SIZE = 48;
export const LARGE_TARGET_SIZE = 56;

// Android finds a bundled font by its file name, so each weight is a family.
const REGULAR = 'PlusJakartaSans-Regular';
const SEMI_BOLD = 'PlusJakartaSans-SemiBold';
const BOLD = 'PlusJakartaSans-Bold';

export const TYPOGRAPHY = {
  reading: {fontFamily: BOLD, fontSize: 32, lineHeight: 40},
  title: {fontFamily: BOLD, fontSize: 26, lineHeight: 34},
  heading: {fontFamily: BOLD, fontSize: 18, lineHeight: 24},
  button: {fontFamily: BOLD, fontSize: 16, lineHeight: 22},
  label: {fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22},
  body: {fontFamily: REGULAR, fontSize: 16, lineHeight: 23},
  smallLabel: {fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20},
  secondary: {fontFamily: REGULAR, fontSize: 14, lineHeight: 20},
  badge: {fontFamily: BOLD, fontSize: 12, lineHeight: 16},
  tab: {fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16},
};
