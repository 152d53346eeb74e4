const pressButton = (page, name) =>
  page.getByRole('button', {name}).last().click();

const startsWith = text => new RegExp(`^${text}`);

/** Opens the Registers tab and presses one button for each of `getNames(t, getText)`. */
function createScene(name, data, getNames = () => []) {
  return {
    name: `registers-${name}`,
    options: {data},
    async openScene({page, t, language, waitUntilIdle}) {
      const getText = (english, japanese) =>
        language === 'ja' ? japanese : english;
      await page.getByRole('tab', {name: t('tabs.Registers')}).click();
      for (const buttonName of getNames(t, getText)) {
        await waitUntilIdle();
        await pressButton(page, startsWith(buttonName));
      }
    },
  };
}

const toRegister = type => t => [t(`registers.title.${type}`)];
const extendPath = (getNames, getName) => (t, getText) => [
  ...getNames(t, getText),
  getName(t, getText),
];
const toRecord = (getNames, english, japanese) =>
  extendPath(getNames, (t, getText) => getText(english, japanese));
const toAction = (getNames, key) => extendPath(getNames, t => t(key));

const toClients = toRegister('client');
const toClient = toRecord(toClients, 'Sakura Estate', 'さくらエステート');
const toProperty = toRecord(toClient, 'Sakura Court', 'さくらコート');
const toTank = toAction(toProperty, 'terms.tankKind.receiving');
const toWorkers = toRegister('worker');
const toEquipment = toRegister('equipment');
const toChemicals = toRegister('chemical');
const toRegistration = toRecord(toRegister('registration'), '00-000', '00-000');
const toSupervisor = toRecord(toWorkers, 'Suzuki', '鈴木');

function createFaultScene(name, storageFault) {
  return {
    name: `registers-${name}`,
    options: {data: 'sample'},
    async openScene({page, t, setControls, waitUntilIdle}) {
      await page.getByRole('tab', {name: t('tabs.Registers')}).click();
      await waitUntilIdle();
      await setControls({storageFault});
      await pressButton(page, startsWith(t('registers.title.worker')));
    },
  };
}

export const scenes = [
  createScene('tab', 'sample'),
  createScene('tab-fresh', 'fresh'),
  createScene('clients', 'sample', toClients),
  createScene('clients-empty', 'fresh', toClients),
  createScene('client', 'sample', toClient),
  createScene('property', 'sample', toProperty),
  createScene('tank', 'sample', toTank),
  createScene('tank-archived', 'sample', toAction(toTank, 'registers.archive')),
  createScene('tank-delete', 'sample', toAction(toTank, 'common.delete')),
  createScene('tank-form', 'sample', toAction(toTank, 'common.edit')),
  createScene('property-form', 'sample', toAction(toProperty, 'common.edit')),
  createScene(
    'property-picker',
    'sample',
    toAction(toAction(toTank, 'common.edit'), 'registers.fields.propertyId'),
  ),
  createScene('workers', 'sample', toWorkers),
  createScene('supervisor', 'sample', toSupervisor),
  createScene('worker-short', 'sample', toRecord(toWorkers, 'Sato', '佐藤')),
  createScene('equipment-list', 'sample', toEquipment),
  createScene(
    'equipment',
    'sample',
    toRecord(toEquipment, 'Ventilation fan', '換気ファン'),
  ),
  createScene(
    'equipment-form-errors',
    'fresh',
    toAction(toAction(toEquipment, 'registers.add.equipment'), 'common.save'),
  ),
  createScene('chemicals', 'sample', toChemicals),
  createScene('chemical', 'sample', toRecord(toChemicals, 'DPD', 'DPD')),
  createScene('registration', 'sample', toRegistration),
  createScene(
    'renewal',
    'sample',
    toAction(toRegistration, 'registers.tasks.renewal'),
  ),
  createScene('firm', 'sample', t => [t('registers.firm.title')]),
  createScene('long-client', 'longNames', toClient),
  createScene('long-tank', 'longNames', toTank),
  createScene('long-workers', 'longNames', toWorkers),
  {
    name: 'registers-first-tank-form',
    options: {data: 'fresh'},
    openScene: ({page, t}) => pressButton(page, t('setup.step.tank')),
  },
  createFaultScene('loading', 'stalled'),
  createFaultScene('error', 'failing'),
];
