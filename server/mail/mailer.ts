import { createTransport } from 'nodemailer';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** Short enough that the app hears of a dead mail server before its own request times out. */
const waitMs = 6000;

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer takes its options from either a URL or an object, not both.
  const url = new URL(smtpUrl);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(limit, `${waitMs}`);
  const transport = createTransport(url.href, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
