import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/dev/scripts/lib/paths';

const ANIMATION_SETTLE_MS = 700;
const LARGE_TEXT_SCALE = 2;
/** Tabs, and titles of this size or more, are capped by their maxFontSizeMultiplier. */
const TITLE_FONT_SIZE = 22;
const TITLE_SCALE = 1.4;
const TOOLBAR_SCALE = 1.2;

/**
 * react-native-web ignores the system font scale, so this enlarges text as a phone would.
 * The canvas is skipped, because it takes the font scale as an input to its layout.
 */
function enlargeText({ textScale, titleFontSize, titleScale, toolbarScale }) {
  function getScale(element, fontSize) {
    if (element.closest('[role="toolbar"]')) return toolbarScale;
    return fontSize >= titleFontSize || element.closest('[role="tab"]') ? titleScale : textScale;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')].filter(
    (element) => !element.dataset.enlarged && !element.closest('[data-testid="map-canvas"]'),
  );
  const metrics = elements.map((element) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of metrics) {
    const isFixedSize = /ionicons/i.test(fontFamily) || element.parentElement.ariaHidden === 'true';
    if (isFixedSize) continue;
    const scale = getScale(element, fontSize);
    element.dataset.enlarged = 'true';
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Saves screens/DEVICE/NAME.png and fails the test on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  const deviceName = test.info().project.name;
  if (deviceName === 'large-text') {
    await page.evaluate(enlargeText, {
      textScale: LARGE_TEXT_SCALE,
      titleFontSize: TITLE_FONT_SIZE,
      titleScale: TITLE_SCALE,
      toolbarScale: TOOLBAR_SCALE,
    });
  }
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screens', deviceName, `${name}.png`) });
  if (deviceName !== 'phone') return;

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}
