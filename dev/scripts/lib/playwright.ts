import { startBackend } from './backend';
import { runCommand } from './processes';

/**
 * Runs a Playwright suite in shards, each on a newly started backend.
 * The Firestore emulator re-runs the listeners of every closed page on each commit, and stalls after a few hundred pages.
 */
export async function runPlaywright(
  configDirectory: string,
  shardCount: number,
  flags: string[],
): Promise<void> {
  for (let shardNumber = 1; shardNumber <= shardCount; shardNumber += 1) {
    await startBackend('test');
    const shardFlags = ['--shard', `${shardNumber}/${shardCount}`, '--pass-with-no-tests'];
    await runCommand(['playwright', 'test', '--config', configDirectory, ...shardFlags, ...flags]);
  }
}
