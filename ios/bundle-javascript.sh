#!/bin/bash
# Xcode's bundling phase. Runs in ios/, with the build settings and NODE_BINARY in the environment.
set -e

REACT_NATIVE_XCODE="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ "$CONFIGURATION" = Release ]; then
  (cd .. && "$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts --xcode-link-host="$LINK_HOST")
fi

if [ -f sentry.properties ]; then
  # Also uploads the source map.
  /bin/bash ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh "$REACT_NATIVE_XCODE"
else
  /bin/bash "$REACT_NATIVE_XCODE"
fi
