import { messages, organisations } from '@/drizzle/schema';
import { limits } from '@shared/limits';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdir, stat, utimes } from 'node:fs/promises';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';

// A preview and the message saved from it are one file. A file that no message has is deleted some time after it was
// last wanted, which its modification time says.

const folder = 'messages';

/** How long a preview can be saved into a message. */
export const draftLifetimeSec = 24 * 60 * 60;
/** Outlasts both a draft and any live call that may still play a replaced file. */
const keptUnusedMs = (draftLifetimeSec + limits.callLengthSec) * 1000;
const cleanUpEveryMs = 60 * 60_000;

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Call it before the change that drops the file is committed. */
export async function keepAWhile({ audio, clock }: Services, file: string | null): Promise<void> {
  const now = new Date(clock.now());
  if (file) await utimes(audio.files.path(file), now, now).catch(unlessMissing);
}

export async function saveMessageFile(services: Services, orgId: string, wav: Buffer): Promise<string> {
  const file = await services.audio.files.save(orgId, wav, 'wav', `${folder}/${randomUUID()}`);
  await keepAWhile(services, file);
  return file;
}

/** When a file was last added to the organisation's messages, or went missing from them. */
export const filesChangedAt = async ({ audio }: Services, orgId: string) =>
  (await stat(audio.files.path(`${orgId}/${folder}`)).catch(unlessMissing))?.mtimeMs;

async function removeUnusedMessageFiles({ db, audio, clock }: Services): Promise<void> {
  for (const { orgId } of await db.select({ orgId: organisations.id }).from(organisations)) {
    const names = await readdir(audio.files.path(`${orgId}/${folder}`)).catch(unlessMissing);
    if (!names) continue;
    const used = await db.select({ file: messages.audioFile }).from(messages).where(eq(messages.orgId, orgId));
    const usedFiles = new Set(used.map(({ file }) => file));
    for (const file of names.map((name) => `${orgId}/${folder}/${name}`)) {
      if (usedFiles.has(file)) continue;
      const times = await stat(audio.files.path(file)).catch(unlessMissing);
      if (times && times.mtimeMs < clock.now() - keptUnusedMs) await audio.files.remove(file);
    }
  }
}

export const messageFileCleanUp = recurringJob(cleanUpEveryMs, removeUnusedMessageFiles);
