/** Optimising PostgreSQL's WebAssembly costs seconds, which a process as short as a test never gains back. */
export const QUICK_WASM = '--liftoff-only';
