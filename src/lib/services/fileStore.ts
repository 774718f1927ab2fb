/**
 * Storage for the bytes of attachments. Paths come from getAttachmentPath.
 * tests/support/fileStoreContract.ts states what an implementation must do.
 */
export interface FileStore {
  /** Resolves once every member of the map can download the file. Rejects when `signal` aborts. */
  put(
    path: string,
    bytes: Uint8Array,
    onProgress: (sentBytes: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Resolves with a short-lived download URL. */
  getUrl(path: string): Promise<string>;
  /** Discards what a cancelled upload has stored. Finished files are removed by the server's purge. */
  remove(path: string): Promise<void>;
}
