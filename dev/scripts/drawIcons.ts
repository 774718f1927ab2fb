import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO } from '@/constants/logo';
import { colors } from '@/constants/tokens';

import { getChromiumLaunchOptions } from './lib/chromium';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/processes';

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.62, background: colors.page },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.46, background: colors.transparent },
  { fileName: 'splash.png', size: 512, logoScale: 0.7, background: colors.transparent },
  { fileName: 'favicon.png', size: 96, logoScale: 0.84, background: colors.page },
];

function renderLogo(size: number): string {
  const dots = LOGO.dots.map(({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}"/>`).join('');
  return `<svg width="${size}" viewBox="0 0 ${LOGO.size} ${LOGO.size}" fill="${colors.accent}">
    <path d="${LOGO.branchPath}" fill="none" stroke="${colors.accent}" stroke-width="${LOGO.strokeWidth}"/>${dots}</svg>`;
}

// Regenerates assets/*.png from the logo's geometry.
runScript(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, logoScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">${renderLogo(size * logoScale)}`,
    );
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'assets', fileName), omitBackground: true });
  }
  await browser.close();
});
