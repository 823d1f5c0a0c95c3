import type { LineCommand } from '../call-flow/lines';
import type { RunnerContext } from './call-runner';
import { perform } from './effects';
import type { TelephonySnapshot } from './telephony';

type Bridge = TelephonySnapshot['bridges'][number];

const hangUp = (lineId: string): LineCommand => ({ type: 'hang_up', lineId, reason: 'normal' });
const destroy = ({ bridgeId }: Bridge): LineCommand => ({ type: 'destroy_bridge', bridgeId });

/** Clears away lines and bridges that belong to no call. People who are still talking may finish first. */
export function createOrphans(context: RunnerContext) {
  const { owners } = context;
  const conversations = new Map<string, Bridge>();

  return {
    clear({ lines, bridges }: TelephonySnapshot) {
      const lineIds = lines.map(({ lineId }) => lineId).filter((lineId) => !owners.has(lineId));
      const empty: Bridge[] = [];
      conversations.clear();
      for (const bridge of bridges.filter(({ bridgeId }) => !owners.has(bridgeId))) {
        const talking = bridge.lineIds.filter((lineId) => lineIds.includes(lineId));
        if (talking.length < 2) empty.push(bridge);
        else for (const lineId of talking) conversations.set(lineId, bridge);
      }
      return perform(context, [...lineIds.filter((id) => !conversations.has(id)).map(hangUp), ...empty.map(destroy)]);
    },

    async lineEnded(lineId: string) {
      const bridge = conversations.get(lineId);
      if (!bridge) return;
      for (const id of bridge.lineIds) conversations.delete(id);
      await perform(context, [...bridge.lineIds.map(hangUp), destroy(bridge)]);
    },
  };
}
