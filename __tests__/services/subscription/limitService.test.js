import {FREE_LIMITS} from '../../../src/domain/limits';
import {openServices} from '../../support/device';
import {createSite} from '../../support/records';

const FREE = {isPro: false, hasSubscribed: false};
const LAPSED = {isPro: false, hasSubscribed: true};
const LIMITED_TYPES = Object.keys(FREE_LIMITS);

/** Opens services that hold `count` records of `type` under `entitlement`. */
async function openWithRecords(type, count, entitlement) {
  const {services} = await openServices();
  const {clientId, propertyId} = await createSite(services);
  const fields = {
    name: 'Name',
    clientId,
    propertyId,
    kind: 'receiving',
    role: 'worker',
    cycleDays: 365,
  };
  const addRecord = () => services.registers.createRecord(type, fields);
  const countRecords = async () =>
    (await services.registers.listRecords(type)).length;
  let lastId;
  while ((await countRecords()) < count) {
    lastId = await addRecord();
  }
  services.limits.setEntitlement(entitlement);
  return {services, lastId, addRecord, countRecords};
}

describe.each(
  Object.entries({property: 3, client: 3, tank: 6, worker: 5, equipment: 5}),
)('the free %s limit of %i', (type, limit) => {
  test('admits the record that reaches it', async () => {
    const {addRecord, countRecords} = await openWithRecords(
      type,
      limit - 1,
      FREE,
    );

    await addRecord();

    expect(await countRecords()).toBe(limit);
  });

  test('refuses the record that passes it', async () => {
    const {addRecord, countRecords} = await openWithRecords(type, limit, FREE);

    await expect(addRecord()).rejects.toMatchObject({
      code: 'limit_reached',
      details: {type, limit},
    });

    expect(await countRecords()).toBe(limit);
  });
});

test.each(LIMITED_TYPES)('a subscriber has no %s limit', async type => {
  const {services} = await openWithRecords(type, FREE_LIMITS[type], {
    isPro: true,
  });

  expect(await services.limits.isAtLimit(type)).toBe(false);
});

test.each(LIMITED_TYPES)(
  'a lapsed subscriber is limited in %s only if it is property',
  async type => {
    const {services} = await openWithRecords(type, FREE_LIMITS[type], LAPSED);

    expect(await services.limits.isAtLimit(type)).toBe(type === 'property');
  },
);

test.each(LIMITED_TYPES)(
  'an archived %s counts only if it is a property',
  async type => {
    const {services, lastId} = await openWithRecords(
      type,
      FREE_LIMITS[type],
      FREE,
    );

    await services.registers.setArchived(type, lastId, true);

    expect(await services.limits.isAtLimit(type)).toBe(type === 'property');
  },
);

test('unarchiving past a limit is refused', async () => {
  const {services, lastId, addRecord} = await openWithRecords(
    'worker',
    5,
    FREE,
  );
  await services.registers.setArchived('worker', lastId, true);
  await addRecord();

  await expect(
    services.registers.setArchived('worker', lastId, false),
  ).rejects.toMatchObject({code: 'limit_reached'});
});

test('a record stays editable past the limit', async () => {
  const {services, lastId} = await openWithRecords('property', 5, FREE);

  await services.registers.updateRecord('property', lastId, {name: 'Renamed'});

  expect(await services.registers.getRecord('property', lastId)).toMatchObject({
    name: 'Renamed',
  });
});

test('two simultaneous additions cannot pass a limit together', async () => {
  const {addRecord, countRecords} = await openWithRecords('property', 2, FREE);

  await Promise.allSettled([addRecord(), addRecord()]);

  expect(await countRecords()).toBe(3);
});
