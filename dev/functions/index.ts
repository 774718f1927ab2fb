import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/createFunctions';
import type { ServerContext } from '@/functions/src/shared/context';
import { createSmtpMailer } from '@/functions/src/shared/mailer';

import { AdjustableClock } from '../adjustableClock';
import { createFakeReceiptChecker } from '../billing/fakeReceiptChecker';
import { createFakeStoreFunctions } from '../billing/fakeStoreFunctions';
import { createLocalFileRemover } from '../files/localFileRemover';
import { createDevSettings } from '../serverSettings';

const app = initializeApp();
const db = getFirestore(app);
const settings = createDevSettings();
const clock = new AdjustableClock();

const context: ServerContext = {
  db,
  auth: getAuth(app),
  settings,
  mailer: createSmtpMailer(settings),
  clock,
  receiptChecker: createFakeReceiptChecker(db, clock),
  fileRemover: createLocalFileRemover(),
};

module.exports = {
  ...createFunctions(context),
  ...createFakeStoreFunctions(context),
  setClockOffset: onCall<{ offsetMs: number }>(({ data }) => {
    clock.offsetMs = data.offsetMs;
  }),
};
