import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(letter: Letter): Promise<void>;
  /** Talks to the mail server as `send` would, and fails as it would, but sends nothing. */
  probe(): Promise<void>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, ...letter }) {
      await transport.sendMail({ from, to: { name: '', address: to }, ...letter });
    },
    async probe() {
      await transport.verify();
    },
  };
}
