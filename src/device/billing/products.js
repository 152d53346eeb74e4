/** The subscriptions, with the same ids in both stores (docs/release.md). */
const PRODUCTS = [
  {id: 'tankarte_pro_monthly', period: 'monthly'},
  {id: 'tankarte_pro_annual', period: 'annual'},
];

export const PRODUCT_IDS = PRODUCTS.map(({id}) => id);

/** Joins the store's `[{id, displayPrice}]` with the periods, monthly first. */
export function describeProducts(storeProducts) {
  return PRODUCTS.flatMap(({id, period}) => {
    const storeProduct = storeProducts.find(product => product.id === id);
    return storeProduct
      ? [{id, period, displayPrice: storeProduct.displayPrice}]
      : [];
  });
}
