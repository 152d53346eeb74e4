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

export const scenes = [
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
