import {getBuildNumber, getVersion} from 'react-native-device-info';
import type {AppInfo} from '@interfaces/services';
import {readDeviceLocale} from './deviceLocale';

export function readAppInfo(): AppInfo {
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    locale: readDeviceLocale(),
  };
}
