import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';

const STOP_TIMEOUT_MS = 60_000;
const TOOL_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  PATH: [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
};

/** An expected failure, printed as one line without a stack trace. */
export class ScriptError extends Error {}

type Command = [executable: string, ...parameters: string[]];
type Environment = Record<string, string>;

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

function spawnProcess(
  [executable, ...parameters]: Command,
  environment: Environment,
  stdio: StdioOptions,
): ChildProcess {
  // A separate process group receives one SIGINT, from stopProcess. A second one would abort the emulators' export.
  const child = spawn(executable, parameters, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...environment },
    detached: true,
    stdio,
  });
  runningProcesses.add(child);
  child.once('exit', () => {
    runningProcesses.delete(child);
    killProcessGroup(child);
  });
  return child;
}

function killProcessGroup({ pid }: ChildProcess): void {
  try {
    if (pid !== undefined) process.kill(-pid, 'SIGKILL');
  } catch {
    // The group is already empty.
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGINT');
  await Promise.race([once(child, 'exit'), sleep(STOP_TIMEOUT_MS)]);
  killProcessGroup(child);
}

/** Stops every running child process. */
export async function stopProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(stopProcess));
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await stopProcesses();
  process.exit(exitCode);
}

function failScript(error: unknown): void {
  if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
  void exitScript(1);
}

/** Runs a command to completion, showing its output. */
export async function runCommand(command: Command, environment: Environment = {}): Promise<void> {
  const [exitCode] = await once(spawnProcess(command, environment, ['ignore', 'inherit', 'inherit']), 'exit');
  if (exitCode !== 0) throw new ScriptError(`"${command.join(' ')}" failed with exit code ${exitCode}.`);
}

/** Starts a long-running process that logs to .build/logs. The script fails if it exits. */
export function startService(name: string, command: Command, environment: Environment = {}): void {
  const logPath = path.join(BUILD_DIRECTORY, 'logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const service = spawnProcess(command, environment, ['ignore', logFile, logFile]);
  service.once('exit', (exitCode) => {
    if (service.killed) return;
    failScript(new ScriptError(`Service "${name}" exited with code ${exitCode}; see ${logPath}.`));
  });
}

/** Runs `main`, then stops every child process: on success, on failure and on a signal. */
export function runScript(main: () => Promise<void>, { interruptExitCode = 130 } = {}): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void exitScript(interruptExitCode));
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(0), failScript);
}
