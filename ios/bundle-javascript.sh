#!/bin/bash
# Run by the "Bundle React Native code and images" build phase, with .xcode.env loaded.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND="export:embed"

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/validate-release-environment.mjs" ios
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
