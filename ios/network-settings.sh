#!/bin/bash
# A build phase of the Xcode project.
set -euo pipefail

if [[ $CONFIGURATION == Debug ]]; then
  # Metro and the development server speak plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

host=$(cd "$SRCROOT" && "$NODE_BINARY" -p "require('../serverAddress.cjs').host")
if [[ $host != "${TANXUONG_LINK_HOST:-}" ]]; then
  echo "error: The app would call $host but claim the links of ${TANXUONG_LINK_HOST:-no host}. Run pod install."
  exit 1
fi
