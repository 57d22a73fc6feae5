// The compiled form, shared by the code that writes it and the code that searches it.

/**
 * The arcs of vertex v are `firstArc[v]` to `firstArc[v + 1] - 1`, and lead to higher vertices or
 * within the core. `arcs` holds three numbers for each: (other vertex << 2 | AWAY | TOWARD), cost
 * and time, in milliseconds. `halves` holds two: for a shortcut, the arcs from its middle vertex
 * to v and to the other vertex; for a plain arc, ~move for the move that leads away from v.
 */
export const AWAY = 1;
export const TOWARD = 2;

/** Bits of `edgeFlags`. */
export const FORWARD = 1;
export const BACKWARD = 2;
export const CAN_STOP = 4;

/** Shapes are steps of 1e-5 degree, the unit of an encoded polyline, in 16 bits. */
export const UNITS_PER_DEGREE = 1e5;
