# Compiles unsigned release builds. It needs no secrets and no Firebase files.
name: Native builds

on:
  push:
    branches: [main]
  pull_request:
    paths-ignore: ['docs/**', 'server/**', '**.md']
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: native-builds-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android
      - uses: actions/upload-artifact@v6
        with:
          name: placard-android-unsigned
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - run: >-
          xcodebuild -quiet -workspace Placard.xcworkspace -scheme Placard
          -configuration Release -destination generic/platform=iOS
          CODE_SIGNING_ALLOWED=NO build
        working-directory: ios
