import {setTimeout} from 'node:timers/promises';
import concurrently from 'concurrently';
import {assertPortFree, getLocalUrl} from './ports';
import type {ProcessConfig} from './processes';

const POLL_INTERVAL_MS = 250;

async function waitUntilReady({
  port,
  readinessPath,
}: ProcessConfig): Promise<void> {
  const url = getLocalUrl(port) + readinessPath;
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Runs until Ctrl-C or until one process exits, then stops all of them. */
export async function runProcesses(
  configs: ProcessConfig[],
  previewPort: number,
): Promise<void> {
  await Promise.all(configs.map(({port, name}) => assertPortFree(port, name)));
  const {result} = concurrently(configs, {
    prefix: 'name',
    killOthersOn: ['failure', 'success'],
  });
  Promise.all(configs.map(waitUntilReady)).then(() =>
    console.log(`\nHindworth is ready: ${getLocalUrl(previewPort)}\n`),
  );
  await result.catch(([firstExit]) => {
    throw new Error(
      `The ${firstExit.command.name} process exited with ${firstExit.exitCode}.`,
    );
  });
}
