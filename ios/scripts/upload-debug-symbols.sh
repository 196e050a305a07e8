#!/bin/bash
# Xcode build phase. Uploads nothing without SENTRY_AUTH_TOKEN.
set -e

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode-debug-files.sh"
fi
