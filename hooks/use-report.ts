import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { reportKey } from '@/lib/log/queries';
import type { Period } from '@shared/contracts/period';
import { reportEndpoints, reportFileName } from '@shared/contracts/reports';
import { useFormat } from './use-format';
import { useServices } from './use-services';
import { useSocketEvent } from './use-socket-event';

/** Calls that end within this time share one recount. A longer period is more work, and one call changes it less. */
const recountDelayMs = ({ from, to }: Period) => (from === to ? 1000 : 15_000);

/** Follows calls as they end, while it is in view. */
export function useReport(period: Period) {
  const { api } = useServices();
  const f = useFormat();
  const focused = useIsFocused();
  const [behind, setBehind] = useState(false);
  const query = useQuery({
    queryKey: [...reportKey, period],
    queryFn: ({ signal }) => api.call(reportEndpoints.get, { query: period, signal }),
    enabled: focused,
    gcTime: 24 * 60 * 60_000,
  });

  useSocketEvent('call_ended', ({ call }) => f.dayOf(call.startedAt) <= period.to && setBehind(true));

  const { refetch } = query;
  const delayMs = recountDelayMs(period);
  useEffect(() => {
    if (!behind || !focused) return;
    const timer = setTimeout(() => {
      setBehind(false);
      void refetch();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [behind, focused, delayMs, refetch]);

  return query;
}

export function useShareReport() {
  const { api, device } = useServices();
  return useMutation({
    mutationFn: async (period: Period) => {
      const bytes = await api.download(reportEndpoints.csv, { query: period });
      await device.files.shareFile({ name: reportFileName(period), mimeType: 'text/csv', bytes });
    },
  });
}
