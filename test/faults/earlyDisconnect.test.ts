import { once } from 'node:events';
import { createServer } from 'node:net';

import { openDatabase } from '@dinkbook/server/src/db/database';
import { expect, it, onTestFinished } from 'vitest';

// In PostgreSQL's protocol: AuthenticationOk, ReadyForQuery, and the error admin_shutdown.
const READY_THEN_SHUTDOWN = 'R\0\0\0\x08\0\0\0\0' + 'Z\0\0\0\x05I' + 'E\0\0\0\x0cC57P01\0\0';

it('fails the query, not the process, when PostgreSQL ends a connection as it opens', async () => {
  const listener = createServer((socket) =>
    socket.once('data', () => socket.end(READY_THEN_SHUTDOWN)),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const { sequelize } = openDatabase(`postgres://user@127.0.0.1:${listener.address().port}/name`);
  onTestFinished(async () => {
    await sequelize.close();
    listener.close();
  });

  // Vitest fails the run on an uncaught exception.
  await expect(sequelize.authenticate()).rejects.toThrow('not queryable');
});
