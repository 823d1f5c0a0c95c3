export interface RingPush {
  deviceToken: string;
  callId: string;
  title: string;
  body: string;
}

export interface PushSender {
  /** Resolves to the tokens that no device has any more. */
  send(pushes: RingPush[]): Promise<string[]>;
}
