import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';

const ERROR_CLASS_NAME = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_FILENAMES = [
  'app:///main.jsbundle',
  'app:///index.android.bundle',
];

/** Sentry also parses a URL in a multi-line error message as a frame. */
function isBundleFrame({filename = ''}: StackFrame): boolean {
  return BUNDLE_FILENAMES.includes(filename);
}

function scrubException({
  type = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    // No pattern can tell a ticker from a word, so the whole message is removed.
    value: '[redacted]',
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(isBundleFrame),
    },
  };
}

/** An allowlist: keeps only the fields that describe the code, the build and the device model. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const {device, os} = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      device: {model: device?.model},
      os: {name: os?.name, version: os?.version},
    },
    exception: {values: event.exception?.values?.map(scrubException)},
  };
}
