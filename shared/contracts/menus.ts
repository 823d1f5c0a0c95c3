import { z } from 'zod';
import { because } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { id, line, listOf, name, version } from './fields';
import { messageContent } from './messages';
import { changesTo, resourceEndpoints } from './resource';
import { targetType } from './targets';

export const digits = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '*', '0', '#'] as const;
export type Digit = (typeof digits)[number];
const digit = z.enum(digits);

const menuOption = z.discriminatedUnion('targetType', [
  z.object({ digit, targetType, targetId: id }),
  z.object({ digit, targetType: z.enum(['repeat', 'back']), targetId: z.null().default(null) }),
]);
export type MenuOption = z.infer<typeof menuOption>;

export const menuDefaults = { greetingKeys: null, timeoutSec: 5, maxRetries: 2 } as const;

const fields = {
  name,
  greetingMessageId: id,
  options: z
    .array(menuOption)
    .max(digits.length)
    .refine(
      (options) => new Set(options.map((option) => option.digit)).size === options.length,
      because({
        en: 'A key can have only one action.',
        fi: 'Näppäimellä voi olla vain yksi toiminto.',
        sv: 'En knapp kan bara ha en funktion.',
      }),
    ),
  /** The keys as they were when the greeting was last written or chosen, so that the editor sees it fall behind. */
  greetingKeys: line(600).nullable(),
  timeoutSec: z.int().min(3).max(15),
  timeoutTargetType: targetType,
  timeoutTargetId: id,
  invalidTargetType: targetType,
  invalidTargetId: id,
  maxRetries: z.int().min(1).max(3),
};

/** Saved along with the menu: into the message `messageId`, or else as a message of their own. */
const greetingWords = messageContent.extend({ messageId: id.optional(), version: version.optional() });
export type GreetingWords = z.infer<typeof greetingWords>;

const voiceMenu = z.object({ id, orgId: id, ...fields, version });
export type VoiceMenu = z.infer<typeof voiceMenu>;

/** What callers did in one menu over the last 30 days. */
const menuUsage = z.object({
  menuId: id,
  visits: z.int(),
  keys: z.array(z.object({ digit, presses: z.int() })),
  timeouts: z.int(),
  wrongKeys: z.int(),
  hangUps: z.int(),
});
export type MenuUsage = z.infer<typeof menuUsage>;

export const menuEndpoints = {
  usage: endpoint({ method: 'get', path: '/menus/usage', access: 'admin', reply: listOf(menuUsage) }),
  ...resourceEndpoints({
    path: '/menus',
    readers: 'admin',
    item: voiceMenu,
    create: z
      .object({
        ...fields,
        greeting: greetingWords.optional(),
        greetingMessageId: id.optional(),
        options: fields.options.default([]),
        greetingKeys: fields.greetingKeys.default(menuDefaults.greetingKeys),
        timeoutSec: fields.timeoutSec.default(menuDefaults.timeoutSec),
        maxRetries: fields.maxRetries.default(menuDefaults.maxRetries),
      })
      .partial({ timeoutTargetType: true, timeoutTargetId: true, invalidTargetType: true, invalidTargetId: true }),
    update: changesTo({ ...fields, greeting: greetingWords }),
  }),
};
