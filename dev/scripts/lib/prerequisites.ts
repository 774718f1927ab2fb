import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS } from '../../addresses';
import { ScriptError } from './processes';

/** The headless shell comes first: it has no browser UI to start, so tests take about half as long. */
const CHROMIUM_EXECUTABLES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

export function requireExecutable(name: string, installHint: string): void {
  if (!findExecutable(name)) throw new ScriptError(`"${name}" is not on PATH: ${installHint}.`);
}

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_EXECUTABLES.map(findExecutable).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new ScriptError('Chromium was not found: put it on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export async function requireFreePort(name: keyof typeof PORTS): Promise<void> {
  const server = createServer().listen(PORTS[name], LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new ScriptError(`Port ${PORTS[name]} (${name}) is in use: stop the process that listens on it.`);
  }
  await once(server.close(), 'close');
}
