import {assertCargoInstalled, runCommand} from './command';
import {createDatabaseIfMissing, getDatabaseUrl} from './database';
import {startFakeProvider} from './fakeServers';
import {getDevPorts} from './ports';
import {configureMetro, configurePreview, configureServer} from './processes';
import {runProcesses} from './runProcesses';

runCommand(async () => {
  assertCargoInstalled();
  const ports = getDevPorts();
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const serverEnv = {DATABASE_URL: databaseUrl.href};
  const priceSource = process.env.TIINGO_API_KEY ? 'live' : 'sample';
  if (priceSource === 'sample') {
    Object.assign(serverEnv, await startFakeProvider(ports.provider));
    console.log('TIINGO_API_KEY is not set, so the app shows sample prices.');
  }

  console.log('Compiling the server. The first build takes a few minutes.');
  await runProcesses(
    [
      configureServer(ports, serverEnv),
      configureMetro(ports),
      configurePreview(ports, {priceSource}),
    ],
    ports.preview,
  );
});
