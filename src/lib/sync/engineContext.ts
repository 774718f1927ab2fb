import { OpLog } from './queue/opLog';
import { RecoveredStore } from './recovered/recoveredStore';
import { CopyCatalog } from './storage/copyCatalog';
import { RowStore } from './storage/rowStore';
import { WriteBuffer } from './storage/writeBuffer';
import type { SyncDependencies } from './syncDependencies';

/** The dependencies and stores that all maps of one account share. */
export interface EngineContext extends SyncDependencies {
  rows: RowStore;
  copies: CopyCatalog;
  writeBuffer: WriteBuffer;
  opLog: OpLog;
  recovered: RecoveredStore;
}

export function createEngineContext(dependencies: SyncDependencies, onChange: () => void): EngineContext {
  const rows = new RowStore(dependencies);
  const copies = new CopyCatalog(rows);
  const writeBuffer = new WriteBuffer(dependencies, rows, copies, onChange);
  const opLog = new OpLog(dependencies, rows, writeBuffer);
  const recovered = new RecoveredStore(dependencies, rows, writeBuffer, onChange);
  return { ...dependencies, rows, copies, writeBuffer, opLog, recovered };
}
