import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fontFamilies } from '@/constants/tokens';
import type { Font } from '@/src/lib/model/layout/textWidth';
import { isRightToLeftText } from '@/src/lib/model/layout/wrapText';

/** Extra width, as a share of the measured one, so that the platform never wraps a line again. */
const SPARE_WIDTH_RATIO = 0.5;
const MAX_CENTERED_LINE_COUNT = 2;
const RIGHT_TO_LEFT_MARK = '\u200f';
const SPARE_WIDTH_SHARE_ON_LEFT = { left: 0, center: 0.5, right: 1 } as const;

interface CanvasTextProps {
  lines: readonly string[];
  font: Font;
  lineHeight: number;
  color: string;
  left: number;
  top: number;
  width: number;
  /** Multiplies every length. It includes the font scale, which the layout has already made room for. */
  unit: number;
}

/** Draws lines that the layout has measured and wrapped. */
export function CanvasText({
  lines,
  font,
  lineHeight,
  color,
  left,
  top,
  width,
  unit,
}: CanvasTextProps): ReactElement {
  const text = lines.join('\n');
  const isRightToLeft = isRightToLeftText(text);
  const startAlignment = isRightToLeft ? 'right' : 'left';
  const alignment = lines.length > MAX_CENTERED_LINE_COUNT ? startAlignment : 'center';
  const spareWidth = width * SPARE_WIDTH_RATIO;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles[alignment],
        {
          left: (left - spareWidth * SPARE_WIDTH_SHARE_ON_LEFT[alignment]) * unit,
          top: top * unit,
          width: (width + spareWidth) * unit,
          fontFamily: fontFamilies[font.weight],
          fontSize: font.size * unit,
          lineHeight: lineHeight * unit,
          color,
        },
        isRightToLeft && styles.rightToLeft,
      ]}
    >
      {/* Each line is a paragraph with its own direction, which the mark makes that of the whole text. */}
      {isRightToLeft ? lines.join(`\n${RIGHT_TO_LEFT_MARK}`) : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', textAlign: 'left' },
  center: { position: 'absolute', textAlign: 'center' },
  right: { position: 'absolute', textAlign: 'right' },
  rightToLeft: { writingDirection: 'rtl' },
});
