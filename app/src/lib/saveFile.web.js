import { fetchFile } from './api';

/** Downloads a file that only the signed-in user may read, under this name. */
export async function saveFile(path, name) {
  const { bytes, type } = await fetchFile(path);
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
