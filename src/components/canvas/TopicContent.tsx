import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapTheme } from '@/constants/mapThemes';
import { getContentColor, type ContentTone } from '@/src/lib/canvas/topicAppearance';
import { isKnownIcon } from '@/src/lib/canvas/topicIcons';
import type { BadgeKind } from '@/src/lib/model/layout/topicBadges';
import { BADGE_FONT, BADGE_METRICS, LEADING_SLOT, type TopicBox } from '@/src/lib/model/layout/topicBox';

import { Icon, type IconName } from '../Icon';
import { CanvasText } from './CanvasText';

const BADGE_STYLES: Record<BadgeKind, { icon: IconName; tone: ContentTone }> = {
  dueDate: { icon: 'calendar-clear-outline', tone: 'muted' },
  overdue: { icon: 'alert-circle-outline', tone: 'danger' },
  progress: { icon: 'checkmark-done-outline', tone: 'muted' },
  note: { icon: 'document-text-outline', tone: 'muted' },
  links: { icon: 'link-outline', tone: 'muted' },
  files: { icon: 'attach-outline', tone: 'muted' },
  recovered: { icon: 'copy-outline', tone: 'warning' },
};

interface IconSlot {
  name: IconName;
  color: string;
  size: number;
  left: number;
  top: number;
  height: number;
  testID: string;
}

interface TopicContentProps {
  box: TopicBox;
  theme: MapTheme;
  fill: string;
  textColor: string | null;
  renderScale: number;
  /** Width of the parent's left and top border, by which absolute children are offset. */
  borderWidth: number;
}

/** The tick box, icon, text and badges of a topic, at the positions that hit testing also uses. */
export const TopicContent = memo(function TopicContent({
  box,
  theme,
  fill,
  textColor,
  renderScale,
  borderWidth,
}: TopicContentProps): ReactElement {
  const { metrics, checkbox, icon } = box;
  const getColor = (tone: ContentTone): string => getContentColor(theme, fill, tone);
  const labelColor = textColor ?? getColor('text');
  const unit = renderScale * box.fontScale;
  const inset = borderWidth / unit;
  const leadingSlot = {
    size: LEADING_SLOT.iconSize,
    top: metrics.paddingY,
    height: box.badgeTop - metrics.paddingY,
  };

  const renderIcon = ({ name, color, size, left, top, height, testID }: IconSlot): ReactElement => (
    <View
      testID={testID}
      style={{
        position: 'absolute',
        justifyContent: 'center',
        left: (left - inset) * unit,
        top: (top - inset) * unit,
        height: height * unit,
      }}
    >
      <Icon name={name} size={size * unit} color={color} />
    </View>
  );

  return (
    <>
      {checkbox &&
        renderIcon({
          ...leadingSlot,
          name: checkbox === 'checked' ? 'checkbox' : 'square-outline',
          color: getColor(checkbox === 'checked' ? 'success' : 'muted'),
          left: box.leadingLeft,
          testID: 'task-checkbox',
        })}
      {icon !== null &&
        isKnownIcon(icon) &&
        renderIcon({
          ...leadingSlot,
          name: icon,
          color: labelColor,
          left: box.textLeft - LEADING_SLOT.width,
          testID: `icon-${icon}`,
        })}
      <CanvasText
        lines={box.lines}
        font={metrics.font}
        lineHeight={metrics.lineHeight}
        color={box.text.trim() === '' ? getColor('muted') : labelColor}
        left={box.textLeft - inset}
        top={metrics.paddingY - inset}
        width={box.textWidth}
        unit={unit}
      />
      {box.badges.map(({ kind, label, left, width }) => {
        const { height, iconSize, labelGap, paddingX } = BADGE_METRICS;
        const color = getColor(BADGE_STYLES[kind].tone);
        const labelOffset = paddingX + iconSize + labelGap;
        return (
          <Fragment key={kind}>
            {renderIcon({
              name: BADGE_STYLES[kind].icon,
              color,
              size: iconSize,
              left: left + paddingX,
              top: box.badgeTop,
              height,
              testID: `badge-${kind}`,
            })}
            {label !== '' && (
              <CanvasText
                lines={[label]}
                font={BADGE_FONT}
                lineHeight={height}
                color={color}
                left={left + labelOffset - inset}
                top={box.badgeTop - inset}
                width={width - labelOffset - paddingX}
                unit={unit}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
});
