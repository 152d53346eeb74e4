import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../languages/useText';
import {RADII, SPACING} from '../../theme/metrics';
import {TONES, URGENCY_TONES} from '../../theme/palettes';
import {useColors} from '../../theme/ThemeContext';

const COUNTED_URGENCIES = ['overdue', 'soon', 'later'];
const PLAIN_TONE = {color: 'text', surface: 'surface'};

function CountTile({urgency, count, isSelected, onPress}) {
  const {t} = useText();
  const colors = useColors();
  const label = t(`deadlines.urgency.${urgency}`);
  const {color, surface} =
    count === 0 || urgency === 'later'
      ? PLAIN_TONE
      : TONES[URGENCY_TONES[urgency]];
  return (
    <Pressable
      role="checkbox"
      aria-label={`${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        {
          backgroundColor: colors[surface],
          borderColor: colors[isSelected ? color : surface],
        },
        pressed && styles.pressed,
      ]}>
      <AppText variant="title" color={color} style={styles.count}>
        {count}
      </AppText>
      <AppText variant="smallLabel" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** A press on a count selects its urgency, and a second press clears it. */
export function UrgencyCounts({deadlinesByUrgency, selectedUrgency, onSelect}) {
  return (
    <View style={styles.row}>
      {COUNTED_URGENCIES.map(urgency => (
        <CountTile
          key={urgency}
          urgency={urgency}
          count={deadlinesByUrgency.get(urgency)?.length ?? 0}
          isSelected={urgency === selectedUrgency}
          onPress={() => onSelect(urgency === selectedUrgency ? null : urgency)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  tile: {
    flex: 1,
    paddingLeft: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  count: {lineHeight: 32},
  pressed: {opacity: 0.7},
});
