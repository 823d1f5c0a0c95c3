import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import type { Callee } from '@/hooks/use-place-call';
import { useTexts } from '@/hooks/use-texts';
import { dialerTexts } from '@/locales/dialer';
import type { ReactNode } from 'react';

export interface NumberActions {
  /** Puts the number on the pad. */
  onPick: (e164: string, name?: string) => void;
  onCall: (callee: Callee) => unknown;
}

interface Props extends NumberActions {
  e164: string;
  name?: string;
  detail?: string | null;
  /** More buttons. */
  children?: ReactNode;
}

export function NumberRow({ e164, name, detail, children, onPick, onCall }: Props) {
  const t = useTexts(dialerTexts);
  const number = useFormat().phone(e164);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name ?? number}
      detail={[name && number, detail].filter(Boolean).join(' · ') || undefined}
      onPress={() => onPick(e164, name)}
      action={
        <>
          {children}
          <IconButton
            icon="call"
            tone="success"
            label={t('callNamed', { name: name ?? number })}
            onPress={() => onCall({ to: e164 })}
          />
        </>
      }
    />
  );
}
