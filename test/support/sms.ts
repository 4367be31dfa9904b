import { findLatestCode } from './mail';

/** An SmsSender that keeps its messages. */
export function createTestSms() {
  const messages = [];
  return {
    messages,
    async sendSms(message) {
      messages.push(message);
    },
    getLatestCode: (phone: string) => findLatestCode(messages, phone),
  };
}
