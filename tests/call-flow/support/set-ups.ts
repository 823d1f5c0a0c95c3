import fc from 'fast-check';

const kinds = ['org', 'call', 'number', 'member', 'group', 'menu', 'message', 'schedule'];
export const idOf = (kind: string, index: number) =>
  `0000000${kinds.indexOf(kind)}-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** The two fields of a target, from a pair such as `['group', 1]`. Message 0 is the organisation's voicemail. */
const target = (role: string, [type, index] = ['message', 0]) => ({
  [`${role}TargetType`]: type,
  [`${role}TargetId`]: idOf(type, index),
});

function byId(kind: string, items, build) {
  const entryOf = (item, index) => [
    idOf(kind, index),
    { id: idOf(kind, index), name: `${kind} ${index}`, ...build(item, index) },
  ];
  return new Map(items.map(entryOf));
}

/** A firm from a sketch in which things refer to each other by index. Member 0 is the administrator. */
export function buildFirm({
  number = {},
  members = [{}, {}, {}],
  groups = [{}],
  menus = [],
  messages = [{}, {}],
  organisation = {},
} = {}) {
  const { entry = ['group', 0], closed, isClosed = false, announcement = null, recordCalls = false } = number;
  const people = byId('member', members, ({ fallback, hasMobile = true, ...member }, index) => ({
    mobileNumber: hasMobile ? `+35840000000${index}` : null,
    licensed: true,
    connectOnPickup: false,
    state: 'available',
    returnsAt: null,
    isAdmin: index === 0,
    fallback: fallback ? { type: fallback[0], id: idOf(...fallback) } : null,
    ...member,
  }));
  const setup = {
    organisation: {
      id: idOf('org', 0),
      timezone: 'Europe/Helsinki',
      language: 'en',
      voicemailMessageId: idOf('message', 0),
      ...organisation,
    },
    numbers: byId('number', [number], () => ({
      e164: '+35891234500',
      recordCalls,
      scheduleId: isClosed ? idOf('schedule', 0) : null,
      announcementMessageId: announcement && idOf('message', announcement),
      ...target('entry', entry),
      ...target('closed', closed),
    })),
    schedules: byId('schedule', [{}], () => ({ weekly: [], exceptions: [] })),
    groups: byId('group', groups, ({ members: indexes = [0, 1], overflow, ...group }) => ({
      memberIds: indexes.map((index) => idOf('member', index)),
      strategy: 'simultaneous',
      ringTimeoutSec: 20,
      waitSec: 0,
      lastAnsweredMemberId: null,
      ...target('overflow', overflow),
      ...group,
    })),
    menus: byId('menu', menus, ({ keys = {}, timeout, invalid, maxRetries = 2 }) => ({
      greetingMessageId: idOf('message', 1),
      options: Object.entries(keys).map(([digit, to]) =>
        Array.isArray(to)
          ? { digit, targetType: to[0], targetId: idOf(...to) }
          : { digit, targetType: to, targetId: null },
      ),
      timeoutSec: 5,
      maxRetries,
      ...target('timeout', timeout),
      ...target('invalid', invalid),
    })),
    messages: byId('message', messages, ({ takesVoicemail = true }, index) => ({
      audioFile: index === 0 ? null : `message ${index}`,
      language: 'en',
      durationSec: 4,
      takesVoicemail,
    })),
  };
  return { setup, members: [...people.values()] };
}

export const counts = { member: 4, group: 3, menu: 3, message: 3 };

const mostly = (usual, ...rare) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 6 }, { arbitrary: fc.constantFrom(...rare), weight: 1 });

const targetOf = (...types) =>
  fc.constantFrom(...types).chain((type) => fc.tuple(fc.constant(type), fc.nat(counts[type] - 1)));
const anyTarget = targetOf('member', 'group', 'group', 'menu', 'message');
const listOf = (type, fields) => fc.array(fc.record(fields), { minLength: counts[type], maxLength: counts[type] });

/** A sketch for `buildFirm`. Its targets may form any loop. */
export const anySketch = fc.record({
  number: fc.record({
    entry: targetOf('member', 'group', 'group', 'menu'),
    closed: anyTarget,
    isClosed: mostly(false, true),
    recordCalls: fc.boolean(),
    announcement: fc.constantFrom(null, 2),
  }),
  members: listOf('member', {
    state: mostly('available', 'busy', 'away', 'off_duty'),
    licensed: mostly(true, true, false),
    hasMobile: mostly(true, true, false),
    connectOnPickup: mostly(false, true),
    fallback: fc.option(targetOf('member', 'group')),
  }),
  groups: listOf('group', {
    members: fc.shuffledSubarray([0, 1, 2, 3]),
    strategy: fc.constantFrom('simultaneous', 'in_order', 'round_robin'),
    ringTimeoutSec: fc.constantFrom(10, 20, 60),
    waitSec: fc.constantFrom(0, 45),
    overflow: anyTarget,
  }),
  menus: listOf('menu', {
    keys: fc.record({ 1: anyTarget, 2: anyTarget, '*': fc.constantFrom('repeat', 'back') }),
    timeout: anyTarget,
    invalid: anyTarget,
    maxRetries: fc.integer({ min: 1, max: 3 }),
  }),
  messages: listOf('message', { takesVoicemail: fc.boolean() }),
});
