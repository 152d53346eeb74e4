import {Pressable, StyleSheet} from 'react-native';
import {RADII, TARGET_SIZE} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  style,
}) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        style,
        pressed && {backgroundColor: colors.surfacePressed},
      ]}>
      <Icon size={24} color={colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
