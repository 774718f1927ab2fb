import type { onDocumentUpdated } from 'firebase-functions/firestore';
import type { CallableFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

export type Callable = CallableFunction<unknown, Promise<unknown>>;
type DocumentTrigger = ReturnType<typeof onDocumentUpdated<'users/{userId}'>>;

/** Cloud Functions, keyed by their deployed names. */
export type FunctionsByName = Record<string, Callable | ScheduleFunction | DocumentTrigger>;
