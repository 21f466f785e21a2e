import { createHash } from 'node:crypto';

/** A sequence that depends only on its seed. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  drawNumber(min = 0, max = 1) {
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount++}`).digest();
    return min + ((max - min) * digest.readUInt32BE()) / 2 ** 32;
  }

  pickItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1) {
    const weights = items.map(getWeight);
    let remainder = this.drawNumber() * weights.reduce((sum, weight) => sum + weight);
    return items[weights.findIndex((weight) => (remainder -= weight) < 0)];
  }
}
