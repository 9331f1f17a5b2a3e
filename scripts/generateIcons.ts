import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { logoColors } from '../src/theme/palette';

type IconSpecification = { fileName: string; sizePx: number; viewBox: string; shapes: string };

const ICON_DIRECTORY = path.join(__dirname, '../assets/icons');

const logoShapes = readFileSync(path.join(ICON_DIRECTORY, 'logo.svg'), 'utf8').replace(
  /<\/?svg[^>]*>/g,
  '',
);
const birdShapes = logoShapes.replace(/<rect[^>]*>/, '');

// Android uses only the alpha channel of a silhouette, so the dark details become transparent.
const silhouetteShapes = `
  <mask id="bird">${birdShapes.replaceAll(logoColors.detail, 'black')}</mask>
  <rect width="96" height="96" fill="white" mask="url(#bird)"/>`;

// Launchers show the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';

const ICONS: IconSpecification[] = [
  {
    // iOS rounds the corners itself and rejects transparency.
    fileName: 'icon.png',
    sizePx: 1024,
    viewBox: '0 0 96 96',
    shapes: `<rect width="96" height="96" fill="${logoColors.background}"/>${birdShapes}`,
  },
  { fileName: 'adaptive-icon.png', sizePx: 1024, viewBox: ADAPTIVE_VIEW_BOX, shapes: birdShapes },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    viewBox: ADAPTIVE_VIEW_BOX,
    shapes: silhouetteShapes,
  },
  { fileName: 'splash-icon.png', sizePx: 1024, viewBox: '0 0 96 96', shapes: logoShapes },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    viewBox: '16 13 72 72',
    shapes: silhouetteShapes,
  },
];

async function generateIcons(): Promise<void> {
  const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, viewBox, shapes } of ICONS) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${shapes}</svg>`,
      );
      await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
