import { NunitoSans_500Medium } from '@expo-google-fonts/nunito-sans/500Medium';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { colors } from '@/constants/tokens';
import { useIsImageViewerOpen } from '@/src/lib/files/imageViewer';
import { useIsDialogOpen } from '@/src/lib/overlays/dialogs';

import { ImageViewerHost } from '../files/ImageViewerHost';
import { DialogHost } from '../overlays/DialogHost';
import { ToastHost } from '../overlays/ToastHost';

const FONTS = { NunitoSans_500Medium, NunitoSans_700Bold, NunitoSans_800ExtraBold, ...Ionicons.font };
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

/** Providers and overlays that every screen needs, signed in or not. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isDialogOpen = useIsDialogOpen();
  const isImageViewerOpen = useIsImageViewerOpen();
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="light" />
        {/* Toggling aria-hidden on a collapsable view would detach and reattach every native screen. */}
        <View collapsable={false} aria-hidden={isDialogOpen || isImageViewerOpen} style={styles.root}>
          <ThemeProvider value={NAVIGATION_THEME}>
            {areFontsLoaded || fontError ? children : null}
          </ThemeProvider>
        </View>
        <ImageViewerHost />
        <DialogHost />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
