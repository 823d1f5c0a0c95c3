import { createHash, randomUUID } from 'node:crypto';
import type { SipMessage } from './message';

const md5 = (...parts: string[]) => createHash('md5').update(parts.join(':')).digest('hex');

export interface Account {
  username: string;
  password: string;
}

export function createChallenge({ username, password }: Account) {
  const [realm, nonce] = ['operator', randomUUID()];
  return {
    header: { 'WWW-Authenticate': `Digest realm="${realm}", nonce="${nonce}", algorithm=MD5` },
    isMetBy({ method, uri, header }: SipMessage) {
      const expected = md5(md5(username, realm, password), nonce, md5(method, uri));
      return header('Authorization')?.includes(`response="${expected}"`) ?? false;
    },
  };
}
