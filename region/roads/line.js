import { UNITS_PER_DEGREE } from './layout.js';

const MAX_BYTES_PER_POINT = 12;

function writeNumber(bytes, at, number) {
  let value = (number << 1) ^ (number >> 31);
  for (; value >= 32; value >>= 5) bytes[at++] = (value & 31) + 95;
  bytes[at] = value + 63;
  return at + 1;
}

/**
 * Writes an encoded polyline. Shapes are stored as the steps that the format wants, so a route's
 * line is made without a list of points, several times faster than through a library.
 */
export class LineWriter {
  #bytes = Buffer.alloc(1 << 16);
  #length = 0;
  #points = 0;
  #lat = 0;
  #lng = 0;

  constructor({ origins, firstStep, steps }) {
    Object.assign(this, { origins, firstStep, steps });
  }

  #makeRoom(points) {
    const needed = this.#length + points * MAX_BYTES_PER_POINT;
    if (needed > this.#bytes.length) this.#bytes = Buffer.concat([this.#bytes], 2 * needed);
  }

  #stepTo(lat, lng) {
    this.#makeRoom(1);
    this.#length = writeNumber(this.#bytes, this.#length, lat - this.#lat);
    this.#length = writeNumber(this.#bytes, this.#length, lng - this.#lng);
    this.#lat = lat;
    this.#lng = lng;
    this.#points++;
  }

  #lineTo(lat, lng) {
    if (this.#points === 0 || lat !== this.#lat || lng !== this.#lng) this.#stepTo(lat, lng);
  }

  addPoint({ lat, lng }) {
    this.#lineTo(Math.round(lat * UNITS_PER_DEGREE), Math.round(lng * UNITS_PER_DEGREE));
  }

  /** Adds the points of a move between two spots on its edge. A null spot is the move's own end. */
  addPart(move, fromSpot, toSpot) {
    const edge = move >> 1;
    const [low, high] = move & 1 ? [toSpot, fromSpot] : [fromSpot, toSpot];
    const points = [];
    let [lat, lng] = [this.origins[2 * edge], this.origins[2 * edge + 1]];
    if (!low) points.push([lat, lng]);
    for (let at = this.firstStep[edge]; at < (high?.step ?? this.firstStep[edge + 1]); at += 2) {
      lat += this.steps[at];
      lng += this.steps[at + 1];
      if (!low || at >= low.step) points.push([lat, lng]);
    }
    if (fromSpot) this.addPoint(fromSpot);
    for (const point of move & 1 ? points.reverse() : points) this.#lineTo(point[0], point[1]);
    if (toSpot) this.addPoint(toSpot);
  }

  /** Adds whole moves, the first of which starts where the line now ends. */
  addMoves(moves) {
    const { firstStep, steps } = this;
    for (let i = 0; i < moves.length; i++) {
      const start = firstStep[moves[i] >> 1];
      const count = (firstStep[(moves[i] >> 1) + 1] - start) >> 1;
      this.#makeRoom(count);
      const bytes = this.#bytes;
      const sign = moves[i] & 1 ? -1 : 1;
      let length = this.#length;
      let north = 0;
      let east = 0;
      let at = sign > 0 ? start : start + 2 * count - 2;
      for (let left = count; left > 0; left--, at += 2 * sign) {
        const lat = Math.imul(sign, steps[at]);
        const lng = Math.imul(sign, steps[at + 1]);
        length = writeNumber(bytes, writeNumber(bytes, length, lat), lng);
        north += lat;
        east += lng;
      }
      this.#length = length;
      this.#lat += north;
      this.#lng += east;
      this.#points += count;
    }
  }

  /** The line so far, with two points at least. The writer is then empty. */
  finish() {
    if (this.#points === 1) this.#stepTo(this.#lat, this.#lng);
    const text = this.#bytes.toString('latin1', 0, this.#length);
    this.#length = this.#points = this.#lat = this.#lng = 0;
    return text;
  }
}
