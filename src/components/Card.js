import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {RADII, SPACING} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';

/** `borderColor` is a palette token that highlights the card. */
export function Card({borderColor = 'divider', style, children}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        {borderColor: colors[borderColor]},
        style,
      ]}>
      {children}
    </View>
  );
}

/** A card of a few rows, with a divider between them. */
export function RowGroup({children}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: {gap: SPACING.md, padding: 14},
  divider: {height: 1, backgroundColor: colors.divider},
}));
