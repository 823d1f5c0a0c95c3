import { groups, menus, messages, numbers, schedules } from '@/drizzle/schema';
import type { Digit, MenuOption } from '@shared/contracts/menus';
import type { Target } from '@shared/contracts/targets';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../server/database/database';
import { saveMessageFile } from '../../server/messages/message-files';
import type { Services } from '../../server/services';
import type { StaffKey } from './people';

interface Company {
  orgId: string;
  voicemailMessageId: string;
  memberIds: Record<StaffKey, string>;
}

const key = (digit: Digit, { type, id }: Target): MenuOption => ({ digit, targetType: type, targetId: id });
const overflowTo = ({ type, id }: Target) => ({ overflowTargetType: type, overflowTargetId: id });
const whenClosed = ({ type, id }: Target) => ({ closedTargetType: type, closedTargetId: id });

function builders(services: Services, tx: Queries, { orgId, voicemailMessageId, memberIds }: Company) {
  const voicemail: Target = { type: 'message', id: voicemailMessageId };
  const language = 'en';
  return {
    async message(name: string, text: string, takesVoicemail = false) {
      const id = randomUUID();
      const { wav, durationSec } = await services.audio.prepareMessage({ text, language });
      const audioFile = await saveMessageFile(services, orgId, wav);
      await tx
        .insert(messages)
        .values({ id, orgId, name, source: 'text', text, language, audioFile, durationSec, takesVoicemail });
      return { type: 'message', id } as const;
    },
    async group(name: string, members: StaffKey[], columns: Partial<typeof groups.$inferInsert> = {}) {
      const id = randomUUID();
      const placeIds = members.map((member) => memberIds[member]);
      const defaults = { strategy: 'simultaneous', ringTimeoutSec: 20, ...overflowTo(voicemail) } as const;
      await tx.insert(groups).values({ id, orgId, name, placeIds, ...defaults, ...columns });
      return { type: 'group', id } as const;
    },
    async menu(name: string, greeting: Target, options: MenuOption[], otherwise: Target) {
      const id = randomUUID();
      await tx.insert(menus).values({
        ...{ id, orgId, name, options, greetingMessageId: greeting.id, timeoutSec: 8, maxRetries: 2 },
        ...{ timeoutTargetType: otherwise.type, timeoutTargetId: otherwise.id },
        ...{ invalidTargetType: otherwise.type, invalidTargetId: otherwise.id },
      });
      return { type: 'menu', id } as const;
    },
    async number(
      label: string,
      e164: string,
      entry: { type: 'group' | 'menu'; id: string },
      columns: Partial<typeof numbers.$inferInsert>,
    ) {
      const targets = { entryTargetType: entry.type, entryTargetId: entry.id, ...whenClosed(voicemail) };
      await tx.insert(numbers).values({ orgId, label, e164, kind: 'business', ...targets, ...columns });
    },
  };
}

export async function addRouting(services: Services, tx: Queries, company: Company): Promise<void> {
  const { message, group, menu, number } = builders(services, tx, company);

  const reception = await group('Reception', ['annakaisa', 'linh']);
  const sales = await group('Sales', ['maija', 'aino', 'mikko', 'sofia'], {
    ringTimeoutSec: 60,
    ...overflowTo(reception),
  });
  const repairs = await group('Repairs', ['omar', 'juha', 'elina'], { strategy: 'in_order', ...overflowTo(reception) });
  const maintenance = await group('Maintenance', ['elina', 'tuomas', 'juha'], {
    strategy: 'round_robin',
    waitSec: 120,
  });
  const billing = await group('Billing', ['laura', 'pekka'], { strategy: 'in_order' });

  const serviceMenu = await menu(
    'Service menu',
    await message('Service greeting', 'For repairs, press 1. To book maintenance, press 2. To go back, press star.'),
    [key('1', repairs), key('2', maintenance), { digit: '*', targetType: 'back', targetId: null }],
    repairs,
  );
  const showroom = await message(
    'Showroom hours',
    'Our showroom in Helsinki is open on weekdays from 8 to 4. Welcome!',
  );
  const mainMenu = await menu(
    'Main menu',
    await message(
      'Main greeting',
      'Welcome to Halla. For sales, press 1. For service, press 2. For billing, press 3. For our showroom hours, press 4. For reception, press 0.',
    ),
    [
      ...[key('1', sales), key('2', serviceMenu), key('0', reception), key('3', billing), key('4', showroom)],
      { digit: '#', targetType: 'repeat', targetId: null },
    ],
    reception,
  );

  const scheduleId = randomUUID();
  const weekly = [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '16:00' }));
  await tx
    .insert(schedules)
    .values({ id: scheduleId, orgId: company.orgId, name: 'Office hours', weekly, exceptions: [] });
  const closed = await message(
    'We are closed',
    'Our service desk is open from Monday to Friday, 8 to 4. Please leave a message after the tone.',
    true,
  );
  const notice = await message('Recording notice', 'We record this call to confirm your order.');

  await number('Main number', '+358942450100', mainMenu, { kind: 'local' });
  await number('Service desk', '+358207450200', serviceMenu, { scheduleId, ...whenClosed(closed) });
  await number('Orders', '+358207450300', sales, { recordCalls: true, announcementMessageId: notice.id });
}
