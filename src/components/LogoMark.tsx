import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { colors } from '@/constants/tokens';

export function LogoMark({ size, color = colors.accent }: { size: number; color?: string }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Path d={LOGO.branchPath} fill="none" stroke={color} strokeWidth={LOGO.strokeWidth} />
      {LOGO.dots.map((dot, index) => (
        <Circle key={index} {...dot} fill={color} />
      ))}
    </Svg>
  );
}
