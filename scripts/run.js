import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const APP = path.join(ROOT, 'app');
export const EXPO_CLI = path.join(ROOT, 'node_modules/expo/bin/cli');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command to its end, and exits as it did if it failed. */
export function run(command, args, { cwd = ROOT, env = {} } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: command === 'npm' && process.platform === 'win32',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const runExpo = (args, env) =>
  run(process.execPath, [EXPO_CLI, ...args], { cwd: APP, env: { ...EXPO_ENV, ...env } });
