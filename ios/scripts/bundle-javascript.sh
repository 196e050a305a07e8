#!/bin/bash
# Xcode build phase. Sentry's wrapper uploads the source map, so it runs only with SENTRY_AUTH_TOKEN.
set -e

bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  bundle_script="$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
fi
"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$bundle_script"
