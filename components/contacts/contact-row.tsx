import type { ComponentProps } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'selected' | 'onPress' | 'className'> {
  contact: { name: string; company?: string | null; numbers: string[] };
}

export function ContactRow({ contact: { name, company, numbers }, ...row }: Props) {
  const f = useFormat();
  const unbroken = numbers.map((number) => f.phone(number).replaceAll(' ', '\u00a0'));
  const detail = [company !== name && company, ...unbroken].filter(Boolean).join(' · ');
  return <ListRow leading={<Avatar name={name} />} title={name} detail={detail} {...row} />;
}
