const MONTHS_PER_YEAR = 12;

export type ProductId = 'premium_yearly' | 'premium_monthly' | 'plan_credit';

export interface Product {
  id: ProductId;
  /** In whole currency units, such as 4.99. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The price as the store formats it. */
  displayPrice: string;
}

export function formatPricePerMonth(yearlyProduct: Product, languageTag: string): string {
  const options = { style: 'currency', currency: yearlyProduct.currencyCode } as const;
  return new Intl.NumberFormat(languageTag, options).format(yearlyProduct.price / MONTHS_PER_YEAR);
}

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none. */
export function getYearlySavingPercent(yearlyProduct: Product, monthlyProduct: Product): number {
  const percent = 100 - (100 * yearlyProduct.price) / (monthlyProduct.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(percent));
}
