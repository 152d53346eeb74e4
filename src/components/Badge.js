import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../theme/metrics';
import {useTone} from '../theme/ThemeContext';
import {AppText} from './AppText';

export function Badge({label, tone = 'neutral', icon: Icon, style}) {
  const {color, backgroundColor} = useTone(tone);
  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="badge" style={[styles.label, {color}]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: {flexShrink: 1},
});
