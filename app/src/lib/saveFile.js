import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSignOut } from '../store/session';
import { fetchFile } from './api';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** Hands a file that only the signed-in user may read to the share sheet, which can also save it. */
export async function saveFile(path, name) {
  const { bytes, type } = await fetchFile(path);
  const file = new File(downloads(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type });
}

// The other app may read a file long after the sheet has closed, so it stays until sign-out.
onSignOut(() => downloads().exists && downloads().delete());
