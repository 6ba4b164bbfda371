const ITEMS_PER_BATCH = 2000;

/** A list of plain data, held as JSON outside the JavaScript heap in a fraction of the memory. */
export class PackedList<Item> implements Iterable<Item> {
  private readonly batches: Buffer[] = [];
  private readonly latest: Item[] = [];

  push(item: Item): void {
    if (this.latest.push(item) < ITEMS_PER_BATCH) return;
    this.batches.push(Buffer.from(JSON.stringify(this.latest.splice(0))));
  }

  *[Symbol.iterator](): Generator<Item> {
    for (const batch of this.batches) yield* JSON.parse(batch.toString()) as Item[];
    yield* this.latest;
  }
}
