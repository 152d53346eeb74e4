import {Checkbox} from 'expo-checkbox';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ThemeContext';
import {ListRow} from './ListRow';

/** A checkbox whose whole row is the target. */
export function CheckRow({isChecked, onChange, ...rowProps}) {
  const colors = useColors();
  const color = isChecked ? colors.accent : colors.border;
  // Checkbox has no prop for its tick or fill colour, so a themed face covers them.
  const box = (
    <View aria-hidden style={styles.box}>
      <Checkbox
        value={isChecked}
        color={color}
        focusable={false}
        style={styles.checkbox}
      />
      <View
        style={[
          styles.face,
          {
            borderColor: color,
            backgroundColor: isChecked ? color : colors.surface,
          },
        ]}>
        {isChecked && (
          <Check size={18} strokeWidth={3} color={colors.onAccent} />
        )}
      </View>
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
  box: {pointerEvents: 'none', overflow: 'hidden', borderRadius: 7},
  checkbox: {width: 28, height: 28, borderRadius: 7},
  face: {
    borderWidth: 2,
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
  },
});
