import {LegalScreen} from '../../screens/subscription/LegalScreen';
import {PaywallScreen} from '../../screens/subscription/PaywallScreen';
import {SubscriptionScreen} from '../../screens/subscription/SubscriptionScreen';

export const SUBSCRIPTION_ROUTES = {
  Legal: LegalScreen,
  Paywall: PaywallScreen,
  Subscription: SubscriptionScreen,
};
