import {setUpFakeAdapters} from './setUpFakeAdapters';

const fakes = setUpFakeAdapters();

async function purchaseFirstProduct() {
  const [product] = await fakes.billing.getProducts();
  return fakes.billing.purchase(product.id);
}

test.each([
  ['error', 'store_unavailable'],
  ['refusal', 'purchase_failed'],
])('the failure %s rejects with the code %s', async (failure, code) => {
  fakes.billing.configure({failure});
  await expect(fakes.billing.getStatus()).rejects.toMatchObject({code});
});

test('the store remembers a purchase after a restart', async () => {
  await purchaseFirstProduct();
  await fakes.restartProcess();

  expect(await fakes.billing.restore()).toMatchObject({isPro: true});
});

test.each(['pending', 'cancelled'])(
  'a %s purchase grants nothing',
  async purchaseOutcome => {
    fakes.billing.configure({purchaseOutcome});

    expect(await purchaseFirstProduct()).toEqual({outcome: purchaseOutcome});
    expect(await fakes.billing.getStatus()).toMatchObject({isPro: false});
  },
);

test('a delayed reply carries the status from the time of its call', async () => {
  fakes.billing.configure({delayMs: 20});
  const reply = fakes.billing.getStatus();

  fakes.billing.configure({status: {isPro: true, expiresAt: null}});

  expect(await reply).toMatchObject({isPro: false});
});
