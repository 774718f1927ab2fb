/** Stored on users/{userId} and on maps/{mapId}, where it also covers the map's subcollections. */
export const FIRESTORE_FORMAT_VERSION = 1;
