import {runCommand} from './command';
import {startFakeApi} from './fakeServers';
import {getDevPorts} from './ports';
import {configureMetro, configurePreview} from './processes';
import {runProcesses} from './runProcesses';

runCommand(async () => {
  const ports = getDevPorts();
  await startFakeApi(ports.api);
  await runProcesses(
    [configureMetro(ports), configurePreview(ports)],
    ports.preview,
  );
});
