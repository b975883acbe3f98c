#!/bin/bash
# Xcode build phase: bundles index.js and compiles it with hermesc.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
export PROJECT_ROOT
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND="export:embed"

# A debug build loads its code from Metro.
if [[ "$CONFIGURATION" == *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
