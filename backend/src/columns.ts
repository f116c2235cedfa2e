/**
 * Growing lists that live outside the JavaScript heap. V8 lets its heap reach four times what is
 * alive in it, so an index made of objects and strings would cost several times its size.
 */
const FIRST_CAPACITY = 64;

export class NumberColumn {
  length = 0;
  private values = new Float64Array(FIRST_CAPACITY);

  push(value: number): void {
    if (this.length === this.values.length) {
      const roomier = new Float64Array(2 * this.length);
      roomier.set(this.values);
      this.values = roomier;
    }
    this.values[this.length++] = value;
  }

  at(row: number): number {
    return this.values[row]!;
  }

  /** `order` names each row once. */
  reorder(order: number[]): void {
    const before = this.values.slice(0, this.length);
    order.forEach((from, to) => (this.values[to] = before[from]!));
  }
}

export class TextColumn {
  private bytes = Buffer.alloc(FIRST_CAPACITY);
  private used = 0;
  private readonly ends = new NumberColumn();

  push(text: string): void {
    // UTF-8 needs at most three bytes for each UTF-16 unit.
    const needed = this.used + 3 * text.length;
    if (needed > this.bytes.length) {
      const roomier = Buffer.alloc(2 * needed);
      roomier.set(this.bytes);
      this.bytes = roomier;
    }
    this.used += this.bytes.write(text, this.used);
    this.ends.push(this.used);
  }

  at(row: number): string {
    return this.bytes.toString('utf8', row === 0 ? 0 : this.ends.at(row - 1), this.ends.at(row));
  }

  /** Every text, end to end: one call where `at` would take one for each. */
  joined(): string {
    return this.bytes.toString('utf8', 0, this.used);
  }
}
