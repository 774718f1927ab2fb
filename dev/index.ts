import { getFirebase } from '@/src/lib/firebase/client';
import { startApp } from '@/src/start';

import { APP_URL, FIREBASE_OPTIONS } from './addresses';
import { createFakeBilling } from './billing/fakeBilling';
import { connectEmulators } from './connectEmulators';
import { createLocalFileStore } from './files/localFileStore';

startApp({
  config: { firebase: FIREBASE_OPTIONS, webUrl: APP_URL },
  billing: createFakeBilling(),
  fileStore: createLocalFileStore(),
});
connectEmulators(getFirebase());
