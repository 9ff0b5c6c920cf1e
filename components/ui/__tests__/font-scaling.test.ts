import { PixelRatio } from 'react-native';

import { getFittedFontSize } from '../font-scaling';

jest.mock('react-native', () => ({ PixelRatio: { getFontScale: jest.fn() } }));

beforeEach(() => PixelRatio.getFontScale.mockReturnValue(1));

test('a number that fits keeps the size of its variant', () => {
  expect(getFittedFontSize('6,240', 'display', 170)).toBe(56);
});

test('a six-digit number shrinks to fit', () => {
  expect(getFittedFontSize('124,300', 'display', 170)).toBe(41);
});

test('the size compensates for the font scale that the variant allows', () => {
  PixelRatio.getFontScale.mockReturnValue(2);
  expect(getFittedFontSize('124,300', 'display', 170)).toBe(34);
});

test('the size is never below that of a caption', () => {
  expect(getFittedFontSize('124,300', 'display', 10)).toBe(13);
});
