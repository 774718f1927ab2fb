import { LIMITS } from '@/constants/limits';
import { BINARY_MIME } from '@/src/lib/model/mimeTypes';
import type { FileStore } from '@/src/lib/services/fileStore';

/** For requests without a body. The app aborts an upload itself when it stalls. */
const REQUEST_TIMEOUT_MS = 20_000;

export class ConnectionError extends Error {}

interface Upload {
  bytes: Uint8Array;
  onProgress: (sentBytes: number) => void;
  signal?: AbortSignal;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. Resolves with the response text. */
function sendRequest(method: string, url: string, idToken: string, upload?: Upload): Promise<string> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(`${method} ${url} was aborted`);
    if (upload?.signal?.aborted) throw abortError;
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.onload = () => {
      if (request.status < 300) resolve(request.responseText);
      else reject(new Error(`${method} ${url} returned status ${request.status}: ${request.responseText}`));
    };
    request.onerror = () => reject(new ConnectionError(`${method} ${url} failed to connect`));
    request.ontimeout = request.onerror;
    request.onabort = () => reject(abortError);
    if (upload) {
      request.setRequestHeader('Content-Type', BINARY_MIME);
      request.upload.addEventListener('progress', ({ loaded }) => upload.onProgress(loaded));
      upload.signal?.addEventListener('abort', () => request.abort());
    } else {
      request.timeout = REQUEST_TIMEOUT_MS;
    }
    request.send(upload?.bytes.slice());
  });
}

/** The client of fileServer.ts. */
export function createHttpFileStore(serverUrl: string, getIdToken: () => Promise<string>): FileStore {
  return {
    async put(path, bytes, onProgress, signal) {
      if (bytes.length > LIMITS.fileSizeBytes) {
        throw new RangeError(`bytes.length=${bytes.length} exceeds ${LIMITS.fileSizeBytes}`);
      }
      await sendRequest('PUT', `${serverUrl}/${path}`, await getIdToken(), { bytes, onProgress, signal });
      onProgress(bytes.length);
    },
    async getUrl(path) {
      const token = await sendRequest('POST', `${serverUrl}/${path}/download-token`, await getIdToken());
      return `${serverUrl}/downloads/${token}`;
    },
    async remove(path) {
      await sendRequest('DELETE', `${serverUrl}/${path}`, await getIdToken());
    },
  };
}
