import { UndoHistory } from '@/src/lib/model/undo/undoHistory';
import { SyncEngine } from '@/src/lib/sync/syncEngine';

import { ProcessClock } from './clocks';
import { SimulatedDevice } from './simulatedDevice';
import { NO_FAULTS, SimulatedNetwork } from './simulatedNetwork';

/** A crash may lose an edit whose write to storage was still in progress, and no other. */
const MAX_STORAGE_WRITE_MS = 50;

/** One app install or browser tab, running the real engine and undo history. */
export class SimulatedClient {
  readonly userId: string;
  readonly device: SimulatedDevice;
  readonly faults;
  readonly notices: string[] = [];
  readonly errors: unknown[] = [];
  readonly submissions: { mapId: string; patch; submittedAt: number; mayBeLost?: boolean }[] = [];
  engine: SyncEngine | null = null;
  session = null;
  history: UndoHistory | null = null;
  clock: ProcessClock;
  isOnline = true;
  private network: SimulatedNetwork;

  constructor(private readonly options: { userId: string; server; baseClock; random; device?; faults? }) {
    this.userId = options.userId;
    this.device = options.device ?? new SimulatedDevice();
    this.faults = { ...NO_FAULTS, ...options.faults };
  }

  get document() {
    return this.session.document;
  }

  get status() {
    return this.session.getStatus();
  }

  launch() {
    const { server, baseClock, random } = this.options;
    const processClock = new ProcessClock(baseClock);
    this.clock = processClock;
    this.network = new SimulatedNetwork(
      { server, baseClock, processClock, random, faults: this.faults },
      this.isOnline,
    );
    this.engine = new SyncEngine({
      userId: this.userId,
      server: this.network.server,
      storage: this.device.createStorage(processClock),
      clock: processClock,
      generateId: random.nextId,
      tryAcquireLock: (name) => this.device.tryAcquireLock(processClock, name),
      showNotice: (notice) => this.notices.push(notice),
      reportError: (error) => this.errors.push(error),
    });
    void this.engine.start(this.isOnline);
  }

  /** Ends the process at once, with no chance to save. */
  crash() {
    if (!this.engine) return;
    this.clock.kill();
    this.network.setOnline(false);
    this.device.releaseLocks(this.clock);
    for (const submission of this.submissions) {
      submission.mayBeLost ||= this.options.baseClock.now() - submission.submittedAt < MAX_STORAGE_WRITE_MS;
    }
    this.engine = this.session = this.history = null;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (this.engine) this.network.setOnline(isOnline);
  }

  openMap(mapId: string) {
    this.closeMap();
    this.session = this.engine.openMap(mapId);
    this.history = new UndoHistory(this.document, (patches) => {
      this.recordSubmissions(mapId, patches);
      this.session.submit(patches);
    });
  }

  closeMap() {
    this.session?.release();
    this.session = this.history = null;
  }

  /** Submits a command's patches as one undo step, unless the command was refused. */
  execute(result) {
    if (result.ok) this.history.commit(result.patches);
  }

  recordSubmissions(mapId: string, patches) {
    const submittedAt = this.options.baseClock.now();
    patches.forEach((patch) => this.submissions.push({ mapId, patch, submittedAt }));
  }
}
