import path from 'node:path';

import type { Config } from 'tailwindcss';

import { getColorVariableName, PALETTES, RADII, SPACING } from './lib/theme';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [
    token,
    `rgb(var(${getColorVariableName(token)}) / <alpha-value>)`,
  ]),
);

function convertToPixels(lengths: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, `${length}px`]));
}

export default {
  // A glob that starts with braces would make Tailwind watch the whole repository.
  content: ['components/**/*.tsx', 'contexts/*.tsx', 'dev/*/*.tsx'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: { colors, spacing: convertToPixels(SPACING), borderRadius: convertToPixels(RADII) },
  },
} satisfies Config;
