import { request as sendRequest } from 'node:http';

import { seedSampleCourts } from '@dinkbook/dev/server/sampleCourts';
import express, { type RequestHandler } from 'express';

import { listenOnLoopback, startTestServer } from '../../support/testServer';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** Follows the real time, as the browser does, plus whatever `advanceTime` has added. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

function createProxy(targetUrl: string): RequestHandler {
  return (request, response) => {
    const { method, headers } = request;
    const upstreamRequest = sendRequest(targetUrl + request.url, { method, headers })
      .on('response', (upstream) => {
        upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers));
      })
      .on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  };
}

/** Starts the real server on a throwaway database, and serves a web export with it at `appUrl`. */
export async function startAppServer(exportDirectory: string) {
  const server = await startTestServer({ clock: createOffsetClock() });
  await seedSampleCourts(server.database);
  const site = await listenOnLoopback(
    express()
      .use('/api', createProxy(server.url))
      .use(express.static(exportDirectory))
      .get('/:page', (_request, response) => {
        response.sendFile('index.html', { root: exportDirectory });
      }),
  );
  return {
    ...server,
    appUrl: site.url,
    async stop() {
      await site.close();
      await server.stop();
    },
  };
}
