import { contexts, probeEndpoint, trunkEndpoint } from '../names';
import type { ConfigSettings } from '../settings';
import { registeredContact } from './dialplan';
import { section } from './section';

const transportName = 'trunk-transport';

function transport(settings: ConfigSettings) {
  return section(transportName, {
    type: 'transport',
    protocol: settings.SIP_TRANSPORT,
    bind: settings.SIP_LISTEN.text,
    ...(settings.SIP_PUBLIC_ADDRESS && {
      external_signaling_address: settings.SIP_PUBLIC_ADDRESS,
      external_media_address: settings.SIP_PUBLIC_ADDRESS,
    }),
    ...(settings.SIP_TRANSPORT === 'tls' && {
      method: 'tlsv1_2',
      cert_file: settings.SIP_TLS_CERT,
      priv_key_file: settings.SIP_TLS_KEY,
      ca_list_file: settings.SIP_TLS_CA,
      verify_server: true,
      allow_wildcard_certs: true,
    }),
  });
}

/** With a domain of its own, the trunk's address is only the way there. */
function routeTo({ SIP_TRUNK, SIP_DOMAIN, SIP_TRANSPORT }: ConfigSettings) {
  const trunkUri = `sip:${SIP_TRUNK.text};transport=${SIP_TRANSPORT}`;
  if (SIP_DOMAIN) return { domain: SIP_DOMAIN, uri: `sip:${SIP_DOMAIN}`, proxy: `${trunkUri};lr` };
  return { domain: SIP_TRUNK.host, uri: trunkUri, proxy: undefined };
}

function endpoint(settings: ConfigSettings) {
  const { domain, uri, proxy } = routeTo(settings);
  return [
    section(trunkEndpoint, {
      type: 'endpoint',
      transport: transportName,
      context: contexts.trunk,
      aors: trunkEndpoint,
      outbound_auth: settings.SIP_USERNAME && trunkEndpoint,
      outbound_proxy: proxy,
      from_domain: settings.SIP_USERNAME ? domain : settings.SIP_DOMAIN,
      // With two codecs a bridge may convert between them, and Debian's build then goes silent after a transfer.
      allow: `!all,${settings.SIP_CODEC}`,
      dtmf_mode: 'auto',
      media_encryption: settings.SIP_SRTP ? 'sdes' : 'no',
      direct_media: false,
      allow_transfer: false,
      send_pai: true,
      // Either of these two would let a member's own number reach the caller.
      send_connected_line: false,
      trust_id_inbound: false,
      rtp_symmetric: true,
      rtp_keepalive: 5,
      rtp_timeout: 120,
      rtp_timeout_hold: 3600,
    }),
    section(trunkEndpoint, { type: 'aor', contact: uri, outbound_proxy: proxy }),
    section(trunkEndpoint, {
      type: 'identify',
      endpoint: trunkEndpoint,
      match: [settings.SIP_TRUNK.host, ...settings.SIP_TRUNK_SOURCES],
    }),
  ];
}

function probe(settings: ConfigSettings) {
  const { uri, proxy } = routeTo(settings);
  return [
    section(probeEndpoint, { type: 'endpoint', transport: transportName, aors: probeEndpoint }),
    section(probeEndpoint, { type: 'aor', contact: uri, outbound_proxy: proxy, qualify_frequency: 15 }),
  ];
}

function account(settings: ConfigSettings) {
  const { SIP_USERNAME: username, SIP_PASSWORD: password } = settings;
  if (!username) return [];
  const auth = section(trunkEndpoint, { type: 'auth', username, password });
  if (!settings.SIP_REGISTER) return [auth];
  const { domain, uri, proxy } = routeTo(settings);
  const registration = section(trunkEndpoint, {
    type: 'registration',
    transport: transportName,
    outbound_auth: trunkEndpoint,
    outbound_proxy: proxy,
    server_uri: uri,
    client_uri: `sip:${username.includes('@') ? username : `${username}@${domain}`}`,
    contact_user: registeredContact,
    expiration: 120,
    max_random_initial_delay: 0,
    // By default Asterisk gives up for good after one refusal or ten silences.
    auth_rejection_permanent: false,
    retry_interval: 20,
    forbidden_retry_interval: 120,
    fatal_retry_interval: 60,
    max_retries: 1_000_000,
  });
  return [auth, registration];
}

export const pjsipConf = (settings: ConfigSettings) =>
  [
    section('global', {
      type: 'global',
      user_agent: 'Luuri',
      endpoint_identifier_order: 'ip',
      ignore_uri_user_options: true,
      keep_alive_interval: 30,
      max_initial_qualify_time: 1,
    }),
    transport(settings),
    ...endpoint(settings),
    ...probe(settings),
    ...account(settings),
  ].join('');
