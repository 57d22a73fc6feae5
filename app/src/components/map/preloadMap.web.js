const workerUrlOf = (library) => `/maplibre-gl-worker.mjs?v=${library.getVersion()}`;

/** The library is a third of the app's weight, so the screen shows without waiting for it. */
export async function loadMapLibre() {
  const library = await import('maplibre-gl');
  library.setWorkerUrl(workerUrlOf(library));
  return library;
}

/** Fetches the map's code ahead of the first map. */
export async function preloadMap() {
  const worker = await fetch(workerUrlOf(await loadMapLibre()));
  await worker.blob();
}
