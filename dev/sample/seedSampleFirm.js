import {
  parseDate,
  shiftDays,
  shiftMonths,
  toDate,
  toTimestamp,
} from '../../src/domain/dates';
import {STEPS} from '../../src/domain/enums';
import {recordSampleJob} from './recordSampleJob';
import {createSampleTexts} from './sampleNames';
import {seedSampleRegisters} from './seedSampleRegisters';

// [English, Japanese, client index, days until due (null: never cleaned), tank kinds]
const OTHER_PROPERTIES = [
  ['Minato Clinic', 'みなと医院', 2, -6, ['elevated']],
  ['Hikari Building', 'ひかりビル', 0, 74, ['receiving', 'elevated']],
  ['Kita Nursery School', 'きた保育園', 1, 131, ['receiving']],
  ['Midori Terrace', 'みどりテラス', 1, 208, ['receiving', 'elevated']],
  ['Station Annex', '駅前別館', 0, null, ['receiving']],
];

/** Seeds a subscribed firm whose dates are relative to the clock's today. */
export async function seedSampleFirm(
  services,
  adapters,
  {language = 'en', hasLongNames = false} = {},
) {
  const {createRecord} = services.registers;
  const {getText, getName} = createSampleTexts({language, hasLongNames});
  const today = toDate(adapters.clock.getNow());
  const getCleaningDate = daysUntilDue =>
    shiftMonths(shiftDays(today, daysUntilDue + 1), -12);

  services.limits.setEntitlement({isPro: true});
  const crew = await seedSampleRegisters(services, {today, getText, getName});
  const clientIds = [];
  for (const name of [
    getName('Aoba Property Management', '青葉不動産管理株式会社'),
    getName('Sakura Estate', 'さくらエステート'),
    getName('Minato Medical', '医療法人みなと会'),
  ]) {
    clientIds.push(
      await createRecord('client', {name, contact: '00-0000-0000'}),
    );
  }

  const location = getText('4-5 Sample, Sample City', 'サンプル市見本町4-5');
  const createProperty = (name, clientIndex, fields) =>
    createRecord('property', {
      clientId: clientIds[clientIndex],
      name,
      location,
      ...fields,
    });
  const createTank = (propertyId, kind, fields) =>
    createRecord('tank', {
      propertyId,
      kind,
      material: getText('FRP', 'FRP製'),
      ...(kind === 'receiving'
        ? {capacityM3: 24, dimensions: '4×3×2 m'}
        : {capacityM3: 6, dimensions: '2×2×1.5 m'}),
      ...fields,
    });
  const notes = {
    insideNotes: getText(
      'Light rust sediment removed. No cracks in the panels.',
      '底部の軽微な錆・沈殿物を除去。パネルに亀裂なし。',
    ),
    outsideNotes: getText(
      'Manhole locked. Vent screen torn.',
      'マンホール施錠良好。通気管の防虫網に破れあり。',
    ),
  };
  const defects = [
    {
      description: getText('Vent screen torn', '通気管の防虫網の破れ'),
      severity: 'repair',
    },
  ];
  const recordJob = options =>
    recordSampleJob(services, adapters, {...crew, ...options});

  for (const [
    english,
    japanese,
    clientIndex,
    daysUntilDue,
    kinds,
  ] of OTHER_PROPERTIES) {
    const propertyId = await createProperty(
      getName(english, japanese),
      clientIndex,
    );
    for (const kind of kinds) {
      await createTank(propertyId, kind, {
        lastCleanedOn: daysUntilDue && getCleaningDate(daysUntilDue),
      });
    }
  }

  const sakuraId = await createProperty(
    getName('Sakura Court', 'さくらコート'),
    1,
    {
      accessNotes: getText(
        'Key at the caretaker’s office. Pump panel on B1.',
        '鍵は管理人室。ポンプ制御盤は地下1階。',
      ),
    },
  );
  const sakuraTankId = await createTank(sakuraId, 'receiving');
  await recordJob({tankId: sakuraTankId, workDate: getCleaningDate(23 - 362)});
  await recordJob({
    tankId: sakuraTankId,
    workDate: getCleaningDate(23),
    notes,
    defects,
  });

  const aobaId = await createProperty(
    getName('Aoba Heights', '青葉ハイツ'),
    0,
    {
      accessNotes: getText(
        'Gate key in the key box. Close the blue inlet valve first.',
        '門扉の鍵はキーボックス内。先に青い給水バルブを閉める。',
      ),
    },
  );
  const aobaTankId = await createTank(aobaId, 'receiving', {
    name: getText('No. 1', '1号'),
  });
  await recordJob({
    tankId: aobaTankId,
    workDate: getCleaningDate(41),
    notes,
    defects,
  });
  await recordJob({
    tankId: aobaTankId,
    workDate: today,
    steps: STEPS.filter(
      step => step !== 'rewash' && step !== 'accessory_inspection',
    ),
    points: ['receiving'],
    isCompleted: false,
  });
  await services.backupStatus.recordDelivery(
    toTimestamp(parseDate(shiftDays(today, -3))),
  );
}
