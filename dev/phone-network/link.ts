import { setImmediate as nextTurn } from 'node:timers/promises';
import type { TelephonyFactory, TelephonyListener, TelephonySnapshot } from '../../server/switchboard/telephony';
import { carryOut, type PhoneSystem } from './commands';

/** The connection between servers and the phone system, and the ways in which it fails. */
export function createLink(system: PhoneSystem, node: string) {
  const { exchange, trunk, playbacks, recordings } = system;
  let startedAt = exchange.clock.now();
  let running = true;
  let linked = true;
  /** The newest server to connect takes the events, as on Asterisk. */
  let newest: TelephonyListener | null = null;

  function updateConnection(): void {
    const previous = exchange.listener;
    exchange.listener = running && linked ? newest : null;
    if (exchange.listener === previous) return;
    previous?.disconnected();
    exchange.notify((listener) => {
      listener.connected();
      trunk.offerWaitingCallers();
    });
  }

  const request = <T>(answer: () => T | Promise<T>): Promise<T> =>
    exchange.track(
      nextTurn().then(() => {
        if (!running || !linked) throw new Error('The phone system does not answer');
        return answer();
      }),
    );

  const snapshot = (): TelephonySnapshot => ({
    startedAt,
    lines: [...exchange.lines.values()].flatMap(({ id, status, arrival, controlled }) =>
      controlled && status !== 'ended' ? [{ lineId: id, status, arrival }] : [],
    ),
    bridges: [...exchange.bridgeIds].map((bridgeId) => ({
      bridgeId,
      lineIds: exchange.inBridge(bridgeId).map((line) => line.id),
    })),
  });

  const telephony: TelephonyFactory = (soundUrl) => {
    let own: TelephonyListener | null = null;
    return {
      node,
      connect(listener) {
        newest = own = listener;
        updateConnection();
      },
      async disconnect() {
        if (newest === own) newest = exchange.listener = null;
      },
      isReachable: async () => running && linked,
      isTrunkUp: async () => running && linked,
      perform: (command) =>
        request(() => {
          carryOut(system, command, soundUrl);
          exchange.emit('change');
        }),
      handBack: (lineId) =>
        request(() => {
          const line = exchange.lines.get(lineId);
          if (line?.controlled) trunk.giveUpOnServer(line);
          exchange.emit('change');
        }),
      snapshot: () => request(snapshot),
      isPlaying: (id) => request(() => playbacks.isPlaying(id)),
      isRecording: (id) => request(() => recordings.isRunning(id)),
      fetchRecording: (id) => request(() => recordings.render(id)),
      deleteRecording: (id) => request(() => recordings.remove(id)),
      setOutageNumbers: (numbers) => request(() => trunk.setOutageNumbers(numbers)),
    };
  };

  function setLinked(value: boolean): void {
    linked = value;
    updateConnection();
  }

  function stop(): void {
    running = false;
    updateConnection();
    exchange.lines.forEach((line) => exchange.end(line, { by: 'switchboard', reason: 'congestion' }));
    exchange.bridgeIds.clear();
  }

  function start(): void {
    if (running) return;
    running = true;
    startedAt = exchange.clock.now();
    updateConnection();
  }

  return { telephony, setLinked, stop, start, isRunning: () => running };
}
