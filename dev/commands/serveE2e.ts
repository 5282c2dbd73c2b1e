import {assertCargoInstalled, runCommand} from './command';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getE2eDatabaseUrl,
} from './database';
import {startFakeProvider} from './fakeServers';
import {getE2ePorts} from './ports';
import {configurePreview, configureServer} from './processes';
import {runProcesses} from './runProcesses';

runCommand(async () => {
  assertCargoInstalled();
  const ports = getE2ePorts();
  const providerEnv = await startFakeProvider(ports.provider);
  const databaseUrl = getE2eDatabaseUrl();
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const server = configureServer(ports, {
    ...providerEnv,
    DATABASE_URL: databaseUrl.href,
    // Every test has the same client address.
    RATE_LIMIT_PER_MINUTE: '0',
  });
  await runProcesses(
    [server, configurePreview(ports, {mode: 'test'})],
    ports.preview,
  );
});
