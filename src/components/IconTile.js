import {StyleSheet, View} from 'react-native';
import {RADII} from '../theme/metrics';
import {useTone} from '../theme/ThemeContext';

export function IconTile({icon: Icon, tone = 'accent'}) {
  const {color, backgroundColor} = useTone(tone);
  return (
    <View style={[styles.tile, {backgroundColor}]}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
