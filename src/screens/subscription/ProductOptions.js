import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useText} from '../../languages/useText';
import {RADII, SPACING} from '../../theme/metrics';
import {createStylesHook, useColors} from '../../theme/ThemeContext';

function ProductOption({product: {period, displayPrice}, isSelected, onPress}) {
  const {t} = useText();
  const styles = useStyles();
  const colors = useColors();
  const name = t(`subscription.period.${period}`);
  const unit = t(`subscription.priceUnit.${period}`);
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${displayPrice} ${unit}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <Mark size={22} color={isSelected ? colors.accent : colors.border} />
      </View>
      <AppText variant="title">{displayPrice}</AppText>
      <AppText variant="secondary">{unit}</AppText>
    </Pressable>
  );
}

/** Shows the store's prices, or two placeholders while `products` is null. */
export function ProductOptions({products, selectedPeriod, onSelect}) {
  const {t} = useText();
  const styles = useStyles();
  if (!products) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.options}>
        <View style={[styles.option, styles.placeholder]} />
        <View style={[styles.option, styles.placeholder]} />
      </View>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('subscription.choosePlan')}
      style={styles.options}>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product.period === selectedPeriod}
          onPress={() => onSelect(product.period)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  options: {flexDirection: 'row', gap: SPACING.md},
  option: {
    flex: 1,
    minHeight: 108,
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  pressed: {backgroundColor: colors.surfacePressed},
  placeholder: {backgroundColor: colors.surfacePressed},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
  },
  name: {flex: 1},
}));
