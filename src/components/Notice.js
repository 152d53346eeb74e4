import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../theme/metrics';
import {useTone} from '../theme/ThemeContext';
import {AppText} from './AppText';

const TONE_ICONS = {
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: OctagonAlert,
  neutral: Info,
};

/** A message in a status tone. `children` are its actions. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  style,
  children,
}) {
  const {color, backgroundColor} = useTone(tone);
  const Icon = icon ?? TONE_ICONS[tone];
  return (
    <View style={[styles.notice, {backgroundColor}, style]}>
      <View style={styles.body} aria-live="polite">
        <Icon size={20} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="smallLabel" style={{color}}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="secondary" style={{color}}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control},
  body: {flexDirection: 'row', gap: 10},
  texts: {flex: 1},
});
