import {getBuildNumber, getVersion} from 'react-native-device-info';
import type {AppInfo} from '@interfaces/services';
import {readDeviceLocale} from './deviceLocale';

export function readAppInfo(): AppInfo {
  return {
    version: getVersion(),
    buildNumber: getBuildNumber(),
    // After a locale change, Android mounts the app again in the same JavaScript runtime.
    get locale(): string {
      return readDeviceLocale();
    },
  };
}
