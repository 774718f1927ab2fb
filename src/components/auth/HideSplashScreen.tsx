import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

/** Hides the splash screen once `children` have mounted. */
export function HideSplashScreen({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return children;
}
