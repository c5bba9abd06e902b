import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

// expo-router's testing library installs Reanimated's mock, which gesture handlers cannot use.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
