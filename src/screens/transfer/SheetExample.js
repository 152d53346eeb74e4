import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../languages/useText';
import {RADII, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeContext';

const COLUMN_WEIGHTS = [5, 4, 5];

/** A picture of a small sheet that the import accepts. */
export function SheetExample() {
  const {t} = useText();
  const styles = useStyles();
  const rows = t('csvImport.exampleRows', {returnObjects: true});
  return (
    <View aria-hidden style={styles.sheet}>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                {flex: COLUMN_WEIGHTS[index]},
                index > 0 && styles.laterCell,
              ]}>
              <AppText
                variant="tab"
                color={rowIndex === 0 ? 'accent' : 'text'}
                numberOfLines={1}>
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  row: {flexDirection: 'row'},
  header: {backgroundColor: colors.accentSurface},
  body: {borderTopWidth: 1, borderTopColor: colors.divider},
  cell: {paddingLeft: 10, paddingVertical: SPACING.sm},
  laterCell: {borderLeftWidth: 1, borderLeftColor: colors.divider},
}));
