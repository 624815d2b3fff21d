import { CachesDirectoryPath, exists, unlink } from '@dr.pogodin/react-native-fs';

/** Holds exported documents. Android's share provider exposes only the cache directory. */
export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toPath(uri: string): string {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

/** Removes a file or directory; `unlink` alone rejects when it does not exist. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
