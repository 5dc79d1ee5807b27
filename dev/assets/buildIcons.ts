import { chromium } from '@playwright/test';

import { THEME_COLORS } from '@/constants/theme';
import { findChromium } from '@/dev/browser/findChromium';

const SIZE = 1024;
const { accent, gradientStart, gradientEnd, onSaturated } = THEME_COLORS.light;

const LISTEN_BUBBLE =
  'M340 210h180a170 170 0 0 1 170 170v50a170 170 0 0 1-170 170H352l-112 86q-22 14-22-12V548a170 170 0 0 1-48-118v-50a170 170 0 0 1 170-170z';
const SPEAK_BUBBLE =
  'M640 520h104a120 120 0 0 1 120 120v14a120 120 0 0 1-34 84v84q0 20-17 9l-76-57h-97a120 120 0 0 1-120-120v-14a120 120 0 0 1 120-120z';
const WAVEFORM = 'M294 385v40M362 345v120M430 305v200M498 355v100M566 385v40';
const DOTS = 'M622 647h0M692 647h0M762 647h0';

function drawBackground(fill: string, cornerRadius = 0): string {
  return `<rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="${fill}"/>`;
}

/** The waveform and dots are cut out, so the same drawing works in one colour. */
function drawBubbles(scale: number, speakColor = accent): string {
  return `<g transform="scale(${scale})" transform-origin="center">
    <path d="${LISTEN_BUBBLE}" fill="${onSaturated}" mask="url(#listen)"/>
    <path d="${SPEAK_BUBBLE}" fill="${speakColor}" mask="url(#speak)"/>
  </g>`;
}

const DEFINITIONS = `
  <linearGradient id="blue" x2="1" y2="1"><stop stop-color="${gradientStart}"/><stop offset="1" stop-color="${gradientEnd}"/></linearGradient>
  <mask id="listen">${drawBackground('white')}
    <path d="${WAVEFORM} ${SPEAK_BUBBLE}" stroke="black" stroke-width="40" stroke-linecap="round"/>
  </mask>
  <mask id="speak">${drawBackground('white')}
    <path d="${DOTS}" stroke="black" stroke-width="42" stroke-linecap="round"/>
  </mask>`;

// Android crops an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.62;
const DRAWINGS = {
  icon: drawBackground('url(#blue)') + drawBubbles(1),
  'icon-dark': drawBackground(THEME_COLORS.dark.primaryTint) + drawBubbles(1),
  logo: drawBackground('url(#blue)', 232) + drawBubbles(1),
  'adaptive-background': drawBackground('url(#blue)'),
  'adaptive-foreground': drawBubbles(ADAPTIVE_SCALE),
  'adaptive-monochrome': drawBubbles(ADAPTIVE_SCALE, onSaturated),
};

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    const width = name === 'logo' ? SIZE / 2 : SIZE;
    await page.setContent(
      `<svg width="${width}" viewBox="0 0 ${SIZE} ${SIZE}">${DEFINITIONS}${drawing}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
