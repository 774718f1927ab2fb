import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A clipping view in which `left` and `right` are not mirrored by a right-to-left locale. */
export function LeftToRightView({ style, ...viewProps }: ComponentPropsWithRef<typeof View>): ReactElement {
  return <View {...viewProps} collapsable={false} style={[styles.view, style]} />;
}

const styles = StyleSheet.create({
  // Browsers never mirror `left` and `right`, and react-native-web rejects the `direction` style.
  view: { overflow: 'hidden', ...Platform.select({ native: { direction: 'ltr' as const } }) },
});
