import type { MailSender } from '@dinkbook/server/src/messaging/mail';
import type { SmsSender } from '@dinkbook/server/src/messaging/sms';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  receivedAt: Date;
}

export interface Inbox extends MailSender, SmsSender {
  /** Newest first. */
  messages: InboxMessage[];
}

/** Receives the server's mail and texts instead of delivering them. */
export function createInbox(onMessage?: (message: InboxMessage) => void): Inbox {
  const messages: InboxMessage[] = [];

  function receiveMessage({ to, subject, text }: Pick<InboxMessage, 'to' | 'subject' | 'text'>) {
    const code = /\b\d{6}\b/.exec(text)?.[0];
    const message = { to, subject, text, code, receivedAt: new Date() };
    messages.unshift(message);
    onMessage?.(message);
    return Promise.resolve();
  }

  return {
    messages,
    sendMail: receiveMessage,
    sendSms: (message) => receiveMessage({ ...message, subject: 'Text message' }),
  };
}
