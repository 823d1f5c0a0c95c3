import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Clock } from '../clock';

export interface Signer<Claims> {
  /** A token that is safe as one segment of a URL. Its holder can read the claims but not change them. */
  sign(claims: Claims): string;
  /** Null when the token is forged, expired or made for another purpose. */
  verify(token: string): Claims | null;
}

/** 128 bits, which keeps addresses short enough for Asterisk's cache index. */
const signatureLength = 22;

/** With a null lifetime the same claims always give the same token. */
export function createSigner<Claims>(
  secret: string,
  clock: Clock,
  purpose: string,
  lifetimeSec: number | null,
): Signer<Claims> {
  function sealed(body: string) {
    const signature = createHmac('sha256', secret).update(`audio ${purpose} ${body}`).digest('base64url');
    return signature.slice(0, signatureLength) + body;
  }

  return {
    sign(claims) {
      const expiresAt = lifetimeSec === null ? null : clock.now() + lifetimeSec * 1000;
      return sealed(Buffer.from(JSON.stringify([claims, expiresAt])).toString('base64url'));
    },
    verify(token) {
      const body = token.slice(signatureLength);
      const [given, expected] = [Buffer.from(token), Buffer.from(sealed(body))];
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const [claims, expiresAt] = JSON.parse(Buffer.from(body, 'base64url').toString()) as [Claims, number | null];
      return expiresAt === null || clock.now() < expiresAt ? claims : null;
    },
  };
}
