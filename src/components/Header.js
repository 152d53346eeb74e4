import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';
import {useText} from '../languages/useText';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** The header of a pushed screen. `children` sit at its right edge. */
export function Header({title, subtitle, children}) {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The large header of a tab. */
export function TabHeader({title, overline, children}) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.texts}>
        {overline ? <AppText variant="secondary">{overline}</AppText> : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  tabHeader: {minHeight: 66, paddingLeft: SPACING.lg},
  texts: {flex: 1, marginRight: SPACING.sm},
});
