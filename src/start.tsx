import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { startNetworkMonitor } from './lib/device/network';
import { installRandomValues } from './lib/device/randomValues';
import { startErrorReporting } from './lib/errorReporting';
import { initializeFirebase } from './lib/firebase/client';
import { ServicesContext, type Services } from './lib/services/services';

export function startApp(services: Services): void {
  startErrorReporting(services.config.sentryDsn);
  installRandomValues();
  startNetworkMonitor();
  initializeFirebase(services.config.firebase);

  const routes = require.context('../app');
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
