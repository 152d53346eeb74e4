import {tapButton, tapControl, tapRow} from '../../flows/controls';

async function openSubscription({page, t}) {
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await page.getByRole('button', {name: t('subscription.title')}).click();
}

function createPaywallScene(name, controls, buttonKey) {
  return {
    name: `paywall-${name}`,
    options: {data: 'fresh'},
    async openScene(preview) {
      const {page, t, setControls} = preview;
      const pressButton = key =>
        page.getByRole('button', {name: t(key), exact: true}).click();
      await openSubscription(preview);
      if (buttonKey) {
        await pressButton('subscription.seePlans');
        await page.getByRole('radio').first().waitFor();
      }
      await setControls(controls);
      await pressButton(buttonKey ?? 'subscription.seePlans');
    },
  };
}

/** Adds a record of `type` from its list, in a sample firm that has reached the limits. */
function createLimitScene(name, billingStatus, type, openList) {
  return {
    name: `paywall-${name}`,
    options: {data: 'sample', billingStatus},
    async openScene(session) {
      const {t} = session;
      await tapControl(session, 'tab', t('tabs.Registers'));
      await tapRow(session, t('registers.title.client'));
      await openList?.(session);
      await tapButton(session, `registers.add.${type}`);
    },
  };
}

const openClient = session =>
  tapRow(
    session,
    session.language === 'ja' ? 'さくらエステート' : 'Sakura Estate',
  );

export const scenes = [
  createLimitScene('client-limit', 'free', 'client'),
  createLimitScene('lapsed-limit', 'lapsed', 'property', openClient),
  ...['free', 'pro', 'lapsed'].map(billingStatus => ({
    name: `subscription-${billingStatus}`,
    options: {
      data: billingStatus === 'free' ? 'fresh' : 'sample',
      billingStatus,
    },
    openScene: openSubscription,
  })),
  createPaywallScene('prices', {}),
  createPaywallScene('loading', {billingFailure: 'hang'}),
  createPaywallScene('unreachable', {billingFailure: 'error'}),
  createPaywallScene(
    'purchasing',
    {billingFailure: 'hang'},
    'subscription.buy',
  ),
  createPaywallScene(
    'pending',
    {purchaseOutcome: 'pending'},
    'subscription.buy',
  ),
  createPaywallScene('failed', {billingFailure: 'refusal'}, 'subscription.buy'),
  createPaywallScene('nothing-to-restore', {}, 'subscription.restore'),
  createPaywallScene('success', {}, 'subscription.buy'),
  {
    name: 'subscription-terms',
    options: {data: 'fresh'},
    async openScene(preview) {
      await openSubscription(preview);
      await preview.page
        .getByRole('button', {name: preview.t('legal.terms.title')})
        .click();
    },
  },
];
