import { waitForDelay } from './clocks';

const STORAGE_LATENCY_MS = 1;

/** The storage and locks of a phone or a browser profile. They outlive the app's processes. */
export class SimulatedDevice {
  readonly rows = new Map<string, string>();
  /** In UTF-16 units. */
  capacity = Infinity;
  writtenLength = 0;
  private readonly lockOwners = new Map<string, object>();

  get usedLength() {
    return [...this.rows.values()].reduce((length, json) => length + json.length, 0);
  }

  findKeys(substring: string) {
    return [...this.rows.keys()].filter((key) => key.includes(substring));
  }

  /** Rows are written one at a time, so that a crash can fall between two of them. */
  createStorage(processClock) {
    const waitForDisk = () => waitForDelay(processClock, STORAGE_LATENCY_MS);
    return {
      getAllKeys: () => waitForDisk().then(() => [...this.rows.keys()]),
      multiGet: (keys) => waitForDisk().then(() => keys.map((key) => [key, this.rows.get(key) ?? null])),
      multiSet: async (entries) => {
        for (const [key, json] of entries) {
          await waitForDisk();
          this.writeRow(key, json);
        }
      },
      multiRemove: async (keys) => {
        for (const key of keys) {
          await waitForDisk();
          this.rows.delete(key);
        }
      },
    };
  }

  async tryAcquireLock(owner: object, name: string) {
    if (this.lockOwners.has(name)) return null;
    this.lockOwners.set(name, owner);
    return () => this.lockOwners.get(name) === owner && this.lockOwners.delete(name);
  }

  releaseLocks(owner: object) {
    for (const [name, lockOwner] of this.lockOwners) {
      if (lockOwner === owner) this.lockOwners.delete(name);
    }
  }

  private writeRow(key: string, json: string) {
    const growth = json.length - (this.rows.get(key)?.length ?? 0);
    if (growth > 0 && this.capacity < Infinity && this.usedLength + growth > this.capacity) {
      throw new Error(`Storage capacity=${this.capacity} exceeded`);
    }
    this.rows.set(key, json);
    this.writtenLength += json.length;
  }
}
