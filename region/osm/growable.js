/** A typed array that grows as values are pushed. */
export class Growable {
  length = 0;

  constructor(Type) {
    this.values = new Type(1024);
  }

  push(value) {
    if (this.length === this.values.length) {
      const larger = new this.values.constructor(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  toArray() {
    return this.values.slice(0, this.length);
  }
}
