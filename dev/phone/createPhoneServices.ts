import {DevSettings, NativeModules} from 'react-native';
import type {Services} from '@interfaces/services';
import {createNativeServices} from '@native/createNativeServices';
import {createKeyValueStore} from '@native/keyValueStore';
import {proProductId} from '../../release.json';
import {BILLING_OUTCOMES, createFakeBilling} from '../fakes/fakeBilling';
import {getLocalServerUrl} from './localServerUrl';

/** The native services, with the local server and fake billing that the dev menu controls. */
export function createPhoneServices(): Services {
  const serverUrl = getLocalServerUrl(
    NativeModules.SourceCode.getConstants().scriptURL,
  );
  const services = createNativeServices({
    apiBaseUrl: serverUrl,
    linkBaseUrl: serverUrl,
    proProductId,
    sentryDsn: '',
  });

  const billing = createFakeBilling({
    store: createKeyValueStore('fake-billing'),
  });
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Billing: ${outcome}`, () =>
      billing.setOutcome(outcome),
    );
  }

  return {...services, billing};
}
