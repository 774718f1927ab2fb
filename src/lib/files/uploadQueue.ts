import { createStore } from 'zustand/vanilla';

import { updateRecordPatch } from '@/src/lib/model/patch';
import { getAttachmentPath, type AttachmentStatus } from '@/src/lib/model/records';
import type { FileStore } from '@/src/lib/services/fileStore';
import type { MapSession } from '@/src/lib/sync/mapSessionTypes';
import { systemClock, withTimeout } from '@/src/lib/sync/timing';

import { getFileKey, type FileRef } from './fileRef';
import { SessionPool } from './sessionPool';
import type { StoredTable } from './storedTable';
import { uploadFile } from './uploadFile';
import { getJobState, INACTIVE_RETENTION_MS, type JobState, type UploadJob } from './uploadJob';

interface UploadQueueOptions {
  fileStore: FileStore | undefined;
  table: StoredTable<UploadJob>;
  openMap(mapId: string): MapSession;
  loadBytes(job: UploadJob): Promise<Uint8Array>;
  getIsOnline(): boolean;
  reportError(error: unknown): void;
}

export interface UploadQueueState {
  /** Keyed by getFileKey. */
  jobStates: ReadonlyMap<string, JobState>;
  progress: { key: string; sentBytes: number } | null;
}

const UNSUCCESSFUL_STATES: readonly JobState[] = ['failed', 'deleted', 'inaccessible'];

/**
 * Uploads attachments one at a time, in the order they were added. The attachment record decides what happens
 * to a job, so cancel, retry, undo and a teammate's deletion are all ordinary edits of that record.
 */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ jobStates: new Map(), progress: null }));
  private readonly jobs = new Map<string, UploadJob>();
  private readonly jobsWithServerRecord = new WeakSet<UploadJob>();
  private readonly sessions: SessionPool;
  private jobsLoaded: Promise<void> | undefined;
  private activeUpload: { job: UploadJob; controller: AbortController } | undefined;
  private isRunning = false;
  private isReconcileScheduled = false;

  constructor(private readonly options: UploadQueueOptions) {
    this.sessions = new SessionPool(options.openMap, () => this.scheduleReconcile());
  }

  start(): void {
    this.isRunning = true;
    this.loadJobs().then(() => this.scheduleReconcile(), this.options.reportError);
  }

  stop(): void {
    this.isRunning = false;
    this.activeUpload?.controller.abort();
    this.sessions.setOpenMaps(new Set());
  }

  /** Call when the connection or the access to a map may have changed. */
  refresh = (): void => {
    this.sessions.resetDeniedMaps();
    this.scheduleReconcile();
  };

  /** Resolves once the job is persisted. It starts when the map has the attachment's record. */
  async enqueue(file: FileRef, source: FileRef): Promise<void> {
    const job = { file, source: this.resolveSource(source), createdAt: Date.now(), inactiveSince: null };
    this.jobs.set(getFileKey(file), job);
    this.refresh();
    await this.options.table.write(getFileKey(file), job);
  }

  /** A copy shares the bytes of its original until it has been uploaded. */
  resolveSource(file: FileRef): FileRef {
    return this.jobs.get(getFileKey(file))?.source ?? file;
  }

  async getSourceKeys(): Promise<Set<string>> {
    await this.loadJobs();
    return new Set([...this.jobs.values()].map((job) => getFileKey(job.source)));
  }

  /** Resolves true once the server has all `files` as ready, false as soon as one fails or is removed. */
  waitUntilUploaded(files: readonly FileRef[]): Promise<boolean> {
    const keys = files.map(getFileKey);
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(({ jobStates }) => {
        const states = keys.filter((key) => this.jobs.has(key)).map((key) => jobStates.get(key) ?? 'unknown');
        if (states.length > 0 && !states.some((state) => UNSUCCESSFUL_STATES.includes(state))) return;
        unsubscribe();
        resolve(states.length === 0);
      });
      this.scheduleReconcile();
    });
  }

  private loadJobs(): Promise<void> {
    this.jobsLoaded ??= this.options.table.readAll().then((jobs) => {
      jobs.sort((first, second) => first.createdAt - second.createdAt);
      jobs.forEach((job) => this.jobs.set(getFileKey(job.file), job));
    });
    return this.jobsLoaded;
  }

  /** Deferred, because reconcileJobs submits patches and its triggers run inside another submit. */
  private scheduleReconcile(): void {
    if (this.isReconcileScheduled) return;
    this.isReconcileScheduled = true;
    queueMicrotask(() => {
      this.isReconcileScheduled = false;
      if (this.isRunning) this.reconcileJobs();
    });
  }

  private reconcileJobs(): void {
    this.sessions.setOpenMaps(new Set([...this.jobs.values()].map((job) => job.file.mapId)));
    const jobStates = new Map<string, JobState>();
    for (const [key, job] of this.jobs) {
      const session = this.sessions.getSession(job.file.mapId);
      const state = session ? getJobState(job, session) : 'inaccessible';
      jobStates.set(key, state);
      const isQueued = session !== undefined && (state === 'pending' || state === 'uploading');
      const canUpload = isQueued && this.isConnected(session);
      if (job === this.activeUpload?.job) {
        if (!canUpload) this.activeUpload.controller.abort();
      } else if (canUpload && !this.activeUpload) {
        this.runJob(job, session).catch(this.options.reportError);
      } else if (isQueued && state === 'uploading' && !this.activeUpload) {
        // The transfer was interrupted by a lost connection or by closing the app.
        this.setStatus(job, session, 'pending');
      }
      this.updateRetention(key, job, state);
    }
    this.store.setState({ jobStates });
  }

  private updateRetention(key: string, job: UploadJob, state: JobState): void {
    if (state === 'unknown') return;
    const { table, reportError } = this.options;
    const isInactive = state === 'deleted' || state === 'inaccessible';
    const inactiveMs = Date.now() - (job.inactiveSince ?? Date.now());
    if (state === 'saved' || (isInactive && inactiveMs > INACTIVE_RETENTION_MS[state])) {
      this.jobs.delete(key);
      this.scheduleReconcile();
      table.remove(key).catch(reportError);
    } else if (isInactive !== (job.inactiveSince !== null)) {
      job.inactiveSince = isInactive ? Date.now() : null;
      table.write(key, job).catch(reportError);
    }
  }

  private isConnected(session: MapSession): boolean {
    return this.options.getIsOnline() && !session.getStatus().isOffline;
  }

  private setStatus(job: UploadJob, session: MapSession, status: AttachmentStatus): void {
    session.submit([updateRecordPatch('attachments', job.file.attachmentId, { status })]);
  }

  /** The FileStore authorises an upload by its record. One wait covers every record submitted so far. */
  private async waitForServerRecord(job: UploadJob, session: MapSession, signal: AbortSignal): Promise<void> {
    if (this.jobsWithServerRecord.has(job)) return;
    const submittedJobs = [...this.jobs.values()].filter(({ file }) =>
      session.document.getRecord('attachments', file.attachmentId),
    );
    const abortEvent = new Promise<false>((resolve) =>
      signal.addEventListener('abort', () => resolve(false)),
    );
    const isSaved = await Promise.race([session.waitUntilSaved(), abortEvent]);
    if (isSaved) submittedJobs.forEach((submittedJob) => this.jobsWithServerRecord.add(submittedJob));
  }

  private async runJob(job: UploadJob, session: MapSession): Promise<void> {
    const { fileStore } = this.options;
    if (!fileStore) return;
    const controller = new AbortController();
    const { signal } = controller;
    const path = getAttachmentPath(job.file.mapId, job.file.attachmentId);
    const key = getFileKey(job.file);
    this.activeUpload = { job, controller };
    try {
      await this.waitForServerRecord(job, session, signal);
      if (signal.aborted) return;
      this.setStatus(job, session, 'uploading');
      const bytes = await this.options.loadBytes(job);
      await uploadFile(
        fileStore,
        path,
        bytes,
        (sentBytes) => this.store.setState({ progress: { key, sentBytes } }),
        signal,
      );
      if (!signal.aborted) this.setStatus(job, session, 'ready');
    } catch {
      if (!signal.aborted && this.isConnected(session)) this.setStatus(job, session, 'failed');
      // If this fails too, the server's purge of the deleted record removes the bytes.
      else if (getJobState(job, session) === 'deleted')
        await withTimeout(systemClock, fileStore.remove(path)).catch(() => undefined);
    } finally {
      this.activeUpload = undefined;
      this.store.setState({ progress: null });
      this.scheduleReconcile();
    }
  }
}
