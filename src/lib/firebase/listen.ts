import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { WITH_METADATA } from './firestoreOptions';

export interface LiveObserver<Data> {
  /** Called only with data that the server has confirmed. */
  onData: (data: Data) => void;
  /** The server is unreachable. The listener stays attached and recovers by itself. */
  onDisconnect: () => void;
  /** The listener has ended. */
  onError: (error: Error) => void;
}

/** Attaches a listener and returns the function that detaches it. */
export type LiveSource<Data> = (observer: LiveObserver<Data>) => () => void;

function createSnapshotHandler<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  parse: (snapshot: Snapshot) => Data,
  observer: LiveObserver<Data>,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    // The SDK's cache starts empty on every launch, so a cached snapshot can be empty or partial.
    if (snapshot.metadata.fromCache) observer.onDisconnect();
    else observer.onData(parse(snapshot));
  };
}

export function createQuerySource<Data>(
  query: Query,
  parse: (snapshot: QuerySnapshot) => Data,
): LiveSource<Data> {
  return (observer) =>
    onSnapshot(query, WITH_METADATA, createSnapshotHandler(parse, observer), observer.onError);
}

export function createDocumentSource<Data>(
  reference: DocumentReference,
  parse: (snapshot: DocumentSnapshot) => Data,
): LiveSource<Data> {
  return (observer) =>
    onSnapshot(reference, WITH_METADATA, createSnapshotHandler(parse, observer), observer.onError);
}
