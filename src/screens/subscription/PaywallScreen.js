import {useIsFocused} from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconTile} from '../../components/IconTile';
import {Notice} from '../../components/Notice';
import {Screen, ScrollBody} from '../../components/Screen';
import {showSuccessToast} from '../../components/Toasts';
import {FREE_LIMITS, getLimits} from '../../domain/limits';
import {useTask} from '../../hooks/useTask';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';
import {SPACING} from '../../theme/metrics';
import {PlanComparison} from './PlanComparison';
import {PlanNotes} from './PlanNotes';
import {ProductOptions} from './ProductOptions';
import {StoreNotice} from './StoreNotice';

function useProducts() {
  const {result: products, error, runTask} = useTask();
  const loadProducts = useCallback(
    () => runTask(services => services.subscription.getProducts()),
    [runTask],
  );
  useEffect(() => {
    loadProducts();
  }, [loadProducts]);
  return {products, error, loadProducts};
}

export function PaywallScreen({navigation, route}) {
  const {limitType, next} = route.params ?? {};
  const {t, formatError} = useText();
  const entitlement = useSelector(selectEntitlement);
  const isFocused = useIsFocused();
  const {products, error, loadProducts} = useProducts();
  const task = useTask();
  const [period, setPeriod] = useState('annual');
  const product =
    products?.find(each => each.period === period) ?? products?.[0];
  const isBusy = task.status === 'running';

  // A purchase, a restore and a pending purchase that is approved all end here.
  const continueAsSubscriber = useEffectEvent(() => {
    showSuccessToast(t('subscription.welcome'));
    if (next) {
      navigation.replace(next.name, next.params);
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (entitlement.isPro && isFocused) {
      continueAsSubscriber();
    }
  }, [entitlement.isPro, isFocused]);

  const footer = (
    <>
      <StoreNotice task={task} />
      {error ? (
        <Button label={t('common.retry')} onPress={loadProducts} />
      ) : (
        <Button
          label={t(
            isBusy ? 'subscription.waitingForStore' : 'subscription.buy',
          )}
          isBusy={isBusy}
          isDisabled={!product}
          onPress={() =>
            task.runTask(services =>
              services.subscription.purchaseProduct(product.id),
            )
          }
        />
      )}
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('subscription.restore')}
          isDisabled={isBusy}
          style={styles.link}
          onPress={() =>
            task.runTask(services => services.subscription.restorePurchases())
          }
        />
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={navigation.goBack}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={<Header title={t('subscription.plan.pro')} />}
      footer={footer}>
      <ScrollBody>
        <View style={styles.pitch}>
          <IconTile icon={Gem} />
          <AppText role="heading" variant="heading" style={styles.headline}>
            {limitType
              ? t(`subscription.limitReached.${limitType}`, {
                  limit: FREE_LIMITS[limitType],
                })
              : t('subscription.headline')}
          </AppText>
        </View>
        {error ? (
          <Notice tone="warning" icon={WifiOff} message={formatError(error)} />
        ) : (
          <>
            <ProductOptions
              products={products}
              selectedPeriod={product?.period}
              onSelect={setPeriod}
            />
            <AppText variant="secondary">
              {t('subscription.renewalTerms')}
            </AppText>
          </>
        )}
        <PlanComparison
          limits={getLimits(entitlement)}
          reachedType={limitType}
        />
        <PlanNotes />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  headline: {flex: 1},
  links: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -SPACING.sm,
  },
  link: {flexShrink: 1},
});
