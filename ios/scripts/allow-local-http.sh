#!/bin/bash
# Xcode build phase. Info.plist allows HTTPS only; Debug builds also need Metro and a local server.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
