/** Draws the app icon and writes each platform's variant to assets/. */
import { chromium } from '@playwright/test';
import { lightColors } from '../src/ui/theme/tokens';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const { accent, accentSoft, paper, highlight } = lightColors;

const PAGE_PATH =
  'M300 172h300l176 176v452a52 52 0 0 1-52 52H300a52 52 0 0 1-52-52V224a52 52 0 0 1 52-52z';
const FOLD_PATH = 'M600 172l176 176H652a52 52 0 0 1-52-52z';
const TEXT_PATH = 'M344 330h150M344 438h336';
const INK_PATH =
  'M336 716c70-26 128-112 104-146s-66 60-52 172c22-70 72-104 86-48s44 44 66 4s44-34 48 2s44 36 98-10';
/** Android masks an adaptive icon to a circle of 66/108 of its side. */
const ADAPTIVE_SCALE = 0.68;

function drawMarks(color: string): string {
  return `<path d="${TEXT_PATH} ${INK_PATH}" fill="none" stroke="${color}" stroke-width="30" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${accent}"/>`;
}

function scaleAboutCenter(markup: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markup}</g>`;
}

const colorPage = `<path d="${PAGE_PATH}" fill="${paper}"/><path d="${FOLD_PATH}" fill="${accentSoft}"/>
  <rect x="302" y="394" width="420" height="88" rx="18" fill="${highlight}"/>${drawMarks(accent)}`;
const monochromePage = `<mask id="marks"><path d="${PAGE_PATH}" fill="white"/>${drawMarks('black')}</mask>
  <path d="${PAGE_PATH}" fill="white" mask="url(#marks)"/>`;

const VARIANTS = [
  { name: 'icon', sidePx: 1024, markup: drawBackground(0) + colorPage },
  { name: 'adaptive-icon', sidePx: 1024, markup: scaleAboutCenter(colorPage, ADAPTIVE_SCALE) },
  {
    name: 'monochrome-icon',
    sidePx: 1024,
    markup: scaleAboutCenter(monochromePage, ADAPTIVE_SCALE),
  },
  {
    name: 'splash-icon',
    sidePx: 1024,
    markup: drawBackground(512) + scaleAboutCenter(colorPage, 0.85),
  },
  { name: 'favicon', sidePx: 96, markup: drawBackground(224) + scaleAboutCenter(colorPage, 1.15) },
];

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { name, sidePx, markup } of VARIANTS) {
    await page.setContent(
      `<svg width="${sidePx}" height="${sidePx}" viewBox="0 0 1024 1024">${markup}</svg>`,
    );
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
