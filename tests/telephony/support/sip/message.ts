export type Headers = Record<string, string | string[] | undefined>;

export type SipMessage = ReturnType<typeof parseMessage>;

export function parseMessage(text: string) {
  const [head, body = ''] = text.split('\r\n\r\n');
  const [firstLine, ...lines] = head.split('\r\n');
  const [first, second] = firstLine.split(' ');
  const all = (name: string) =>
    lines
      .filter((line) => line.toLowerCase().startsWith(`${name.toLowerCase()}:`))
      .map((line) => line.slice(name.length + 1).trim());
  const header = (name: string): string | undefined => all(name)[0];
  const isResponse = first === 'SIP/2.0';
  return {
    text,
    body,
    all,
    header,
    /** In a response, the method that it answers. */
    method: header('CSeq')?.split(' ')[1],
    status: isResponse ? Number(second) : null,
    uri: isResponse ? null : second,
  };
}

export function formatMessage(firstLine: string, headers: Headers, sdp = '') {
  const all = { ...headers, 'Content-Type': sdp ? 'application/sdp' : undefined, 'Content-Length': String(sdp.length) };
  const lines = Object.entries(all).flatMap(([name, values]) =>
    [values ?? []].flat().map((each) => `${name}: ${each}`),
  );
  return [firstLine, ...lines, '', sdp].join('\r\n');
}

export function formatResponse(request: SipMessage, status: number, headers: Headers = {}, sdp?: string) {
  const echoed = ['Via', 'Record-Route', 'From', 'To', 'Call-ID', 'CSeq'].map((name) => [name, request.all(name)]);
  return formatMessage(`SIP/2.0 ${status} Status`, { ...Object.fromEntries(echoed), ...headers }, sdp);
}

export const uriIn = (header: string) => /<(.+?)>/.exec(header)[1];

export const userIn = (text: string) => /sips?:([^@;>]+)@/.exec(text)?.[1] ?? null;
