import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ReceiptChecker } from '../plans/receiptChecker';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The server's side of the FileStore. */
export interface FileRemover {
  /** Resolves without an error when `path` does not exist. */
  remove(path: string): Promise<void>;
}

/** Everything that the functions use from outside. Each entry point supplies its own. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  settings: Settings;
  mailer: Mailer;
  clock: Clock;
  receiptChecker?: ReceiptChecker;
  fileRemover?: FileRemover;
}
