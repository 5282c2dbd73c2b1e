// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import {v4 as createUuidV4} from 'uuid';
import type {IdGenerator} from '@interfaces/services';

export const idGenerator: IdGenerator = {createUuid: () => createUuidV4()};
