import { dropDatabase, ensureDatabase } from '@/dev/database';
import { randomBytes } from 'node:crypto';

export async function createTestDatabase() {
  const name = `luuri_test_${randomBytes(6).toString('hex')}`;
  const url = new URL((await ensureDatabase(name)).url);
  // Its data is thrown away, so no commit need wait for the disk.
  url.searchParams.set('options', '--synchronous_commit=off');
  return { url: url.href, drop: () => dropDatabase(name) };
}
