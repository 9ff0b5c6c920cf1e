import { METRICS } from '@/domain/metrics';

import { applyOpacity, OPACITY, PALETTES, parseColorChannels } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const ACCENT_TOKENS = [...METRICS, 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['text', 'muted', ...ACCENT_TOKENS].flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ['text', 'fill'],
  ['muted', 'fill'],
  ['danger', 'fill'],
  ['text', 'raised'],
  ['background', 'primary'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  const getChannels = (token) => parseColorChannels(PALETTES[scheme][token]);
  const getTintChannels = (token) =>
    getChannels('surface').map(
      (base, index) => base + (getChannels(token)[index] - base) * OPACITY.tint,
    );

  test.each(TEXT_PAIRS)('%s on %s has AA contrast', (foreground, background) => {
    const contrast = getContrast(getChannels(foreground), getChannels(background));
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(ACCENT_TOKENS)('text on a tint of %s has AA contrast', (token) => {
    const contrast = getContrast(getChannels('text'), getTintChannels(token));
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(ACCENT_TOKENS)('an icon in %s has AA contrast on its own tint', (token) => {
    const contrast = getContrast(getChannels(token), getTintChannels(token));
    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test('applyOpacity converts a hex colour to rgba', () => {
  expect(applyOpacity('#12804A', 0.5)).toBe('rgba(18, 128, 74, 0.5)');
});
