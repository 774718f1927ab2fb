import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { getMapTheme, type MapTheme } from '@/constants/mapThemes';
import { fontFamilies } from '@/constants/tokens';
import {
  PAGE_MARGINS,
  TEXT_STYLES,
  type PdfPage,
  type TextBlock,
  type TextStyleName,
} from '@/src/lib/export/pdf/pdfTypes';
import type { TextRun } from '@/src/lib/model/notes/noteLines';

import { LeftToRightView } from '../canvas/LeftToRightView';
import { StaticMapScene } from '../canvas/StaticMapScene';

const FOOTER_BOTTOM = 22;

function getTextStyle(styleName: TextStyleName, theme: MapTheme, unit: number): TextStyle {
  const { font, lineHeight } = TEXT_STYLES[styleName];
  return {
    fontFamily: fontFamilies[font.weight],
    fontSize: font.size * unit,
    lineHeight: lineHeight * unit,
    color: styleName === 'path' ? theme.mutedColor : theme.textColor,
  };
}

function getRunStyle({ inlineTags, href }: TextRun): TextStyle[] {
  return [...(href ? [inlineStyles.u] : []), ...inlineTags.map((tag) => inlineStyles[tag])];
}

function TextLine({ block, theme, unit }: { block: TextBlock; theme: MapTheme; unit: number }): ReactElement {
  const indent = block.indent * unit;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.line,
        getTextStyle(block.style, theme, unit),
        block.isRightToLeft
          ? [styles.rightToLeft, { right: indent }]
          : [styles.leftToRight, { left: indent }],
      ]}
    >
      {block.runs.map((run, index) => (
        <Text key={index} style={getRunStyle(run)}>
          {run.text}
        </Text>
      ))}
    </Text>
  );
}

interface PdfPageViewProps {
  page: PdfPage;
  themeId: string;
  /** Screen points per PDF point. */
  unit: number;
}

export function PdfPageView({
  page: { size, blocks, footer },
  themeId,
  unit,
}: PdfPageViewProps): ReactElement {
  const theme = getMapTheme(themeId);
  const margin = PAGE_MARGINS.horizontal * unit;
  const footerStyle = getTextStyle('path', theme, unit);
  return (
    <LeftToRightView
      style={{ width: size.width * unit, height: size.height * unit, backgroundColor: theme.background }}
    >
      <View style={{ marginHorizontal: margin, marginTop: PAGE_MARGINS.top * unit }}>
        {blocks.map((block, index) => (
          <View
            key={index}
            style={[
              { height: block.height * unit, marginTop: block.marginTop * unit },
              block.kind === 'scene' && block.isCentered && styles.centered,
            ]}
          >
            {block.kind === 'scene' ? (
              <StaticMapScene
                layout={block.layout}
                region={block.region}
                scale={block.scale * unit}
                themeId={themeId}
              />
            ) : (
              <TextLine block={block} theme={theme} unit={unit} />
            )}
          </View>
        ))}
      </View>
      <View
        style={[styles.footer, { left: margin, right: margin, bottom: FOOTER_BOTTOM * unit, gap: margin }]}
      >
        <Text allowFontScaling={false} style={[footerStyle, styles.footerTitle]}>
          {footer.title}
        </Text>
        <Text allowFontScaling={false} style={footerStyle}>
          {footer.pageLabel}
        </Text>
      </View>
    </LeftToRightView>
  );
}

const inlineStyles = StyleSheet.create({
  b: { fontFamily: fontFamilies.extraBold },
  i: { fontStyle: 'italic' },
  u: { textDecorationLine: 'underline' },
  s: { textDecorationLine: 'line-through' },
  code: {},
});

const styles = StyleSheet.create({
  // The line is already wrapped. The extra width keeps the platform from wrapping it again.
  line: { position: 'absolute', width: '150%' },
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  footer: { position: 'absolute', flexDirection: 'row', alignItems: 'flex-end' },
  footerTitle: { flex: 1, textAlign: 'left' },
});
