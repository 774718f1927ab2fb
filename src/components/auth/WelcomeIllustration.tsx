import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, effects, palette, radii } from '@/constants/tokens';

import { AppText } from '../AppText';

const WIDTH = 350;
const HEIGHT = 210;
const ROOT = { width: 108, height: 52 };
const TOPIC = { width: 80, height: 40 };

/** `x` and `y` are a topic's top left corner. Each path runs from the root to the topic's near edge. */
const BRANCHES = [
  { label: 'Notes', color: palette[0], x: 8, y: 20, path: 'M135 105C108 105 112 40 88 40' },
  { label: 'Tasks', color: palette[1], x: 258, y: 10, path: 'M215 105C240 105 235 30 258 30' },
  { label: 'Links', color: palette[2], x: 262, y: 146, path: 'M215 105C242 105 238 166 262 166' },
  { label: 'Files', color: palette[3], x: 4, y: 156, path: 'M135 105C106 105 110 176 84 176' },
];

/** A small mind map, centred in the free space and scaled down to fit it. */
export function WelcomeIllustration(): ReactElement {
  const [scale, setScale] = useState(1);
  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(1, layout.width / WIDTH, layout.height / HEIGHT))
      }
    >
      <View style={[styles.drawing, { transform: [{ scale }] }]}>
        <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {BRANCHES.map(({ label, color, path }) => (
            <Path key={label} d={path} stroke={color} strokeWidth={2.5} fill="none" />
          ))}
        </Svg>
        {BRANCHES.map(({ label, color, x, y }) => (
          <View key={label} aria-hidden style={[styles.topic, { left: x, top: y, borderColor: color }]}>
            <AppText variant="rowTitle" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
        <View aria-hidden style={styles.root}>
          <AppText variant="section" tone="onAccent" allowFontScaling={false}>
            Big idea
          </AppText>
        </View>
      </View>
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  container: { ...CENTERED, flexGrow: 1, minHeight: HEIGHT / 2 },
  drawing: { ...CENTERED, position: 'absolute', width: WIDTH, height: HEIGHT },
  root: {
    ...CENTERED,
    ...ROOT,
    borderRadius: radii.largeCard,
    backgroundColor: colors.accent,
    boxShadow: effects.accentGlow,
  },
  topic: {
    ...CENTERED,
    ...TOPIC,
    position: 'absolute',
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.raisedCard,
  },
});
