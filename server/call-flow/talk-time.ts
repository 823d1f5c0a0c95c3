import type { Call } from './call';

/** Members who have the caller, on hold or not. In a call between colleagues that is both. */
export function talkersOf({ phase }: Call): string[] {
  if (phase.name !== 'talking' && phase.name !== 'offering' && phase.name !== 'consulting') return [];
  return [phase.agent, phase.caller].flatMap(({ member }) => member?.id ?? []).sort();
}

const openStretchMs = ({ talk }: Call, now: number) => (talk.memberIds.length > 0 ? Math.max(0, now - talk.since) : 0);

export const talkMsOf = (call: Call, now: number) => call.talk.totalMs + openStretchMs(call, now);

/** Credits a stretch of talk when the members who have the caller change. */
export function countTalk(call: Call, now: number) {
  const { talk } = call;
  const talkers = talkersOf(call);
  if (talkers.join() === talk.memberIds.join()) return;
  const stretchMs = openStretchMs(call, now);
  for (const id of talk.memberIds) talk.msByMember[id] = (talk.msByMember[id] ?? 0) + stretchMs;
  call.talk = { ...talk, since: now, memberIds: talkers, totalMs: talk.totalMs + stretchMs };
}
