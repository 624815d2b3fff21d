// An in-memory @dr.pogodin/react-native-fs for the adapter tests. It rejects where iOS does.

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

/** File contents by path. */
export const files = new Map<string, string>();

function listFiles(path: string): string[] {
  return [...files.keys()].filter(file => file === path || file.startsWith(`${path}/`));
}

export const downloadFile = jest.fn();
export const mkdir = jest.fn();

export async function exists(path: string): Promise<boolean> {
  return listFiles(path).length > 0;
}

export async function writeFile(path: string, content: string): Promise<void> {
  files.set(path, content);
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  const content = files.get(sourcePath);
  if (content === undefined || files.has(targetPath)) {
    throw new Error(`cannot move ${sourcePath} to ${targetPath}`);
  }
  files.delete(sourcePath);
  files.set(targetPath, content);
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listFiles(path).forEach(file => files.delete(file));
}
