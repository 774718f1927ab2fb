import { ChangeEmitter } from '@/src/lib/model/changeEmitter';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { DEFAULT_THEME_ID, type MapInfo } from '@/src/lib/model/mapInfo';
import type { MapPatch, Patch } from '@/src/lib/model/patch';

import { SerialExecutor, waitUntil } from './concurrency';
import { ConnectionMonitor } from './connectionMonitor';
import { CopyReconciler } from './copyReconciler';
import { createEngineContext, type EngineContext } from './engineContext';
import { areFieldsEqual } from './equality';
import { MapController } from './mapController';
import type { MapSession } from './mapSessionTypes';
import { isPatch, type Change, type MapFields } from './queue/pendingOp';
import type { RecoveredEdit } from './recovered/recoveredStore';
import type { SyncDependencies } from './syncDependencies';
import { computeSyncSummary, type SyncSummary } from './syncSummary';

export interface NewMap {
  /** Also the first text of the root topic. */
  title: string;
  themeId?: string;
  patches?: readonly Patch[];
}

/** Keeps one account's maps in sync. It runs once, from `start` to `stop`. */
export class SyncEngine {
  private readonly changes = new ChangeEmitter();
  private readonly queuedPatches = new ChangeEmitter<MapPatch[]>();
  private readonly controllers = new Map<string, MapController>();
  private readonly storageScans = new SerialExecutor();
  private readonly context: EngineContext;
  private readonly connection: ConnectionMonitor;
  private readonly reconciler: CopyReconciler;
  private readonly started: Promise<void>;
  private state: 'starting' | 'running' | 'stopped' = 'starting';
  private summary: SyncSummary;

  constructor(dependencies: SyncDependencies) {
    this.context = createEngineContext(dependencies, () => this.handleChange());
    this.connection = new ConnectionMonitor(dependencies, () => this.handleConnectionChange());
    this.reconciler = new CopyReconciler(this.context, (mapId) => this.refreshCopy(mapId));
    this.started = waitUntil(this.changes.subscribe, () => this.state !== 'starting');
    this.summary = computeSyncSummary(this.context, [], false);
  }

  subscribe = this.changes.subscribe;

  /** Reports each patch once, when it enters a queue. */
  subscribeToQueuedPatches = this.queuedPatches.subscribe;

  /** This getter and the next return the same object until it changes. */
  getSummary = (): SyncSummary => this.summary;

  getRecoveredEdits = (): readonly RecoveredEdit[] => this.context.recovered.getEdits();

  /** By map id, in the order they were submitted. */
  getPendingPatches(): ReadonlyMap<string, readonly Patch[]> {
    return new Map(
      [...this.controllers.values()]
        .filter(({ queue }) => !queue.isEmpty)
        .map(({ mapId, queue }) => [
          mapId,
          queue
            .getAllOps()
            .map(({ change }) => change)
            .filter(isPatch),
        ]),
    );
  }

  async start(hasNetwork: boolean): Promise<void> {
    this.connection.start(hasNetwork);
    await this.storageScans.run(() => this.context.opLog.open()).catch(this.context.reportError);
    await this.adoptStoredWork();
    if (this.state === 'starting') this.state = 'running';
    this.handleChange();
  }

  /** Resolves once nothing more will be written to storage. Unsent ops stay stored. */
  async stop(): Promise<void> {
    this.state = 'stopped';
    this.connection.stop();
    await Promise.all([...this.controllers.values()].map((controller) => controller.stop()));
    await this.context.writeBuffer.flush();
    await this.context.rows.close();
    await this.storageScans.run(async () => this.context.opLog.close());
  }

  /** Call when the device's network changes and when the app returns to the foreground. */
  reconnect(hasNetwork: boolean): void {
    this.connection.reconnect(hasNetwork);
  }

  /** Call when the app goes to the background, where the system may end it. */
  saveOpenMaps(): void {
    this.controllers.forEach((controller) => void controller.saveCopy());
  }

  /** The caller must release the session. */
  openMap(mapId: string): MapSession {
    return this.getController(mapId).openSession(this.context.clock.now());
  }

  /** Opens a map in the background, and resolves once it is in sync, denied or known to be offline. */
  async loadMap(mapId: string): Promise<MapSession> {
    const controller = this.getController(mapId);
    const session = controller.openSession();
    await controller.waitUntilLoaded();
    return session;
  }

  /** The map's document if it is already in memory. */
  getOpenDocument(mapId: string): MapDocument | undefined {
    return this.controllers.get(mapId)?.completeDocument;
  }

  /** Resolves with the map's id once it is stored on the device. */
  async createMap({ title, themeId = DEFAULT_THEME_ID, patches = [] }: NewMap): Promise<string> {
    const mapId = this.context.generateId();
    const changes: Change[] = [{ op: 'create', entity: 'map', fields: { title } }];
    if (themeId !== DEFAULT_THEME_ID) changes.push({ op: 'update', entity: 'map', fields: { themeId } });
    await this.submitChanges(mapId, changes.concat(patches), title);
    return mapId;
  }

  /** Queues patches without loading the map, and resolves once they are stored on the device. */
  submitPatches(mapId: string, patches: readonly Patch[]): Promise<void> {
    return this.submitChanges(mapId, patches);
  }

  updateMap(mapId: string, fields: MapFields): Promise<void> {
    return this.submitChanges(mapId, [{ op: 'update', entity: 'map', fields }]);
  }

  /** Takes the user's whole list of maps. Keeps the recent ones ready to open and wipes copies of lost ones. */
  reconcileMaps(maps: readonly MapInfo[]): void {
    this.reconciler.setMaps(maps);
    if (this.connection.isOffline) return;
    this.reconciler.scheduleRun();
    this.retryOverLimitMaps();
  }

  /** Call when the plan may allow another map. */
  retryOverLimitMaps(): void {
    for (const { queue, sender } of this.controllers.values()) {
      if (queue.isOverLimit) sender.retryNow();
    }
  }

  /** Wipes the local copy of a map that the user deleted or left. A map that was never sent is deleted permanently. */
  async discardMap(mapId: string): Promise<void> {
    await this.started;
    this.controllers.get(mapId)?.discard();
    await this.context.writeBuffer.flush();
    await this.context.copies.removeCopy(mapId);
  }

  discardRecoveredEdit(editId: string): Promise<void> {
    return this.context.recovered.discardEdit(editId);
  }

  private async submitChanges(
    mapId: string,
    changes: readonly Change[],
    mapTitle = this.reconciler.findMap(mapId)?.title,
  ): Promise<void> {
    if (this.state === 'starting') await this.started;
    const controller = this.getController(mapId);
    if (mapTitle !== undefined) controller.queue.mapTitle = mapTitle;
    controller.submitChanges(changes);
    await this.context.writeBuffer.flush();
  }

  private getController(mapId: string): MapController {
    const existingController = this.controllers.get(mapId);
    if (existingController) return existingController;
    const controller: MapController = new MapController(this.context, mapId, {
      started: this.started,
      isOffline: () => this.connection.isOffline,
      submitChanges: (changes) => this.getController(mapId).submitChanges(changes),
      onChangesQueued: (changes) =>
        this.queuedPatches.emit(changes.filter(isPatch).map((patch) => ({ mapId, patch }))),
      onChange: () => this.handleChange(),
      onListenerTimeout: () => this.connection.handleListenerTimeout(),
      onIdle: () => {
        this.controllers.delete(mapId);
        void controller.stop();
      },
    });
    this.controllers.set(mapId, controller);
    if (this.state === 'stopped') void controller.stop();
    return controller;
  }

  /** Takes over the ops and recovered edits that earlier launches and closed tabs left in storage. */
  private adoptStoredWork(): Promise<void> {
    const { opLog, recovered, reportError } = this.context;
    const scanStorage = async (): Promise<void> => {
      if (this.state === 'stopped') return;
      const rows = await opLog.adoptAbandonedRows();
      for (const { mapId, mapTitle, ops } of rows) {
        const controller = this.getController(mapId);
        controller.queue.mapTitle = mapTitle;
        controller.adoptOps(ops);
      }
      if (rows.length > 0) this.controllers.forEach(({ sender }) => sender.retryNow());
      await recovered.loadNewRows();
    };
    return this.storageScans.run(scanStorage).catch(reportError);
  }

  private async refreshCopy(mapId: string): Promise<boolean> {
    const session = await this.loadMap(mapId);
    const { isOffline } = session.getStatus();
    session.release();
    return !isOffline;
  }

  private handleConnectionChange(): void {
    if (!this.connection.isOffline) {
      this.controllers.forEach((controller) => controller.handleReconnect());
      void this.adoptStoredWork();
      this.reconciler.scheduleRun();
    }
    this.controllers.forEach((controller) => controller.handleChange());
    this.handleChange();
  }

  private handleChange(): void {
    const controllers = [...this.controllers.values()];
    const summary = computeSyncSummary(this.context, controllers, this.connection.isOffline);
    if (!areFieldsEqual(summary, this.summary)) this.summary = summary;
    this.changes.emit();
  }
}
