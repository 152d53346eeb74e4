import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useText} from '../../../languages/useText';
import {SPACING, TARGET_SIZE} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';
import {RoundButton} from '../RoundButton';

export function CameraHeader({camera, overline, title, onTitlePress}) {
  const {t} = useText();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <Pressable
        role={onTitlePress ? 'button' : 'heading'}
        aria-label={`${overline}, ${title}`}
        aria-live="polite"
        onPress={onTitlePress}
        style={({pressed}) => [
          styles.texts,
          onTitlePress && pressed && styles.pressed,
        ]}>
        <AppText variant="secondary" numberOfLines={1}>
          {overline}
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {onTitlePress && <ChevronDown size={16} color={PHOTO_COLORS.text} />}
        </View>
      </Pressable>
      <View style={styles.side}>
        {camera.hasTorch && (
          <RoundButton
            icon={Flashlight}
            label={t('photos.camera.torch')}
            isOn={camera.isTorchOn}
            onPress={camera.toggleTorch}
            style={styles.side}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.sm,
  },
  texts: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  pressed: {opacity: 0.7},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  title: {flexShrink: 1, textAlign: 'center', color: PHOTO_COLORS.text},
  side: {width: TARGET_SIZE, height: TARGET_SIZE},
});
