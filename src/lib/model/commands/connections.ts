import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { acceptCommand, refuseCommand, type CommandResult } from '../commandResult';
import type { MapDocument } from '../mapDocument';
import { createRecordPatch, deleteRecordPatch, updateRecordPatch } from '../patch';
import { getConnectionId } from '../records';
import { REFUSALS } from './refusals';

const CONNECTION_MISSING = refuseCommand('That connection has been deleted.');
const LABEL_TOO_LONG = refuseCommand(`A label holds up to ${LIMITS.connectionLabelLength} characters.`);

export const connectionLabelSchema = z
  .string()
  .trim()
  .refine((label) => label.length <= LIMITS.connectionLabelLength, LABEL_TOO_LONG.message);

export function addConnection(document: MapDocument, fromTopicId: string, toTopicId: string): CommandResult {
  if (fromTopicId === toTopicId) return refuseCommand('Pick a different topic to connect to.');
  if (!document.getTopic(fromTopicId) || !document.getTopic(toTopicId)) return REFUSALS.topicMissing;
  const id = getConnectionId(fromTopicId, toTopicId);
  if (document.getConnection(id)) return refuseCommand('These topics are already connected.');
  return acceptCommand([createRecordPatch('connections', id, { fromTopicId, toTopicId })]);
}

export function setConnectionLabel(
  document: MapDocument,
  connectionId: string,
  label: string,
): CommandResult {
  const connection = document.getConnection(connectionId);
  if (!connection) return CONNECTION_MISSING;
  if (label.length > LIMITS.connectionLabelLength) return LABEL_TOO_LONG;
  return acceptCommand(
    connection.label === label ? [] : [updateRecordPatch('connections', connectionId, { label })],
  );
}

export function deleteConnection(document: MapDocument, connectionId: string): CommandResult {
  if (!document.getConnection(connectionId)) return CONNECTION_MISSING;
  return acceptCommand([deleteRecordPatch('connections', connectionId)]);
}
