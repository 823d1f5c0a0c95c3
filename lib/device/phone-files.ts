import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from './device';
import { pickFile } from './pick-file';

/** The receiving app may read a file long after the share sheet has closed, so they are kept until sign-out. */
const sharedFolder = () => new Directory(Paths.cache, 'shared');

function fileToShare(name: string) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  return new File(folder, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
}

export const phoneFiles: Device['files'] = {
  pick: pickFile,
  read: (uri) => new File(uri).arrayBuffer(),
  async shareFile({ name, mimeType, bytes }) {
    const file = fileToShare(name);
    file.create({ overwrite: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async shareUrl({ name, mimeType, url }) {
    const file = await File.downloadFileAsync(url, fileToShare(name), { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
};

export async function deleteSharedFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
