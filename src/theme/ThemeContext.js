import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES, TONES} from './palettes';

/** Holds `'dark'` or `'light'`. */
export const ColorSchemeContext = createContext('dark');

export function useColors() {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Returns `{color, backgroundColor}` of a status tone. */
export function useTone(tone) {
  const colors = useColors();
  return {
    color: colors[TONES[tone].color],
    backgroundColor: colors[TONES[tone].surface],
  };
}

/** Returns a hook that gives `defineStyles(colors)` for the current theme. */
export function createStylesHook(defineStyles) {
  const stylesByScheme = {
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
    light: StyleSheet.create(defineStyles(PALETTES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
