import { randomUUID } from 'node:crypto';
import { access, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';

/** A `file` is a path below the audio directory, `<organisation id>/<name>.<extension>`, as the database keeps it. */
export function createFileStore(audioDir: string) {
  const root = resolve(audioDir);

  function path(file: string): string {
    const absolute = resolve(root, file);
    if (!absolute.startsWith(root + sep)) throw new Error(`${file} is outside the audio directory`);
    return absolute;
  }

  /** The file appears whole or not at all, and is on disk by the time this resolves. */
  async function save(orgId: string, data: Buffer, extension = 'wav', name: string = randomUUID()): Promise<string> {
    const file = `${orgId}/${name}.${extension}`;
    const partial = `${path(file)}.${randomUUID()}.partial`;
    await mkdir(dirname(partial), { recursive: true });
    try {
      await writeFile(partial, data, { flush: true, mode: 0o640 });
      await rename(partial, path(file));
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
    return file;
  }

  return {
    path,
    save,
    remove: (file: string) => rm(path(file), { force: true }),
    exists: (file: string) =>
      access(path(file)).then(
        () => true,
        () => false,
      ),
  };
}
