import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { findLatestCode } from './mail';

/** A real SMTP server on loopback that keeps what it receives. It restarts on the same port. */
export async function startSmtpListener() {
  const messages = [];
  let port = 0;
  let server;

  async function receiveMessage(stream, { envelope }, callback) {
    const { subject, text } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      messages.push({ from: envelope.mailFrom.address, to: address, subject, text });
    }
    callback();
  }

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: receiveMessage,
    });
    // A killed client resets its connection, which is no failure of the listener.
    server.on('error', () => {});
    await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    getLatestCode: (email: string) => findLatestCode(messages, email),
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
