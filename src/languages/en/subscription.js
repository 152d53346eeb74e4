export default {
  subscription: {
    title: 'Subscription',
    plan: {
      free: 'Free plan',
      pro: 'Tankarte Pro',
      lapsed: 'Subscription ended',
    },
    planSummary: {
      free: 'For a firm with up to {{limit}} properties.',
      pro: 'Properties, clients, tanks, workers and equipment are unlimited.',
      lapsed:
        'Nothing has been deleted. Everything works except adding a property beyond {{limit}}.',
    },
    fact: {expiresAt: 'Paid until', checkedAt: 'Last checked'},
    usage: {
      property: '{{used}} of {{limit}} properties',
      client: '{{used}} of {{limit}} clients',
      tank: '{{used}} of {{limit}} tanks',
      worker: '{{used}} of {{limit}} workers',
      equipment: '{{used}} of {{limit}} pieces of equipment',
    },
    limitReached: {
      property: 'You have reached the free limit of {{limit}} properties',
      client: 'You have reached the free limit of {{limit}} clients',
      tank: 'You have reached the free limit of {{limit}} tanks',
      worker: 'You have reached the free limit of {{limit}} workers',
      equipment:
        'You have reached the free limit of {{limit}} pieces of equipment',
    },
    recordType: {
      property: 'Properties',
      client: 'Clients',
      tank: 'Tanks',
      worker: 'Workers',
      equipment: 'Equipment',
    },
    headline: 'Keep every building that you look after in one place',
    freeColumn: 'Free',
    proColumn: 'Pro',
    unlimited: 'Unlimited',
    alwaysFreeTitle: 'Always free',
    alwaysFree:
      'Jobs, photos, chemicals, water quality, PDF reports, reminders and backups. Nothing is deleted when a subscription ends.',
    choosePlan: 'Choose a plan',
    period: {monthly: 'Monthly', annual: 'Annual'},
    priceUnit: {monthly: 'a month', annual: 'a year'},
    renewalTerms:
      'Charged to your store account. Renews automatically at this price unless you cancel in the store at least 24 hours before the period ends.',
    buy: 'Buy',
    waitingForStore: 'Waiting for the store',
    restore: 'Restore purchases',
    seePlans: 'See plans',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in the store',
    welcome: 'Tankarte Pro is active. Thank you!',
    outcome: {
      pending:
        'The purchase is waiting for payment or approval. Pro starts once the store confirms it.',
      nothing_to_restore:
        'This store account has no active subscription to restore.',
      restored: 'Your subscription has been restored.',
    },
  },
  legal: {
    terms: {
      title: 'Terms of use',
      sections: {
        purpose: {
          heading: 'What the app is for',
          text: 'Tankarte records tank cleanings and makes a contractor’s report for the building owner. It does not replace official judgement under the building hygiene law, your own safety duties or a municipal filing. You are responsible for what you record and hand over.',
        },
        payment: {
          heading: 'Payment and renewal',
          text: 'Tankarte Pro is a monthly or annual subscription, charged to your App Store or Google Play account when you confirm the purchase. It renews automatically for the same period unless you cancel at least 24 hours before the period ends.',
        },
        cancellation: {
          heading: 'Cancelling and refunds',
          text: 'Cancel at any time in the store’s subscription settings; deleting the app does not cancel. Pro lasts until the end of the paid period. Refunds follow the store’s rules.',
        },
        records: {
          heading: 'Your records',
          text: 'Your records belong to you, and stay readable and exportable after a subscription ends. They are stored only on this phone, so make backups regularly. Reminders depend on the phone’s settings and can arrive late.',
        },
      },
    },
    privacy: {
      title: 'Privacy policy',
      sections: {
        storage: {
          heading: 'Everything stays on this phone',
          text: 'Records, photos and reports are stored on this phone and are left out of its cloud backup. They leave it only when you share or export them. The app has no account, advertising or analytics.',
        },
        purchases: {
          heading: 'Purchases',
          text: 'The app contacts the App Store or Google Play only to show prices, make a purchase and check the subscription. It sends purchase data only, and never sees your payment details.',
        },
        permissions: {
          heading: 'Camera, photos and notifications',
          text: 'The camera and the photos that you pick are used only for your records, and location data is removed from each photo. Reminders are scheduled on the phone itself.',
        },
        deletion: {
          heading: 'Deleting your data',
          text: 'Delete a record in the app, or delete the app to remove everything. Files that you have exported stay where you saved them.',
        },
      },
    },
  },
  errors: {
    store_unavailable:
      'The store cannot be reached. Check your connection and try again. Recording and reports work without it.',
    purchase_failed:
      'The store did not accept the request. Check your store account and payment method, then try again.',
  },
};
