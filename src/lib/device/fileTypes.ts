/** A file that the user chose. Its content is not read until `readBytes` is called. */
export interface PickedFile {
  name: string;
  mime: string;
  /** 0 when the provider reports no size, so check the length of the bytes too. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** A file to hand to the system: to open, save or share. */
export interface OutputFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export type SaveResult = 'photos' | 'directory' | 'download' | 'cancelled';

/** One account's private files on this device. Keys are plain file names. */
export interface FileStorage {
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Uint8Array | null>;
  /** A URI that an image view can load. */
  getUri(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export type DevicePermission = 'photos' | 'camera' | 'savePhotos';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`permission=${permission} was denied`);
    this.name = 'PermissionDeniedError';
  }
}
