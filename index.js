import {AppRegistry} from 'react-native';
import {createNativeServices} from '@native/createNativeServices';
import App from './App';
import {name as appName} from './app.json';
import releaseConfig from './release.json';

const services = createNativeServices({
  apiBaseUrl: releaseConfig.apiBaseUrl,
  linkBaseUrl: `https://${releaseConfig.linkHost}`,
  proProductId: releaseConfig.proProductId,
  sentryDsn: releaseConfig.sentryDsn,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
