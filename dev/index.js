import {AppRegistry} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import {createPhoneServices} from './phone/createPhoneServices';
import {SamplePricesLabel} from './SamplePricesLabel';

const services = createPhoneServices();

function Root() {
  return (
    <>
      <App services={services} />
      <SamplePricesLabel apiBaseUrl={services.apiBaseUrl} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
