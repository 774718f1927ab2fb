import { ServerError } from '@/src/lib/sync/syncServer';

import { waitForDelay } from './clocks';

const REQUEST_METHODS = [
  'createMap',
  'touchMap',
  'commit',
  'fetchTime',
  'fetchRole',
  'fetchTopic',
  'fetchRecords',
];
const LISTENER_METHODS = ['watchRole', 'watchMap', 'watchRecords'];

/** Longer than the engine's timeout, so the request reaches the server after its retry. */
const STALL_MS = 25_000;

export const NO_FAULTS = {
  maxLatencyMs: 10,
  lostReplyRate: 0,
  stallRate: 0,
  listenerErrorRate: 0,
  isStreamHung: false,
};

/** A proxy between one app process and a SyncServer that adds latency, outages, lost replies and stalls. */
export class SimulatedNetwork {
  readonly server;
  private readonly subscriptions = new Set<{ resume: () => void; suspend: () => void }>();
  private readonly connectionListeners = new Set<() => void>();

  constructor(
    private readonly options: { server; baseClock; processClock; random; faults },
    private isOnline: boolean,
  ) {
    this.server = {
      ...Object.fromEntries(REQUEST_METHODS.map((name) => [name, (...args) => this.sendRequest(name, args)])),
      ...Object.fromEntries(
        LISTENER_METHODS.map((name) => [
          name,
          (target, observer) => this.addListener(name, target, observer),
        ]),
      ),
      watchConnection: (listener) => this.watchConnection(listener),
      resetConnection: async () => {
        options.faults.isStreamHung = false;
      },
    };
  }

  /** Like Firestore's, listeners are silent while offline and resume by themselves. */
  setOnline(isOnline: boolean) {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.subscriptions.forEach(({ resume, suspend }) => (isOnline ? resume() : suspend()));
    this.connectionListeners.forEach((notifyListener) => notifyListener());
  }

  private getLatencyMs() {
    return this.options.random.nextInteger(1, this.options.faults.maxLatencyMs);
  }

  private async sendRequest(name: string, args: unknown[]) {
    const { server, baseClock, processClock, random, faults } = this.options;
    const wasOnline = this.isOnline;
    let outcome;
    if (wasOnline) {
      // On the base clock, because a request in flight outlives a crash of its sender.
      await waitForDelay(baseClock, random.nextBoolean(faults.stallRate) ? STALL_MS : this.getLatencyMs());
      [outcome] = await Promise.allSettled([server[name](...args)]);
    }
    await waitForDelay(processClock, this.getLatencyMs());
    if (!wasOnline || !this.isOnline || random.nextBoolean(faults.lostReplyRate)) {
      throw new ServerError('transient', `No reply to ${name}`);
    }
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  private addListener(name: string, target, observer) {
    const { server, processClock, random, faults } = this.options;
    let unsubscribe = () => {};
    let lastDelivery = Promise.resolve();
    const deliverInOrder = (callback) => {
      const latency = waitForDelay(processClock, this.getLatencyMs());
      lastDelivery = Promise.all([lastDelivery, latency]).then(() => {
        if (this.subscriptions.has(subscription)) callback();
      });
    };
    const removeListener = () => {
      this.subscriptions.delete(subscription);
      unsubscribe();
    };
    const failListener = (error) => {
      removeListener();
      observer.error(error);
    };
    const deliverValue = (value) =>
      random.nextBoolean(faults.listenerErrorRate)
        ? failListener(new ServerError('transient', `${name} failed`))
        : observer.next(value);
    const subscription = {
      resume: () => {
        unsubscribe = server[name](target, {
          next: (value) => deliverInOrder(() => deliverValue(value)),
          error: (error) => deliverInOrder(() => failListener(error)),
        });
      },
      suspend: () => unsubscribe(),
    };
    this.subscriptions.add(subscription);
    // A stalled listener delivers nothing until the next reconnect.
    if (this.isOnline && !faults.isStreamHung && !random.nextBoolean(faults.stallRate)) subscription.resume();
    return removeListener;
  }

  private watchConnection(listener) {
    const notifyListener = () =>
      this.options.processClock.schedule(() => {
        if (this.connectionListeners.has(notifyListener)) listener(this.isOnline);
      }, this.getLatencyMs());
    this.connectionListeners.add(notifyListener);
    notifyListener();
    return () => this.connectionListeners.delete(notifyListener);
  }
}
