import fc from 'fast-check';

import { DEFAULT_MAP_THEME, getMapTheme, MAP_THEMES } from '@/constants/mapThemes';
import { getContentColor, getSurfaceColors, getTopicShape } from '@/src/lib/canvas/topicAppearance';
import { getContrastRatio } from '@/src/lib/model/colorContrast';
import { createTestDocument } from '@/tests/support/branchData';
import { createTestLayout, EVERYWHERE } from '@/tests/support/layout';

const TONES = ['text', 'muted', 'danger', 'warning', 'success'];
const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function placeTopics(fields) {
  const document = createTestDocument(['Root', '  A', '    A1'], { Root: fields, A: fields, A1: fields });
  return createTestLayout(document).findTopics(EVERYWHERE);
}

describe.each(MAP_THEMES)('theme $name', (theme) => {
  test('keeps text and badges readable on any fill', () => {
    fc.assert(
      fc.property(fc.option(anyColor), fc.constantFrom(null, 'line', 'rounded'), (fillColor, shape) => {
        for (const placed of placeTopics({ fillColor, shape })) {
          const { fill } = getSurfaceColors(theme, placed);
          const ratios = TONES.map((tone) => getContrastRatio(fill, getContentColor(theme, fill, tone)));
          expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
        }
      }),
      { seed: 5 },
    );
  });

  test('keeps hidden counts, which take the branch colour, readable on the background', () => {
    const ratios = theme.branchColors.map((color) => getContrastRatio(theme.background, color));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});

test('an unknown shape draws as the default', () => {
  expect(getTopicShape(DEFAULT_MAP_THEME, placeTopics({ shape: 'cloud' })[2])).toBe('rounded');
});

test('an unknown theme draws as the default', () => {
  expect(getMapTheme('from-the-web-product')).toBe(DEFAULT_MAP_THEME);
});
