import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PickedFile, SharedFile } from '@/services/services';

/** Any type can be picked, since file providers disagree on the MIME type of JSON. */
export async function pickDeviceFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return file && { byteCount: file.size, readBytes: () => file.bytes() };
}

export async function shareDeviceFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // The receiving app may still be reading when shareAsync resolves, so the next export cleans up.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
