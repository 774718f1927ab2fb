import type { Request } from 'express';

import { getMapRef, getMemberRef } from '@/functions/src/shared/maps';
import { canEditContent } from '@/src/lib/model/mapInfo';
import type { RecordFields } from '@/src/lib/model/records';

import type { AdminClient } from '../adminClient';

const ID_PATTERN = /^[\w-]{1,128}$/;

export type FileParams = { mapId: string; attachmentId: string };

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Resolves with the user id in the request's Firebase ID token. */
export async function authenticateRequest({ auth }: AdminClient, request: Request): Promise<string> {
  try {
    const { uid } = await auth.verifyIdToken(request.get('Authorization')?.replace(/^Bearer /, '') ?? '');
    return uid;
  } catch {
    throw new HttpError(401, 'The Authorization header holds no valid ID token');
  }
}

/** Any active member may read an attachment. Only its uploader may write it, and only while able to edit. */
export async function authorizeAccess(
  { db }: AdminClient,
  userId: string,
  { mapId, attachmentId }: FileParams,
  access: 'read' | 'write',
): Promise<RecordFields<'attachments'>> {
  if (!ID_PATTERN.test(mapId) || !ID_PATTERN.test(attachmentId)) {
    throw new HttpError(400, `mapId and attachmentId must match ${ID_PATTERN}`);
  }
  const [memberSnapshot, attachmentSnapshot] = await Promise.all([
    getMemberRef(db, mapId, userId).get(),
    getMapRef(db, mapId).collection('attachments').doc(attachmentId).get(),
  ]);
  const member = memberSnapshot.data();
  const attachment = attachmentSnapshot.data() as RecordFields<'attachments'> | undefined;
  if (member?.status !== 'active') throw new HttpError(403, `The caller is not a member of mapId=${mapId}`);
  if (!attachment) throw new HttpError(404, `attachmentId=${attachmentId} has no record`);
  if (access === 'write' && !(canEditContent(member.role) && attachment.uploaderId === userId)) {
    throw new HttpError(403, `attachmentId=${attachmentId} is writable only by the editor who attached it`);
  }
  return attachment;
}
