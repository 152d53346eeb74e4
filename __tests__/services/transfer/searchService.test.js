import {openServices} from '../../support/device';
import {createDraftJob, createSite} from '../../support/records';

const searchRecords = (services, query, types, limit = 10) =>
  services.search.searchRecords({
    query,
    types,
    limit,
    kindLabels: {receiving: '受水槽', elevated: '高置水槽'},
  });

async function findNames(services, query, type = 'property') {
  const [group] = await searchRecords(services, query, [type]);
  return group?.results.map(record => record.name) ?? [];
}

async function openWithProperties(...names) {
  const {services} = await openServices();
  for (const name of names) {
    await createSite(services, {property: {name}});
  }
  return services;
}

test.each(['さくら', 'サクラ', 'ｻｸﾗ', 'tower', 'ＴＯＷＥＲ', 'tower　さくら'])(
  '%j finds a property in any case, width and kana',
  async query => {
    const services = await openWithProperties('サクラ Tower', 'Minato');
    expect(await findNames(services, query)).toEqual(['サクラ Tower']);
  },
);

test.each(['%', '_', "'"])('%s is matched literally', async symbol => {
  const services = await openWithProperties(`A${symbol}B`, 'AxB');
  expect(await findNames(services, `a${symbol}b`)).toEqual([`A${symbol}B`]);
});

test('a client’s name finds the client and all that belongs to it', async () => {
  const {services} = await openServices();
  await createDraftJob(services);
  const types = ['client', 'property', 'tank', 'job'];
  const groups = await searchRecords(services, 'management', types);
  expect(groups.map(group => group.type)).toEqual(types);
});

test('a tank is found by its property and its kind together', async () => {
  const {services} = await openServices();
  const {propertyId} = await createSite(services);
  await services.registers.createRecord('tank', {
    propertyId,
    kind: 'elevated',
    name: 'Roof',
  });
  expect(await findNames(services, 'aoba 高置', 'tank')).toEqual(['Roof']);
});

test('a report number finds its job, also in full-width digits', async () => {
  const {services} = await openServices();
  const {jobId} = await createDraftJob(services);
  await services.jobs.completeJob(jobId);
  expect(
    await searchRecords(services, '２０２７－０００１', ['tank', 'job']),
  ).toMatchObject([{type: 'job', results: [{id: jobId}]}]);
});

test('a match in a property’s own name precedes a match in its client’s', async () => {
  const services = await openWithProperties('Central', 'West Aoba');
  expect(await findNames(services, 'aoba')).toEqual(['West Aoba', 'Central']);
});

test('an archived record is found after the active ones', async () => {
  const services = await openWithProperties('Tower B');
  const {propertyId} = await createSite(services, {
    property: {name: 'Tower A'},
  });
  await services.registers.setArchived('property', propertyId, true);
  expect(await findNames(services, 'tower')).toEqual(['Tower B', 'Tower A']);
});

test('a group says when it has more matches than its limit', async () => {
  const services = await openWithProperties('Tower A', 'Tower B');
  expect(await searchRecords(services, 'tower', ['property'], 1)).toMatchObject(
    [{results: [{name: 'Tower A'}], hasMore: true}],
  );
});
