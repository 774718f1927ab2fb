import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';

import { FUNCTIONS_REGION } from '@/src/lib/model/api/endpoint';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './shared/mailer';
import { readSettings, SECRET_NAMES } from './shared/settings';

// Cloud Run refuses to deploy a function whose maxInstances, 100 by default, exceeds the project's CPU quota.
setGlobalOptions({ region: FUNCTIONS_REGION, secrets: SECRET_NAMES, maxInstances: 10 });

const app = initializeApp();
const settings = readSettings(process.env);

// Reading every setting makes an instance fail before its first request when one is missing.
onInit(() => Object.values(settings));

// A release with purchases or attachments adds its receiptChecker and fileRemover here.
module.exports = createFunctions({
  db: getFirestore(app),
  auth: getAuth(app),
  settings,
  mailer: createSmtpMailer(settings),
  clock: Date,
});
