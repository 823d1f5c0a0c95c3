import { menus } from '@/drizzle/schema';
import { isGreetingOutdated, keysOf } from '@shared/routing/greeting';
import { eq } from 'drizzle-orm';
import type { SetupChange } from '../setup/change-setup';

/** A greeting that is said anew is taken to tell its menus' present keys. Versions stay, so open editors can still save. */
export async function noteNewGreeting({ tx, announce }: SetupChange, messageId: string): Promise<void> {
  const greeted = await tx.select().from(menus).where(eq(menus.greetingMessageId, messageId));
  for (const { id, options } of greeted.filter(isGreetingOutdated)) {
    await tx
      .update(menus)
      .set({ greetingKeys: keysOf(options) })
      .where(eq(menus.id, id));
    await announce('menus', id);
  }
}
