import type { Entity } from '@/src/lib/model/records';

import type { SyncServer } from '../syncServer';

/** The most records that a scan reads of one commit. */
const SCAN_PAGE_SIZE = 20;

export interface CommitRange {
  mapId: string;
  entity: Entity;
  /** Exclusive. */
  startTime: number;
  /** Inclusive. */
  endTime: number;
}

/** A commit's records share one `updatedAt`, so each page skips the rest of the previous page's last commit. */
export async function fetchCommitTimes(
  server: SyncServer,
  { mapId, entity, startTime, endTime }: CommitRange,
): Promise<number[]> {
  const commitTimes: number[] = [];
  let updatedAt = startTime;
  while (updatedAt < endTime) {
    const page = await server.fetchRecords({ mapId, entity, after: { updatedAt }, limit: SCAN_PAGE_SIZE });
    commitTimes.push(...page.commitTimes);
    if (!page.isFull) break;
    updatedAt = page.end.updatedAt;
  }
  return commitTimes.filter((commitTime) => commitTime <= endTime);
}
