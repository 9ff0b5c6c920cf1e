import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['./{app,components,contexts}/**/*.tsx', './dev/*/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
} satisfies Config;
