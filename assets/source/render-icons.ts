/** Renders the PNG images from their sources here. Usage: npx tsx assets/source/render-icons.ts CHROMIUM_PATH */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Browser, chromium } from '@playwright/test';

import { PALETTES } from '../../lib/theme';

const { light, dark } = PALETTES;
const ON_DARK = `--ring: ${dark.steps}; --footprints: ${dark.text}`;
const ON_LIGHT = `--ring: ${light.steps}; --footprints: ${light.text}`;
/** Android reads only the alpha channel of themed and notification icons. */
const SILHOUETTE = '--ring: white; --footprints: white; --track-opacity: 0';

/** A `scale` of 0.64 keeps the mark inside the safe zone of an Android adaptive icon. */
const ICONS = [
  { name: 'icon', size: 1024, scale: 1, style: `${ON_DARK}; background: ${dark.background}` },
  { name: 'adaptive-icon', size: 1024, scale: 0.64, style: ON_DARK },
  { name: 'monochrome-icon', size: 1024, scale: 0.64, style: SILHOUETTE },
  { name: 'notification-icon', size: 96, scale: 1.25, style: SILHOUETTE },
  { name: 'splash-icon', size: 1024, scale: 1, style: ON_LIGHT },
  { name: 'splash-icon-dark', size: 1024, scale: 1, style: ON_DARK },
];

async function renderIcons(browser: Browser): Promise<void> {
  const mark = await readFile(path.join(__dirname, 'mark.svg'), 'utf8');
  for (const { name, size, scale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0; overflow: hidden; ${style}"><div style="scale: ${scale}">${mark}</div>`,
    );
    await page.screenshot({ path: getOutputPath(name), omitBackground: true });
  }
}

/** Android's widget picker shows this image. */
async function renderWidgetPreview(browser: Browser): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  await page.goto(pathToFileURL(path.join(__dirname, 'widget-preview.html')).href);
  await page
    .locator('main')
    .screenshot({ path: getOutputPath('widget-preview'), omitBackground: true });
}

function getOutputPath(name: string): string {
  return path.join(__dirname, '..', `${name}.png`);
}

async function renderImages(executablePath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  await renderIcons(browser);
  await renderWidgetPreview(browser);
  await browser.close();
}

void renderImages(process.argv[2]);
