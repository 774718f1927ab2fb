import { getOpId, getOpTarget, getTargetKey, type Change, type PendingOp } from '../queue/pendingOp';
import type { RowStore } from '../storage/rowStore';
import { recoveredRowSchema, splitIntoChunks, type RecoveredRow } from '../storage/storedFormats';
import type { WriteBuffer } from '../storage/writeBuffer';
import type { SyncDependencies } from '../syncDependencies';

const RECOVERED_PREFIX = 'recovered/';

export type RecoveredReason = RecoveredRow['reason'];

/** Changes that are restored, copied or discarded together. */
export interface RecoveredEdit {
  id: string;
  mapId: string;
  mapTitle: string;
  reason: RecoveredReason;
  /** Device time of the last change. */
  editedAt: number;
  changes: Change[];
}

/** Ops that were lost with access to a map form one edit. Other ops form one edit per record. */
function getEditId({ mapId, reason, ops: [firstOp] }: RecoveredRow): string {
  const targetKey = firstOp && reason !== 'access-lost' ? getTargetKey(getOpTarget(firstOp)) : '';
  return `${mapId}/${reason}/${targetKey}`;
}

/** This user's edits that did not take effect. They are kept on the device, so they outlast access to the map. */
export class RecoveredStore {
  /** A discarded row stays as null, so that a concurrent load cannot bring it back. */
  private readonly rowsByKey = new Map<string, RecoveredRow | null>();
  private edits: RecoveredEdit[] | undefined;
  private lastIndex = 0;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly rows: RowStore,
    private readonly writeBuffer: WriteBuffer,
    private readonly onChange: () => void,
  ) {}

  /** Newest first. Returns the same array until the edits change. */
  getEdits = (): readonly RecoveredEdit[] => (this.edits ??= this.groupRows());

  /** Reads the rows that earlier launches and other tabs stored. */
  async loadNewRows(): Promise<void> {
    const keys = (await this.rows.listKeys(RECOVERED_PREFIX)).filter((key) => !this.rowsByKey.has(key));
    if (keys.length === 0) return;
    for (const [key, row] of await this.rows.readRows(keys, recoveredRowSchema)) {
      if (!this.rowsByKey.has(key)) this.rowsByKey.set(key, row);
      this.lastIndex = Math.max(this.lastIndex, row.index);
    }
    this.handleChange();
  }

  async addOps(
    { mapId, mapTitle }: Pick<RecoveredRow, 'mapId' | 'mapTitle'>,
    ops: readonly PendingOp[],
    reason: RecoveredReason,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(ops)) {
      this.lastIndex += 1;
      const key = `${RECOVERED_PREFIX}${reason}/${getOpId(chunk[0])}`;
      this.setRow(key, { mapId, mapTitle, reason, index: this.lastIndex, ops: chunk });
    }
    await this.writeBuffer.flush();
    this.handleChange();
    this.dependencies.showNotice(reason === 'topic-deleted' ? reason : 'changes-refused');
  }

  async discardEdit(editId: string): Promise<void> {
    for (const [key, row] of this.rowsByKey) {
      if (row && getEditId(row) === editId) this.setRow(key, null);
    }
    this.handleChange();
    await this.writeBuffer.flush();
  }

  private setRow(key: string, row: RecoveredRow | null): void {
    this.rowsByKey.set(key, row);
    this.writeBuffer.setRow(key, row);
  }

  private handleChange(): void {
    this.edits = undefined;
    this.onChange();
  }

  private groupRows(): RecoveredEdit[] {
    const rows = [...this.rowsByKey.values()].filter((row) => row !== null);
    const editsById = new Map<string, RecoveredEdit>();
    for (const row of rows.sort((first, second) => first.index - second.index)) {
      const { mapId, mapTitle, reason } = row;
      const id = getEditId(row);
      const edit = editsById.get(id) ?? { id, mapId, mapTitle, reason, editedAt: 0, changes: [] };
      editsById.set(id, edit);
      for (const { change, createdAt } of row.ops) {
        edit.changes.push(change);
        edit.editedAt = createdAt;
      }
    }
    return [...editsById.values()].reverse();
  }
}
