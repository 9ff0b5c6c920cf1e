import { formatPricePerMonth, getYearlySavingPercent } from '../products';

test('the yearly saving is rounded down', () => {
  expect(getYearlySavingPercent({ price: 29.99 }, { price: 4.99 })).toBe(49);
});

test('a yearly price above twelve months saves nothing', () => {
  expect(getYearlySavingPercent({ price: 70 }, { price: 5 })).toBe(0);
});

test('the price per month uses the digits of its currency', () => {
  expect(formatPricePerMonth({ price: 4800, currencyCode: 'JPY' }, 'en-US')).toBe('¥400');
});
