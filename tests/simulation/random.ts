/** A seeded pseudo-random generator (mulberry32). */
export class Random {
  constructor(private state: number) {}

  /** In [0, 1). */
  nextFraction() {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number) {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability = 0.5) {
    return this.nextFraction() < probability;
  }

  nextId = () => this.nextFraction().toString(16).slice(2) + this.nextInteger(0, 0xffff).toString(16);

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)];
  }
}
