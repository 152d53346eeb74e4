import Check from 'lucide-react-native/icons/check';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {useText} from '../../../languages/useText';
import {RADII, SPACING, TARGET_SIZE} from '../../../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../../../theme/palettes';

function BarAction({label, onPress}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.action, pressed && styles.pressed]}>
      <AppText variant="smallLabel" color="accent" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** Confirms the last shot. `onRepeat` is absent while the camera is still on its step. */
export function LastShotBar({shot, onRepeat, onUndo}) {
  const {t} = useText();
  const step = t(`terms.step.${shot.step}`);
  return (
    <View style={styles.bar}>
      {shot.isSaved ? (
        <Check size={20} color={PALETTES.dark.accent} />
      ) : (
        <ActivityIndicator color={PALETTES.dark.accent} />
      )}
      <AppText
        variant="secondary"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={styles.message}>
        {t(
          shot.isSaved ? 'photos.camera.savedStep' : 'photos.camera.savingStep',
          {step},
        )}
      </AppText>
      {onRepeat && (
        <BarAction label={t('photos.camera.oneMore')} onPress={onRepeat} />
      )}
      <BarAction label={t('photos.camera.undo')} onPress={onUndo} />
    </View>
  );
}

// The bar keeps its width, so that its actions never move under a finger.
const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: PALETTES.dark.surface,
  },
  message: {
    flex: 1,
    marginLeft: 6,
    paddingVertical: SPACING.xs,
    color: PHOTO_COLORS.text,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  pressed: {opacity: 0.6},
});
