import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import {Pressable, View} from 'react-native';
import {AppText} from '../components/AppText';
import {useText} from '../languages/useText';
import {LARGE_TARGET_SIZE, SPACING} from '../theme/metrics';
import {createStylesHook, useColors} from '../theme/ThemeContext';
import {CameraButton} from './CameraButton';

const TAB_ICONS = {
  Home: House,
  Jobs: ClipboardList,
  Registers: Library,
  Settings,
};

function Tab({name, isSelected, onPress}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const Icon = TAB_ICONS[name];
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({pressed}) => [styles.tab, pressed && styles.pressed]}>
      <Icon size={24} color={colors[color]} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {t(`tabs.${name}`)}
      </AppText>
    </Pressable>
  );
}

export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const tabs = state.routes.map(({key, name}, index) => (
    <Tab
      key={key}
      name={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name)}
    />
  ));
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.slice(0, 2)}
      <CameraButton />
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: LARGE_TARGET_SIZE,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  pressed: {opacity: 0.6},
}));
