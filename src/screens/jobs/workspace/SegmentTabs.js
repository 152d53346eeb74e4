import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {useText} from '../../../languages/useText';
import {
  LARGE_TARGET_SIZE,
  RADII,
  SPACING,
  TARGET_SIZE,
} from '../../../theme/metrics';
import {createStylesHook, useColors} from '../../../theme/ThemeContext';
import {SEGMENTS, SEGMENT_ICONS} from './segments';

/** Returns `{status, count}` for the tab's mark, or null while the segment is simply unfinished. */
function getMark(segment, findings) {
  const ownFindings = findings.filter(
    finding => finding.segment === segment && finding.group !== 'note',
  );
  const count = ownFindings.filter(({group}) => group === 'photo').length;
  const hasProblem = ownFindings.some(
    ({group, type}) =>
      ['failed', 'invalid'].includes(group) && type !== 'unticked_items',
  );
  if (count > 0) {
    return {status: 'missing', count};
  }
  if (hasProblem) {
    return {status: 'problem'};
  }
  return ownFindings.length === 0 && segment !== 'finish'
    ? {status: 'done'}
    : null;
}

function Mark({status, count}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.mark, status === 'done' && styles.doneMark]}>
      {status === 'done' ? (
        <Check size={12} strokeWidth={3} color={colors.onAccent} />
      ) : (
        <AppText variant="badge" color="onDangerFill" maxFontSizeMultiplier={1}>
          {count ?? '!'}
        </AppText>
      )}
    </View>
  );
}

function SegmentTab({segment, mark, isSelected, onPress}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const Icon = SEGMENT_ICONS[segment];
  const color = isSelected ? 'accent' : 'textMuted';
  const label = t(`jobs.segment.${segment}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={
        mark ? t(`jobs.mark.${mark.status}`, {number: mark.count}) : undefined
      }
      onPress={onPress}
      style={({pressed}) => [
        styles.tab,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}>
      <View>
        <Icon size={22} color={colors[color]} />
        {mark && <Mark {...mark} />}
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={isNarrow && styles.narrowLabel}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function SegmentTabs({findings, isCompleted, segment, onSelect}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {SEGMENTS.map(each => (
        <SegmentTab
          key={each}
          segment={each}
          mark={isCompleted ? null : getMark(each, findings)}
          isSelected={each === segment}
          onPress={() => onSelect(each)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TARGET_SIZE,
    minHeight: LARGE_TARGET_SIZE,
    paddingTop: SPACING.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.accent},
  pressed: {opacity: 0.6},
  narrowLabel: {fontSize: 11},
  mark: {
    position: 'absolute',
    top: -6,
    left: 15,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
  doneMark: {backgroundColor: colors.accent},
}));
