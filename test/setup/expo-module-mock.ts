import { memoize } from 'es-toolkit';

const expo = jest.requireActual('expo');

/**
 * Replaces `expo` in tests that load expo-notifications. jest-expo reports Expo Go, creates a new
 * mock on each `requireNativeModule` call, and has none for modules that exist only on Android.
 */
module.exports = {
  ...expo,
  isRunningInExpoGo: () => false,
  requireNativeModule: memoize((name) => expo.requireOptionalNativeModule(name) ?? {}),
};
