import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Lists the paths under `directory` that match `pattern`, relative to the project root. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(name => path.join(directory, name))
    .filter(filePath => pattern.test(filePath));
}

/** Returns the command's standard output. Throws, with its standard error, on a non-zero exit code. */
export function runSubprocess(command: string, args: string[]): string {
  const {error, status, stderr, stdout} = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw (
      error ??
      new Error(`${[command, ...args].join(' ')} failed: ${stderr || stdout}`)
    );
  }
  return stdout;
}

/** Prints the result of a check, and sets a failing exit code when `errors` is not empty. */
export function reportCheck(checkName: string, errors: string[]): void {
  if (errors.length === 0) {
    console.log(`ok: ${checkName}`);
    return;
  }
  // Xcode shows a line that starts with "error:" as a build error.
  errors.forEach(error => console.error(`error: ${checkName}: ${error}`));
  process.exitCode = 1;
}
