import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {useText} from '../../../languages/useText';
import {RADII} from '../../../theme/metrics';
import {PHOTO_COLORS} from '../../../theme/palettes';

export function ShutterButton({isDisabled, isBusy, onPress}) {
  const {t} = useText();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.takePhoto')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.ring,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator color={PHOTO_COLORS.background} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 90,
    height: 90,
    padding: 3,
    borderWidth: 6,
    borderColor: PHOTO_COLORS.text,
    borderRadius: RADII.pill,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.text,
  },
  pressed: {transform: [{scale: 0.92}]},
  disabled: {opacity: 0.25},
});
