import {Text} from 'react-native';
import {TYPOGRAPHY} from '../theme/metrics';
import {useColors} from '../theme/ThemeContext';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `TYPOGRAPHY`, and `color` a palette token. */
export function AppText({variant = 'body', color, style, ...textProps}) {
  const colors = useColors();
  const token = color ?? (variant === 'secondary' ? 'textMuted' : 'text');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], {color: colors[token]}, style]}
      {...textProps}
    />
  );
}
