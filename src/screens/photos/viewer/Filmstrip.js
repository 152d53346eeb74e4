import {useEffect, useRef} from 'react';
import {Pressable, ScrollView, View, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {getStepNumber} from '../../../domain/steps';
import {useText} from '../../../languages/useText';
import {RADII, SPACING} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';
import {createStylesHook} from '../../../theme/ThemeContext';
import {Thumbnail} from '../../shared/Thumbnail';

const ITEM_SIZE = 64;
const ITEM_PITCH = ITEM_SIZE + SPACING.sm;

/** Every photo of a job with its step number. The selected one is kept in the middle. */
export function Filmstrip({photos, selectedPhoto, onSelect}) {
  const {t} = useText();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const scrollRef = useRef(null);
  const selectedOffset =
    SPACING.lg + photos.indexOf(selectedPhoto) * ITEM_PITCH;
  const x = Math.max(selectedOffset - (width - ITEM_SIZE) / 2, 0);

  useEffect(() => {
    scrollRef.current.scrollTo({x});
  }, [x]);

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current.scrollTo({x, animated: false})
        }
        contentContainerStyle={styles.strip}>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="radio"
            aria-label={`${t(`terms.step.${photo.step}`)}, ${t(
              'photos.viewer.position',
              {
                number: index + 1,
                photoCount: photos.length,
              },
            )}`}
            aria-checked={photo === selectedPhoto}
            onPress={() => onSelect(photo)}
            style={({pressed}) => [
              styles.item,
              photo === selectedPhoto && styles.selected,
              pressed && styles.pressed,
            ]}>
            <Thumbnail filePath={photo.filePath} style={styles.thumbnail} />
            <AppText
              variant="badge"
              maxFontSizeMultiplier={1.2}
              style={styles.number}>
              {getStepNumber(photo.step)}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  selected: {borderColor: colors.accent},
  pressed: {opacity: 0.7},
  thumbnail: {width: '100%', height: '100%'},
  number: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: RADII.control,
    color: PHOTO_COLORS.text,
    backgroundColor: PHOTO_COLORS.label,
  },
}));
