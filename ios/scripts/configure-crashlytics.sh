#!/bin/sh
# Xcode build phase. Bundles Firebase's configuration and uploads the debug symbols.
set -eu

source_plist="$PROJECT_DIR/GoogleService-Info.plist"
bundled_plist="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ "$CONFIGURATION" != Release ] || [ ! -f "$source_plist" ]; then
  echo "note: Crashlytics is disabled. It needs a Release build and $source_plist."
  rm -f "$bundled_plist"
  exit 0
fi

cp "$source_plist" "$bundled_plist"
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$source_plist"
