#!/bin/sh
# Xcode build phase. A release build needs an HTTPS API_URL and allows no HTTP request.
set -eu

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

if ! grep -Eqs "^API_URL=[\"']?https://[[:alnum:]]" "$SRCROOT/../.env.production"; then
  echo "error: A release build needs API_URL=https://... in .env.production. See docs/release.md." >&2
  exit 1
fi

# Only debug builds use HTTP, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
