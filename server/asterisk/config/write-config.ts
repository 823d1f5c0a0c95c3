import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { ariLogin, assertPairsComplete, type ConfigSettings } from '../settings';
import { dialplan } from './dialplan';
import { modules } from './modules';
import { pjsipConf } from './pjsip';
import { section } from './section';

const heading = '; Written by `npm run asterisk:config`, which replaces any change made here.\n\n';

/** Asterisk runs on its defaults without these, but logs an error for each. */
const emptyFiles = 'acl ccss cel features pjproject res_http_media_cache udptl websocket_client'.split(' ');

/**
 * Nothing reads these, yet they are most of what Asterisk queues for the server. It ignores new calls while that queue
 * is long.
 */
const unreadMessages = ['ast_channel_varset_type', 'ast_rtp_rtcp_sent_type', 'ast_rtp_rtcp_received_type'];

function configFiles(settings: ConfigSettings, directory: string): Record<string, string> {
  const { hostname, port } = new URL(settings.ARI_URL);
  const { username, password } = ariLogin(settings.ARI_URL);
  return {
    ...Object.fromEntries(emptyFiles.map((name) => [`${name}.conf`, ''])),
    'asterisk.conf':
      section('directories', { astetcdir: directory }) +
      // Without live_dangerously ARI may not call DB(), which holds the outage numbers.
      section('options', { live_dangerously: true }),
    'modules.conf': section('modules', { autoload: false, load: modules }),
    'logger.conf': section('logfiles', { console: 'warning,error' }),
    'http.conf': section('general', { enabled: true, bindaddr: hostname, bindport: port || 80 }),
    'ari.conf':
      section('general', { enabled: true, websocket_write_timeout: 1000 }) +
      section(username, { type: 'user', read_only: false, password }),
    'stasis.conf': section('declined_message_types', { decline: unreadMessages }),
    'pjsip.conf': pjsipConf(settings),
    'rtp.conf': section('general', { rtpstart: settings.RTP_PORTS.first, rtpend: settings.RTP_PORTS.last }),
    'extensions.conf': dialplan,
    'musiconhold.conf': section('default', { mode: 'files', directory: join(directory, 'music') }),
    'indications.conf':
      section('general', { country: 'eu' }) +
      section('eu', { description: 'Europe', ringcadence: '1000,4000', ring: '425/1000,0/4000' }),
    'cdr.conf': section('general', { enable: false }),
    'manager.conf': section('general', { enabled: false }),
  };
}

/** The files hold passwords, so other users cannot read them. */
export async function writeAsteriskConfig(settings: ConfigSettings, directory: string): Promise<void> {
  assertPairsComplete(settings);
  const files = configFiles(settings, resolve(directory));
  await mkdir(join(directory, 'music'), { recursive: true });
  await copyFile('assets/music/hold.wav', join(directory, 'music/hold.wav'));
  for (const [name, text] of Object.entries(files)) {
    await writeFile(join(directory, name), heading + text, { mode: 0o640 });
  }
}
