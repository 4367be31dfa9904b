import { SECOND_MS } from '@dinkbook/core';
import { createTransport } from 'nodemailer';

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Resolves once the mail server has accepted the message. */
  sendMail: (message: MailMessage) => Promise<void>;
}

// Nodemailer's defaults run to minutes, and a request is waiting for the result.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is one recipient. A string would be parsed as a list.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
