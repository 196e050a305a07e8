/** A seeded linear congruential generator (the constants of Numerical Recipes). */
export class Random {
  private state: number;

  constructor(seed: number) {
    // Spreads consecutive seeds over the state space.
    this.state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  }

  /** Returns a number from 0, inclusive, to 1, exclusive. */
  nextFraction(): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return this.state / 2 ** 32;
  }

  nextInteger(limit: number): number {
    return Math.floor(this.nextFraction() * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.nextInteger(items.length)];
  }
}
