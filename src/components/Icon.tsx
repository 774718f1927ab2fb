import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { TONE_COLORS, type Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_NAMES = Object.keys(Ionicons.glyphMap) as IconName[];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = 'primary',
  color,
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color ?? TONE_COLORS[tone]} aria-hidden />;
});
