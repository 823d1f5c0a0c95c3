const family = (prefix: string, names: string) => names.split(' ').map((name) => `${prefix}_${name}`);

/** All that Asterisk loads. None of these can run a program, and none takes a registration or a transfer. */
export const modules = [
  ...family('res', 'timing_timerfd pjproject pjsip rtp_asterisk srtp musiconhold stasis ari'),
  ...family('res', 'http_websocket websocket_client curl http_media_cache'),
  ...family('res_sorcery', 'config memory astdb'),
  ...family('res_pjsip', 'session pubsub sdp_rtp endpoint_identifier_ip caller_id rfc3326 header_funcs nat dtmf_info'),
  ...family('res_pjsip', 'authenticator_digest outbound_authenticator_digest outbound_registration dlg_options'),
  ...family('res_stasis', 'answer playback recording snoop'),
  ...family('res_ari', 'model events applications asterisk endpoints channels bridges playbacks recordings'),
  ...family('chan', 'pjsip bridge_media'),
  ...family('bridge', 'simple softmix holding'),
  ...family('codec', 'alaw ulaw'),
  ...family('app', 'stasis dial'),
  ...family('func', 'callerid channel cut db strings timeout'),
  'format_wav',
  'pbx_config',
].map((name) => `${name}.so`);
