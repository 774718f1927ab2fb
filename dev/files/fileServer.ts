import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';

import { LIMITS } from '@/constants/limits';
import type { Clock } from '@/functions/src/shared/context';
import { BINARY_MIME } from '@/src/lib/model/mimeTypes';
import { getAttachmentPath } from '@/src/lib/model/records';

import type { AdminClient } from '../adminClient';
import { getDiskPath } from './diskPath';
import { DownloadTokens } from './downloadTokens';
import { authenticateRequest, authorizeAccess, HttpError, type FileParams } from './fileAccess';

const FILE_ROUTE = '/maps/:mapId/attachments/:attachmentId';
/** With these, a browser saves the response whatever it holds, and never renders it. */
const DOWNLOAD_HEADERS = {
  'Content-Type': BINARY_MIME,
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-store',
};

async function writeFileAtomically(filePath: string, bytes: Buffer): Promise<void> {
  const temporaryPath = path.join(path.dirname(filePath), `${randomUUID()}.tmp`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}

const sendError: ErrorRequestHandler = (error: Error & { status?: number }, _request, response, _next) => {
  if (error.status === undefined) console.error(error);
  response.status(error.status ?? 500).json({ error: error.message });
};

/** `directory` defaults to the setting FILES_DIRECTORY. */
export function createFileServer(admin: AdminClient, clock: Clock, directory?: string): Express {
  const downloadTokens = new DownloadTokens(clock);
  const getFilePath = ({ mapId, attachmentId }: FileParams): string =>
    getDiskPath(getAttachmentPath(mapId, attachmentId), directory);
  const requireReadableFile = async (userId: string, file: FileParams): Promise<void> => {
    await authorizeAccess(admin, userId, file, 'read');
    if (!existsSync(getFilePath(file)))
      throw new HttpError(404, `attachmentId=${file.attachmentId} has no bytes`);
  };

  const app = express();
  // Any origin is safe here: requests carry a bearer token, never a cookie.
  app.use(cors());
  app.use(express.raw({ type: () => true, limit: LIMITS.fileSizeBytes, inflate: false }));

  app.put(FILE_ROUTE, async (request, response) => {
    const userId = await authenticateRequest(admin, request);
    const { sizeBytes } = await authorizeAccess(admin, userId, request.params, 'write');
    const bytes: Buffer = request.body ?? Buffer.alloc(0);
    if (bytes.length !== sizeBytes)
      throw new HttpError(400, `Expected ${sizeBytes} bytes, got ${bytes.length}`);
    await writeFileAtomically(getFilePath(request.params), bytes);
    response.sendStatus(204);
  });

  app.delete(FILE_ROUTE, async (request, response) => {
    const userId = await authenticateRequest(admin, request);
    const { status } = await authorizeAccess(admin, userId, request.params, 'write');
    if (status === 'ready') throw new HttpError(403, "Only the server's purge removes a finished upload");
    await rm(getFilePath(request.params), { force: true });
    response.sendStatus(204);
  });

  app.post(`${FILE_ROUTE}/download-token`, async (request, response) => {
    const userId = await authenticateRequest(admin, request);
    await requireReadableFile(userId, request.params);
    response.type('text').send(downloadTokens.issueToken(userId, request.params));
  });

  app.get('/downloads/:token', async (request, response) => {
    const { userId, file } = downloadTokens.requireGrant(request.params.token);
    await requireReadableFile(userId, file);
    response.set(DOWNLOAD_HEADERS).send(await readFile(getFilePath(file)));
  });

  return app.use(sendError);
}
