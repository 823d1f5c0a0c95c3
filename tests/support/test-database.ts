import { dropDatabase, ensureDatabase } from '@/dev/database';
import { randomBytes } from 'node:crypto';

export async function createTestDatabase() {
  const name = `luuri_test_${randomBytes(6).toString('hex')}`;
  const { url } = await ensureDatabase(name);
  return { url, drop: () => dropDatabase(name) };
}
