/** Returns the one-time code in the latest of `messages` that went to `recipient`. */
export function findLatestCode(messages: { to: string; text: string }[], recipient: string) {
  const code = messages.findLast(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was sent to ${recipient}`);
  return code;
}

/** A MailSender that keeps its messages, and rejects while `isFailing` is set. */
export function createTestMail() {
  const mail = {
    messages: [],
    isFailing: false,
    async sendMail(message) {
      if (mail.isFailing) throw new Error(`Cannot deliver to ${message.to}`);
      mail.messages.push(message);
    },
    getLatestCode: (email: string) => findLatestCode(mail.messages, email),
  };
  return mail;
}
