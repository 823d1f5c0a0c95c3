// What the dialplan and the adapter must agree on.

export const application = 'luuri';
export const trunkEndpoint = 'trunk';
/** The trunk again, only to be pinged. Asterisk would stop dialling through an endpoint whose pings go unanswered. */
export const probeEndpoint = 'trunk-probe';
export const codecs = ['alaw', 'ulaw'] as const;
export const outageFamily = 'luuri-outage';

export const contexts = {
  /** Where the trunk's calls enter. */
  trunk: 'luuri-trunk',
  /** A caller, with the dialled number as the extension. */
  caller: 'luuri-caller',
  /** A line that the server dialled, once it is answered. */
  dialled: 'luuri-dialled',
  /** A caller whom no server took. */
  outage: 'luuri-outage',
};
