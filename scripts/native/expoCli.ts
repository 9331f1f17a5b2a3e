import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Throws when the command fails. It needs no network. */
export function runExpoCli(commandArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
