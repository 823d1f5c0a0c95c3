import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import { LRUCache } from 'lru-cache';
import type { PushSender, RingPush } from './push-sender';

/** A push that arrives later than this is about a ring that is over. */
const lifetimeSec = 30;
const receiptsEveryMs = 60_000;

const toMessage = ({ deviceToken, callId, title, body }: RingPush): ExpoPushMessage => ({
  to: deviceToken,
  title,
  body,
  data: { callId },
  channelId: 'calls',
  priority: 'high',
  interruptionLevel: 'time-sensitive',
  sound: 'default',
  ttl: lifetimeSec,
});

const isGone = (outcome: ExpoPushReceipt) =>
  outcome.status === 'error' && outcome.details?.error === 'DeviceNotRegistered';

/** `accessToken` is needed when the Expo project has enhanced push security on. */
export function expoPushSender(accessToken?: string): PushSender {
  const expo = new Expo({ accessToken });
  const tokensByTicket = new LRUCache<string, string>({ max: Expo.pushNotificationReceiptChunkSizeLimit });
  let receiptsReadAt = -Infinity;

  /** Apple and Google report a dead token only in a receipt, which is ready some time after the push. */
  async function goneByReceipts(ticketIds: string[]) {
    if (ticketIds.length === 0 || performance.now() - receiptsReadAt < receiptsEveryMs) return [];
    receiptsReadAt = performance.now();
    return Object.entries(await expo.getPushNotificationReceiptsAsync(ticketIds)).flatMap(([ticketId, receipt]) => {
      const token = tokensByTicket.get(ticketId);
      tokensByTicket.delete(ticketId);
      return token && isGone(receipt) ? token : [];
    });
  }

  async function sendChunk(messages: ExpoPushMessage[]) {
    return (await expo.sendPushNotificationsAsync(messages)).flatMap((ticket, index) => {
      const token = String(messages[index]?.to);
      if (ticket.status === 'ok') tokensByTicket.set(ticket.id, token);
      return isGone(ticket) ? token : [];
    });
  }

  return {
    async send(pushes) {
      const earlierTickets = [...tokensByTicket.keys()];
      const malformed = pushes
        .map(({ deviceToken }) => deviceToken)
        .filter((token): boolean => !Expo.isExpoPushToken(token));
      const messages = pushes.filter(({ deviceToken }) => !malformed.includes(deviceToken)).map(toMessage);
      const gone = await Promise.all(expo.chunkPushNotifications(messages).map(sendChunk));
      return [...malformed, ...gone.flat(), ...(await goneByReceipts(earlierTickets).catch(() => []))];
    },
  };
}
