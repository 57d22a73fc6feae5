/** A problem that the person running the server can mend. Its message is printed as it is. */
export class RegionError extends Error {
  name = 'RegionError';
}

export const HOW_TO_MEND =
  'Restore the file, or run "npm run region:download" to fetch a fresh region.';

/** Runs `read`, and blames `file` for whatever goes wrong in it. */
export async function readingSource(file, read) {
  try {
    return await read();
  } catch (cause) {
    if (cause instanceof RegionError) throw cause;
    throw new RegionError(`The map file ${file} cannot be read: ${cause.message}. ${HOW_TO_MEND}`, {
      cause,
    });
  }
}
