import {
  formatPricePerMonth,
  getYearlySavingPercent,
  type Product,
  type ProductId,
} from './products';

export type OfferId = ProductId | 'video';

/** One choice on the paywall. */
export interface Offer {
  id: OfferId;
  isPremium: boolean;
  title: string;
  subtitle: string;
  price: string;
  actionLabel: string;
  terms: string;
}

export const VIDEO_OFFER: Offer = {
  id: 'video',
  isPremium: false,
  title: 'Watch a short video',
  subtitle: 'Earns 1 plan credit',
  price: 'Free',
  actionLabel: 'Watch the video',
  terms: 'Watch to the end to earn your credit.',
};

/** Returns an offer for each product that the store sells, in display order. */
export function buildProductOffers(products: Product[], languageTag: string): Offer[] {
  const yearly = products.find(({ id }) => id === 'premium_yearly');
  const monthly = products.find(({ id }) => id === 'premium_monthly');
  const credit = products.find(({ id }) => id === 'plan_credit');
  return [
    yearly && buildYearlyOffer(yearly, monthly, languageTag),
    monthly && buildMonthlyOffer(monthly),
    credit && buildCreditOffer(credit),
  ].filter((offer) => offer !== undefined);
}

function buildYearlyOffer(
  yearly: Product,
  monthly: Product | undefined,
  languageTag: string,
): Offer {
  const pricePerMonth = `${formatPricePerMonth(yearly, languageTag)} a month`;
  const savingPercent = monthly ? getYearlySavingPercent(yearly, monthly) : 0;
  return {
    id: yearly.id,
    isPremium: true,
    title: 'Yearly',
    subtitle: savingPercent > 0 ? `${pricePerMonth} · save\u00A0${savingPercent}%` : pricePerMonth,
    price: yearly.displayPrice,
    actionLabel: `Get Premium · ${yearly.displayPrice} a year`,
    terms: 'Renews every year until you cancel.',
  };
}

function buildMonthlyOffer({ id, displayPrice }: Product): Offer {
  return {
    id,
    isPremium: true,
    title: 'Monthly',
    subtitle: 'Cancel any time',
    price: displayPrice,
    actionLabel: `Get Premium · ${displayPrice} a month`,
    terms: 'Renews every month until you cancel.',
  };
}

function buildCreditOffer({ id, displayPrice }: Product): Offer {
  return {
    id,
    isPremium: false,
    title: 'Buy one plan',
    subtitle: 'One-time purchase',
    price: displayPrice,
    actionLabel: `Buy one plan · ${displayPrice}`,
    terms: 'One payment. Nothing renews.',
  };
}
