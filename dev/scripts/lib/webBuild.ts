import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { LOOPBACK_HOST, PORTS } from '../../addresses';
import { ROOT_DIRECTORY } from './paths';
import { requireFreePort } from './prerequisites';
import { runCommand } from './processes';

/** Exports the dev entry as a release web bundle and serves it at APP_URL. */
export async function serveWebBuild(): Promise<void> {
  await requireFreePort('app');
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist');
  await runCommand(['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const server = express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(PORTS.app, LOOPBACK_HOST);
  await once(server, 'listening');
}
