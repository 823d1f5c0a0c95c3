import { patienceSec } from '../../switchboard/telephony';
import { application, contexts, outageFamily, trunkEndpoint } from '../names';

/** A trunk that sends calls to the registered contact names the dialled number only in To. */
export const registeredContact = 'luuri';

const retrySec = 0.25;
const outageRingSec = 60;

/** Kamailio adds this header while it has another Asterisk to try. */
const canFailOver = '${PJSIP_HEADER(read,X-Luuri-Failover)}';

// Whatever the trunk sends goes through FILTER before it is used, since the dialplan substitutes text into commands.
export const dialplan = `[general]
static = yes
writeprotect = yes

[${contexts.trunk}]
exten => _[+0-9]X.,1,Set(number=\${FILTER(+0-9,\${EXTEN})})
 same => n,Goto(${registeredContact},admit)
exten => ${registeredContact},1,Set(number=\${FILTER(+0-9,\${PJSIP_PARSE_URI(\${CHANNEL(pjsip,local_uri)},user)})})
; A redirect from the trunk comes back here on a Local channel.
 same => n(admit),GotoIf($["\${CHANNEL(channeltype)}" = "PJSIP" & \${LEN(\${number})} > 2]?${contexts.caller},\${number},1)
 same => n,Hangup(1)

; The server calls the timeout off when it takes the call, so a frozen server counts as one that is down.
[${contexts.caller}]
exten => _[+0-9]X.,1,Set(TIMEOUT(absolute)=${patienceSec})
 same => n,Ringing()
 same => n(offer),Stasis(${application},\${FILTER(a-zA-Z,\${PJSIP_HEADER(read,Privacy)})})
 same => n,GotoIf(${canFailOver}?T,1)
 same => n,Wait(${retrySec})
 same => n,Goto(offer)
exten => T,1,GotoIf(${canFailOver}?${contexts.outage},s,refuse:${contexts.outage},s,1)

; Someone who picks up while the server restarts stays on the line until it is back.
[${contexts.dialled}]
exten => s,1,Stasis(${application})
 same => n,Wait(${retrySec})
 same => n,Set(tries=$[0\${tries} + 1])
 same => n,GotoIf($[\${tries} < ${patienceSec / retrySec}]?1)
 same => n,Hangup()

; An entry reads edition/number to ring/number to show. Cause 34 is SIP 503, on which operators divert.
[${contexts.outage}]
exten => s,1,Set(entry=\${DB(${outageFamily}/\${FILTER(0-9,\${number})})})
 same => n,GotoIf($["\${entry}" = ""]?refuse)
 same => n,GotoIf($[\${CUT(entry,/,1)} < 0\${DB(${outageFamily}/edition)}]?refuse)
; An outage number that is forwarded to the company number would ring itself without end.
 same => n,GotoIf($["\${FILTER(0-9,\${CALLERID(num)}):-7}" = "\${number:-7}"]?refuse)
 same => n,Set(CALLERID(all)=<\${CUT(entry,/,3)}>)
 same => n,Set(CALLERID(pres)=allowed)
 same => n,Dial(PJSIP/\${CUT(entry,/,2)}@${trunkEndpoint},${outageRingSec},iI)
 same => n(refuse),Hangup(34)
`;
