import {Checkbox} from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ThemeContext';
import {ListRow} from './ListRow';

/** A checkbox whose whole row is the target. */
export function CheckRow({isChecked, onChange, ...rowProps}) {
  const colors = useColors();
  // Checkbox draws a white tick, which is too faint on the dark theme's accent.
  const box = (
    <View aria-hidden style={styles.box}>
      <Checkbox
        value={isChecked}
        color={isChecked ? colors.accent : colors.border}
        focusable={false}
        style={styles.checkbox}
      />
      {isChecked && (
        <View style={[styles.tick, {backgroundColor: colors.accent}]}>
          <Check size={18} strokeWidth={3} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={box}
      trailing={<View />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {pointerEvents: 'none'},
  checkbox: {width: 28, height: 28, borderRadius: 7},
  tick: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
});
