const pressButton = (page, name) => page.getByRole('button', {name}).click();

async function openSettingsRow({page, t}, key) {
  await page.getByRole('tab', {name: t('tabs.Settings')}).click();
  await pressButton(page, new RegExp(`^${t(key)},`));
}

async function scrollDown({page, waitUntilIdle}, distance) {
  await waitUntilIdle();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function addDueTank({services}) {
  await services.registers.createRecord('site', {
    clientName: 'Aoba Management',
    propertyName: 'Aoba Heights',
    kind: 'receiving',
    lastCleanedOn: '2026-02-01',
  });
}

/** Relaunches slowly, and applies `storageFault` once Home is loading. */
function createHomeFaultScene(name, storageFault) {
  return {
    name,
    options: {data: 'fresh'},
    async openScene({page, setControls, restartApp}) {
      await setControls({storageFault: 'slow'});
      await restartApp();
      await page.getByRole('tab').first().waitFor({timeout: 60000});
      await setControls({storageFault});
    },
  };
}

/** Taps a notification that opens the record `{type, id}`. */
async function pressRecordNotification({getAdapters}, record) {
  const {clock, notifications} = getAdapters();
  await notifications.scheduleNotification({
    id: 'scene',
    title: 'Reminder',
    body: 'Reminder',
    timestamp: clock.getNow().getTime() + 60000,
    channel: {id: 'deadlines', name: 'Deadlines'},
    data: {route: 'RecordDetail', params: JSON.stringify(record)},
  });
  notifications.pressNotification('scene');
}

const NOW = '2027-01-10T08:00:00';
const SAMPLE = {data: 'sample', now: NOW};

export const scenes = [
  {name: 'home', options: SAMPLE},
  {name: 'home-long-names', options: {data: 'longNames', now: NOW}},
  {name: 'home-welcome', options: {data: 'fresh', now: NOW}},
  {
    name: 'home-setup-denied',
    options: {
      data: 'fresh',
      now: NOW,
      arePermissionsDenied: true,
      prepareData: addDueTank,
    },
  },
  {
    name: 'home-later',
    options: SAMPLE,
    openScene: session => scrollDown(session, 5000),
  },
  {
    name: 'home-filter',
    options: SAMPLE,
    openScene: ({page, t}) => pressButton(page, t('home.filter')),
  },
  {
    name: 'home-no-matches',
    options: SAMPLE,
    async openScene({page, t}) {
      await pressButton(page, t('home.filter'));
      await page
        .getByRole('radio', {name: t('deadlines.type.equipment')})
        .click();
      await page
        .getByRole('checkbox', {name: t('deadlines.urgency.overdue')})
        .click();
    },
  },
  createHomeFaultScene('home-loading', 'stalled'),
  createHomeFaultScene('home-error', 'failing'),
  {
    name: 'notification-deleted-record',
    options: {data: 'fresh'},
    openScene: session =>
      pressRecordNotification(session, {type: 'tank', id: 'deleted'}),
  },
  {
    name: 'crash',
    options: {data: 'fresh'},
    openScene: session =>
      pressRecordNotification(session, {type: 'unknown', id: 'unknown'}),
  },
  {
    name: 'settings',
    options: SAMPLE,
    openScene: ({page, t}) =>
      page.getByRole('tab', {name: t('tabs.Settings')}).click(),
  },
  {
    name: 'settings-language',
    options: SAMPLE,
    openScene: session =>
      openSettingsRow(session, 'settings.preference.language'),
  },
  {
    name: 'settings-reminders',
    options: {data: 'fresh'},
    openScene: session => openSettingsRow(session, 'reminderSettings.title'),
  },
  {
    name: 'settings-reminders-denied',
    options: {...SAMPLE, arePermissionsDenied: true},
    openScene: session => openSettingsRow(session, 'reminderSettings.title'),
  },
  {
    name: 'settings-reminders-scheduled',
    options: SAMPLE,
    async openScene(session) {
      await openSettingsRow(session, 'reminderSettings.title');
      await scrollDown(session, 480);
    },
  },
  {
    name: 'settings-reminder-stages',
    options: {data: 'fresh'},
    async openScene(session) {
      await openSettingsRow(session, 'reminderSettings.title');
      await pressButton(session.page, session.t('deadlines.type.cleaning'));
    },
  },
  {
    name: 'settings-about',
    options: {data: 'fresh'},
    openScene: session => openSettingsRow(session, 'about.title'),
  },
  {
    name: 'settings-license',
    options: {data: 'fresh'},
    async openScene(session) {
      await openSettingsRow(session, 'about.title');
      await pressButton(session.page, session.t('about.licenses'));
      await pressButton(session.page, 'Plus Jakarta Sans');
    },
  },
];
