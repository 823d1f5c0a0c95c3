import { useEffect } from 'react';
import { useMe } from '@/hooks/use-me';
import { useServices } from '@/hooks/use-services';
import { followLog } from '@/lib/log/follow-log';

export function LogSync() {
  const services = useServices();
  const { country, timezone } = useMe().organisation;
  useEffect(() => followLog(services, { country, timezone }), [services, country, timezone]);
  return null;
}
