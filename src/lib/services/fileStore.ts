/** Storage for the bytes of attachments. Paths come from getAttachmentPath. */
export interface FileStore {
  /** Resolves once every member of the map can download the file. */
  put(
    path: string,
    bytes: Uint8Array,
    onProgress: (sentBytes: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Resolves with a short-lived download URL. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
