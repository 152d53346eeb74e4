import {useNavigation} from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import {useSelector} from 'react-redux';
import {ListRow} from '../../components/ListRow';
import {getPlan} from '../../domain/entitlement';
import {useText} from '../../languages/useText';
import {selectEntitlement} from '../../store/entitlementSlice';

export function SubscriptionSettingsRow() {
  const {t} = useText();
  const navigation = useNavigation();
  const plan = getPlan(useSelector(selectEntitlement));
  return (
    <ListRow
      icon={Gem}
      title={t('subscription.title')}
      subtitle={t(`subscription.plan.${plan}`)}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
