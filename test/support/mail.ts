/** Returns the one-time code in the latest of `messages` that went to `recipient`. */
export function findLatestCode(messages: { to: string; text: string }[], recipient: string) {
  const code = messages.findLast(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was sent to ${recipient}`);
  return code;
}

/** A MailSender that keeps its messages. */
export function createTestMail() {
  const messages = [];
  return {
    messages,
    sendMail: async (message) => void messages.push(message),
    getLatestCode: (email: string) => findLatestCode(messages, email),
  };
}
