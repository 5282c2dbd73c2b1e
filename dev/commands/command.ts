import {existsSync} from 'node:fs';
import which from 'which';

/** A variable that is already set keeps its value. */
export function loadEnvFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

/** Runs a command with the variables of `.env`, and reports its failure in one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    loadEnvFile();
    await command();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

export function assertCargoInstalled(): void {
  if (!which.sync('cargo', {nothrow: true})) {
    throw new Error(
      'cargo is not on PATH. Install Rust, or use `npm run dev:app`, which needs no server.',
    );
  }
}
