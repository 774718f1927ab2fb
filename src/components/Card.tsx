import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/constants/tokens';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

interface CardProps {
  children: ReactNode;
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A grouped card with a hairline between its direct children. */
export function Card({ children, raised, style }: CardProps): ReactElement {
  return (
    <View style={[styles.card, raised && styles.raised, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.largeCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raised: { backgroundColor: colors.raisedCard },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
});
