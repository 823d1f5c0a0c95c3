import express, { Router, type RequestHandler, type Response } from 'express';
import pLimit from 'p-limit';
import type { Services } from '../../server/services';
import { demoLogins } from '../demo/people';
import type { Mailbox } from '../mailbox';
import type { PhoneNetwork } from '../phone-network/phone-network';
import type { PushSink } from '../push-sink';
import { perform } from './actions';
import { watchCalls } from './call-watch';
import { loadDirectory } from './directory';
import { viewLine } from './line-view';
import { pageFiles } from './page-files';
import { consoleAction, type ConsoleState } from './protocol';

interface StandIns {
  network: PhoneNetwork;
  mailbox: Mailbox;
  push: PushSink;
}

/** Sign-ins and return times come with no event. */
const lookAgainMs = 1500;
const newest = <T>(items: readonly T[], count: number) => items.slice(-count).reverse();

/** The console shows everyone's sign-in codes, so it stays closed to the local network. */
const onlyThisMachine: RequestHandler = ({ socket }, _response, next) =>
  next(socket.remoteAddress === socket.localAddress ? undefined : 'router');

/** The page at /console, through which a developer works the stand-ins. */
export async function openConsole(services: Services, { network, mailbox, push }: StandIns) {
  /** Each open page, with the state that it was last sent. */
  const pages = new Map<Response, string>();
  const inTurn = pLimit(1);
  const watch = watchCalls(services, network, refresh);

  async function currentState(): Promise<ConsoleState> {
    const directory = await loadDirectory(services);
    const mobileNumbers = directory.organisations.flatMap(({ members }) =>
      members.flatMap((member) => member.mobileNumber ?? []),
    );
    return {
      organisations: directory.organisations,
      logins: Object.values(demoLogins),
      lines: network.lines
        .filter((line, index) => line.status !== 'ended' || index >= network.lines.length - 50)
        .map((line) => ({ ...viewLine(line, network, services.audio, directory), toAccept: watch.isToAccept(line) })),
      sims: Object.fromEntries(mobileNumbers.map((number) => [number, network.behaviourOf(number)])),
      mails: newest(mailbox.mails, 20),
      pushes: newest(push.pushes, 20).map((sent) => ({ ...sent, to: directory.ownerOf(sent.deviceToken) })),
      progress: watch.progress,
      autoPickUp: watch.autoPickUp,
      phoneSystemUp: await services.telephony.isReachable(),
    };
  }

  async function sendState() {
    const state = JSON.stringify(await currentState());
    for (const [page, sent] of pages) {
      if (sent !== state) page.write(`data: ${state}\n\n`);
      pages.set(page, state);
    }
  }

  function refresh() {
    if (pages.size === 0 || inTurn.pendingCount > 0) return;
    inTurn(sendState).catch((error: unknown) => services.log.warn({ err: error }, 'console not updated'));
  }

  network.onChange(refresh);
  mailbox.onMail(refresh);
  push.onPush(refresh);
  const timer = setInterval(refresh, lookAgainMs);

  const router = Router()
    .use('/console', onlyThisMachine)
    .use(await pageFiles())
    .get('/console/state', (_request, response) => {
      // no-transform keeps the server's compression from holding events back.
      response.writeHead(200, { 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store, no-transform' });
      pages.set(response, '');
      response.on('close', () => pages.delete(response));
      refresh();
    })
    .post('/console/actions', express.json(), async (request, response) => {
      const { data: action } = consoleAction.safeParse(request.body);
      const organisations = action?.type === 'call' ? (await loadDirectory(services)).organisations : [];
      const problem = action ? perform(action, network, watch, organisations) : 'The console has no such action.';
      refresh();
      response.json({ problem });
    });

  return {
    router,
    async close() {
      clearInterval(timer);
      for (const page of pages.keys()) page.end();
      pages.clear();
      await inTurn(() => undefined);
    },
  };
}
