import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';

export function SectionTitle({children, style}) {
  return (
    <AppText
      role="heading"
      variant="badge"
      color="textMuted"
      style={[styles.title, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
