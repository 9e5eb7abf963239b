#!/bin/sh
# A debug build may reach the dev server without TLS. A release may not, and needs its settings.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

for name in FIREBASE_PROJECT_ID FIREBASE_API_KEY PANEL_URL APP_LINK_DOMAIN BUGSNAG_API_KEY; do
  if [ -z "$(printenv "$name")" ]; then
    echo "error: A release needs $name in .env. See docs/phone-builds.md." >&2
    exit 1
  fi
done
