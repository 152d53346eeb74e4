import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, View} from 'react-native';
import {useThumbnailUri} from '../../hooks/usePhotoUri';
import {useText} from '../../languages/useText';
import {RADII} from '../../theme/metrics';
import {createStylesHook, useColors} from '../../theme/ThemeContext';

/** A stored photo, or a placeholder when `filePath` is null or its file is missing. */
export function Thumbnail({filePath, resizeMode = 'cover', style}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const uri = useThumbnailUri(filePath);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image source={{uri}} resizeMode={resizeMode} style={styles.image} />
      )}
      {uri === null && (
        <ImageOff
          aria-label={t('common.photoMissing')}
          size={20}
          color={colors.textMuted}
        />
      )}
      {!filePath && <ImageIcon size={20} color={colors.textMuted} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfacePressed,
  },
  image: {width: '100%', height: '100%'},
}));
