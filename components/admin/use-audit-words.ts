import { useTargets } from '@/components/routing/use-targets';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { auditFieldTexts, auditTexts, auditValueTexts } from '@/locales/audit';
import { stateTexts } from '@/locales/states';
import type { AuditEntry } from '@shared/contracts/audit';
import type { MemberState } from '@shared/contracts/presence';

type Change = AuditEntry['changes'][number];

const isKeyOf = <Table extends object>(table: Table, key: string): key is Extract<keyof Table, string> =>
  Object.hasOwn(table, key);
const phoneFields = ['e164', 'mobileNumber', 'outageNumber', 'numbers'];
const choiceFields = ['role', 'kind', 'strategy', 'language', 'handsetShows'];

/** An audit entry as one sentence, and a line for each field that it changed. */
export function useAuditWords() {
  const t = useTexts(auditTexts);
  const fieldName = useTexts(auditFieldTexts);
  const choice = useTexts(auditValueTexts);
  const state = useTexts(stateTexts);
  const f = useFormat();
  const targets = useTargets(['member', 'group', 'menu', 'message', 'schedule']);

  /** Undefined for what cannot be said in a few words. */
  function say(field: string, value: unknown): string | undefined {
    if (value === null || value === undefined || value === '') return t('nothing');
    if (Array.isArray(value)) {
      const parts = value.map((part) => say(field, part));
      return parts.includes(undefined) ? undefined : parts.join(', ') || t('nothing');
    }
    if (typeof value === 'boolean') return t(value ? 'on' : 'off');
    if (typeof value === 'number') return field.endsWith('Sec') ? f.duration(value) : f.number(value);
    if (typeof value !== 'string' || ['displayNumberId', 'audioFile'].includes(field)) return undefined;
    if (/Ids?$/.test(field)) return targets.find(value)?.label ?? (targets.query.data ? t('gone') : '…');
    if (phoneFields.includes(field)) return f.phone(value);
    if (choiceFields.includes(field)) return isKeyOf(auditValueTexts.phrases, value) ? choice(value) : undefined;
    return field === 'validUntil' ? f.day(value) : value;
  }

  function lineOf({ field, from, to }: Change): string[] {
    if (!isKeyOf(auditFieldTexts.phrases, field)) return [];
    const [before, after] = [say(field, from), say(field, to)];
    const what =
      before === undefined || after === undefined ? t('edited') : from === null ? after : `${before} → ${after}`;
    return [`${fieldName(field)}: ${what}`];
  }

  function sentenceOf({ actorName, action, subjectType, subjectName, changes }: AuditEntry): string {
    const who = actorName ?? t(subjectType === 'recording' ? 'switchboard' : 'operator');
    const name = subjectName || t('withheld');
    if (subjectType === 'state') return t('setState', { who, name, state: state(changes[0]?.to as MemberState) });
    if (subjectType === 'licence') return t(action === 'assigned' ? 'assigned' : 'unassigned', { who, name });
    return t(action, { who, name, thing: t(subjectType, { name }) });
  }

  return (entry: AuditEntry) => ({ sentence: sentenceOf(entry), lines: entry.changes.flatMap(lineOf) });
}
