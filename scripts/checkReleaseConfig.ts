// Gradle and Xcode run this before they build with release.json.
import {parseArgs} from 'node:util';
import releaseConfig from '../release.json';
import {reportCheck} from './project';
import {findReleaseConfigErrors} from './releaseConfig';

const {values} = parseArgs({options: {'xcode-link-host': {type: 'string'}}});
const xcodeLinkHost = values['xcode-link-host'];

const errors = findReleaseConfigErrors(releaseConfig);
if (xcodeLinkHost !== undefined && xcodeLinkHost !== releaseConfig.linkHost) {
  errors.push(
    `linkHost differs from Xcode's LINK_HOST "${xcodeLinkHost}"; run pod install`,
  );
}
reportCheck('release.json', errors);
