import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Makes the CLI work without a network or a desktop. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI without telemetry, and rejects if it exits with an error. */
export async function runExpo(
  args: string[],
  projectDirectory: string,
  environment: Record<string, string> = {},
): Promise<void> {
  const child = spawn(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'), ...args],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environment },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}

/** Exports the production bundles and assets of both phones. The engine must be built. */
export function exportPhoneApps(outputDirectory: string): Promise<void> {
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps'];
  const environment = { ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production' };
  return runExpo([...args, '--output-dir', outputDirectory], ROOT_DIRECTORY, environment);
}
