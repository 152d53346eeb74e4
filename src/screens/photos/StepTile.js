import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../languages/useText';
import {RADII, SPACING} from '../../theme/metrics';
import {PHOTO_COLORS} from '../../theme/palettes';
import {createStylesHook, useColors} from '../../theme/ThemeContext';
import {Thumbnail} from '../shared/Thumbnail';
import {getStepValues} from './stepText';

function TilePicture({state, photos}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  if (state === 'photographed') {
    return (
      <View style={styles.picture}>
        <Thumbnail filePath={photos.at(-1).filePath} style={styles.thumbnail} />
        <View style={styles.count}>
          <ImageIcon size={14} color={PHOTO_COLORS.text} />
          <AppText variant="badge" style={styles.countLabel}>
            {photos.length}
          </AppText>
        </View>
      </View>
    );
  }
  if (state === 'missing') {
    return (
      <View style={[styles.picture, styles.missingPicture]}>
        <Camera size={22} color={colors.danger} />
        <View style={styles.missingBadge}>
          <AppText
            variant="badge"
            color="onDangerFill"
            maxFontSizeMultiplier={1.2}>
            {t('photos.missing')}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.picture}>
      {state === 'saving' && <ActivityIndicator color={colors.accent} />}
      <AppText variant="badge" color="textMuted">
        {t(`photos.${state}`)}
      </AppText>
    </View>
  );
}

/** `state` is `'photographed'`, `'missing'`, `'saving'` or, in a completed job, `'noPhoto'`. */
export function StepTile({step, state, photos, onPress}) {
  const {t} = useText();
  const styles = useStyles();
  const stepValues = getStepValues(t, step);
  const status =
    state === 'photographed'
      ? t('common.photoCount', {count: photos.length})
      : t(`photos.${state}`);
  return (
    <Pressable
      role="button"
      aria-label={`${t('photos.numberedStep', stepValues)}, ${status}`}
      disabled={state === 'saving' || state === 'noPhoto'}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        state === 'missing' && styles.missingTile,
        pressed && styles.pressed,
      ]}>
      <TilePicture state={state} photos={photos} />
      <AppText variant="tab" maxFontSizeMultiplier={1.2} style={styles.name}>
        <AppText variant="tab" maxFontSizeMultiplier={1.2} color="textMuted">
          {t('photos.tileNumber', stepValues)}
        </AppText>
        {stepValues.step}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  missingTile: {borderColor: colors.danger},
  pressed: {opacity: 0.7},
  picture: {
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.surfacePressed,
  },
  missingPicture: {backgroundColor: colors.dangerSurface},
  missingBadge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerFill,
  },
  thumbnail: {width: '100%', height: '100%', borderRadius: 0},
  count: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.label,
  },
  countLabel: {color: PHOTO_COLORS.text},
  name: {
    minHeight: 43,
    paddingLeft: SPACING.sm,
    paddingRight: 2,
    paddingTop: 6,
    paddingBottom: 5,
  },
}));
