// Draws the images in assets/: an aperture whose blades run through the Inferno ramp.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../test/acceptance/support/findChromium';

const ASSETS_DIRECTORY = join(__dirname, '../assets');
const BACKGROUND_COLOR = '#0B0B0D';
/** Inferno from 0.25 to 1 in equal steps. Each blade runs from one color to the next. */
const RAMP = ['#57106e', '#82206c', '#ad305d', '#d44842', '#ef6e21', '#fb9d07', '#f7d340', '#fcffa4'];
const BLADE_COUNT = RAMP.length - 1;
/** Relative to the outer radius. */
const OPENING_RADIUS = 0.4;
const GAP_WIDTH = 0.045;

interface Icon {
  fileName: string;
  sizePx: number;
  /** The aperture's diameter relative to the image. */
  scale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 0.74, isOpaque: true },
  // Android shows the central 72 of 108 units.
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.5 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, scale: 0.5, isMonochrome: true },
  { fileName: 'notification-icon.png', sizePx: 96, scale: 0.9, isMonochrome: true },
  { fileName: 'splash.png', sizePx: 1024, scale: 0.8 },
];

/** Returns the corner of the opening at which blade `index` starts, and the end of that blade's edge on the rim. */
function getBladeEdge(index: number): { corner: [number, number]; rim: [number, number] } {
  const halfStep = Math.PI / BLADE_COUNT;
  const angle = Math.PI / 2 + 2 * halfStep * index;
  const rimAngle = angle - halfStep + Math.acos(OPENING_RADIUS * Math.cos(halfStep));
  return {
    corner: [OPENING_RADIUS * Math.cos(angle), OPENING_RADIUS * Math.sin(angle)],
    rim: [Math.cos(rimAngle), Math.sin(rimAngle)],
  };
}

function drawBlade(index: number, isMonochrome: boolean): string {
  const edge = getBladeEdge(index);
  const nextEdge = getBladeEdge(index + 1);
  const [x1, y1] = edge.corner;
  const [x2, y2] = nextEdge.rim;
  const outline = `M${edge.corner} L${edge.rim} A1,1 0 0 1 ${nextEdge.rim} Z`;
  return `
    <linearGradient id="blade${index}" gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">
      <stop offset="0" stop-color="${RAMP[index]}"/><stop offset="1" stop-color="${RAMP[index + 1]}"/>
    </linearGradient>
    <mask id="inset${index}"><path d="${outline}" fill="#fff" stroke="#000" stroke-width="${GAP_WIDTH}"/></mask>
    <path d="${outline}" mask="url(#inset${index})" fill="${isMonochrome ? '#fff' : `url(#blade${index})`}"/>`;
}

function drawIcon({ sizePx, scale, isOpaque = false, isMonochrome = false }: Icon): string {
  const blades = Array.from({ length: BLADE_COUNT }, (_, index) => drawBlade(index, isMonochrome));
  const extent = 1 / scale;
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}"
         style="display: block; background: ${isOpaque ? BACKGROUND_COLOR : 'none'}">
      ${blades.join('')}
    </svg>`;
}

async function writeIcons(): Promise<void> {
  await mkdir(ASSETS_DIRECTORY, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon));
    const path = join(ASSETS_DIRECTORY, icon.fileName);
    await page.locator('svg').screenshot({ path, omitBackground: !icon.isOpaque });
  }
  await browser.close();
}

void writeIcons();
