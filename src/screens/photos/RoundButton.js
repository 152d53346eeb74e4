import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {LARGE_TARGET_SIZE, RADII} from '../../theme/metrics';
import {PALETTES, PHOTO_COLORS} from '../../theme/palettes';

/** A button over a photo. With `isOn` set to a boolean, it is a switch. */
export function RoundButton({
  icon: Icon,
  label,
  isOn,
  isBusy = false,
  onPress,
  style,
}) {
  const color = isOn ? PALETTES.dark.onAccent : PHOTO_COLORS.text;
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        isOn && styles.on,
        pressed && styles.pressed,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon size={24} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: LARGE_TARGET_SIZE,
    height: LARGE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PHOTO_COLORS.label,
  },
  on: {backgroundColor: PALETTES.dark.warning},
  pressed: {opacity: 0.7},
});
