import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowGroup} from '../../components/Card';
import {FactGrid} from '../../components/FactGrid';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen, ScrollBody} from '../../components/Screen';
import {toDate} from '../../domain/dates';
import {getPlan} from '../../domain/entitlement';
import {FREE_LIMITS} from '../../domain/limits';
import {useTask} from '../../hooks/useTask';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';
import {useColors} from '../../theme/ThemeContext';
import {LimitUsage} from './LimitUsage';
import {PlanNotes} from './PlanNotes';
import {StoreNotice} from './StoreNotice';

function PlanCard({entitlement}) {
  const {t, formatDate} = useText();
  const plan = getPlan(entitlement);
  const facts = ['expiresAt', 'checkedAt']
    .filter(name => entitlement[name])
    .map(name => ({
      label: t(`subscription.fact.${name}`),
      value: formatDate(toDate(new Date(entitlement[name]))),
    }));
  return (
    <Card borderColor={plan === 'pro' ? 'accent' : 'divider'}>
      <AppText variant="title">{t(`subscription.plan.${plan}`)}</AppText>
      <AppText color="textMuted">
        {t(`subscription.planSummary.${plan}`, {limit: FREE_LIMITS.property})}
      </AppText>
      {Object.keys(FREE_LIMITS).map(type => (
        <LimitUsage key={type} type={type} />
      ))}
      {plan !== 'free' && <FactGrid facts={facts} />}
    </Card>
  );
}

export function SubscriptionScreen({navigation}) {
  const {t} = useText();
  const colors = useColors();
  const entitlement = useSelector(selectEntitlement);
  const task = useTask();
  const isBusy = task.status === 'running';
  return (
    <Screen
      header={<Header title={t('subscription.title')} />}
      footer={
        !entitlement.isPro && (
          <Button
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }>
      <ScrollBody>
        <PlanCard entitlement={entitlement} />
        <RowGroup>
          <ListRow
            icon={RotateCcw}
            title={t('subscription.restore')}
            disabled={isBusy}
            trailing={isBusy && <ActivityIndicator color={colors.accent} />}
            onPress={() =>
              task.runTask(services => services.subscription.restorePurchases())
            }
          />
          <ListRow
            icon={ExternalLink}
            title={t('subscription.manage')}
            subtitle={t('subscription.manageHint')}
            disabled={isBusy}
            onPress={() =>
              task.runTask(services => services.subscription.openManagement())
            }
          />
        </RowGroup>
        <StoreNotice task={task} />
        <PlanNotes />
      </ScrollBody>
    </Screen>
  );
}
