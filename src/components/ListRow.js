import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';
import {LARGE_TARGET_SIZE, SPACING} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {IconTile} from './IconTile';

/**
 * A row starts with `icon` in `tone` or with `leading`. It ends with `badge`
 * (the props of `Badge`), `trailing`, or a chevron when it can be pressed.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  titleColor,
  onPress,
  ...pressableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {badge && <Badge {...badge} style={[styles.badge, badge.style]} />}
      {trailing}
      {onPress && !badge && !trailing && (
        <ChevronRight size={20} color={colors.textMuted} />
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}>
      {content}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: LARGE_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  pressed: {backgroundColor: colors.surfacePressed},
  texts: {flex: 1},
  badge: {maxWidth: '42%'},
}));
