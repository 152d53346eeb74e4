import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {useText} from '../../languages/useText';
import {SPACING} from '../../theme/metrics';
import {createStylesHook, useColors} from '../../theme/ThemeContext';
import {RECORD_ICONS} from '../../theme/recordIcons';
import {listAttentionBadges} from './dueStatus';

const LEVELS = ['client', 'property', 'tank'];

/** The count of each level, and the cleanings in `deadlines` that need action. */
export function ClientsCard({counts, deadlines, onPress}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const badges = listAttentionBadges(deadlines, t);
  const accessibilityLabel = [
    t('registers.title.client'),
    ...LEVELS.map(type => t(`registers.count.${type}`, {count: counts[type]})),
    ...badges.map(badge => badge.label),
  ].join(', ');
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
      {({pressed}) => (
        <Card style={pressed && styles.pressed}>
          <View style={styles.heading}>
            <IconTile icon={RECORD_ICONS.client} />
            <AppText variant="heading" style={styles.title}>
              {t('registers.clientsAndTanks')}
            </AppText>
            <ChevronRight size={20} color={colors.textMuted} />
          </View>
          <View style={styles.levels}>
            {LEVELS.map((type, index) => (
              <View key={type} style={[styles.level, index > 0 && styles.next]}>
                <AppText variant="title">{counts[type]}</AppText>
                <AppText variant="secondary">
                  {t(`registers.title.${type}`)}
                </AppText>
              </View>
            ))}
          </View>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </Card>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  pressed: {backgroundColor: colors.surfacePressed},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
  levels: {flexDirection: 'row'},
  level: {flexGrow: 1},
  next: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
}));
