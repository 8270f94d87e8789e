/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

// The phone: only native modules are replaced, so the app's own device services run in every test.
const mockNative = (name) => require('./src/services/device/__tests__/native-modules')[name];
jest.mock('expo-audio', () => mockNative('audio'));
jest.mock('expo-clipboard', () => mockNative('clipboard'));
jest.mock('expo-document-picker', () => mockNative('documentPicker'));
jest.mock('expo-file-system', () => mockNative('fileSystem'));
jest.mock('expo-haptics', () => mockNative('haptics'));
jest.mock('expo-location', () => mockNative('location'));
jest.mock('expo-notifications', () => mockNative('notifications'));
jest.mock('expo-sensors', () => mockNative('sensors'));
jest.mock('expo-sharing', () => mockNative('sharing'));
jest.mock('expo-speech', () => mockNative('speech'));
jest.mock('expo-speech-recognition', () => mockNative('speechRecognition'));
jest.mock('expo-task-manager', () => mockNative('taskManager'));
jest.mock('react-native/Libraries/AppState/AppState', () => ({ default: mockNative('appState') }));
jest.mock('react-native/Libraries/Share/Share', () => ({ default: mockNative('share') }));
jest.mock('react-native/Libraries/Vibration/Vibration', () => ({
  default: mockNative('vibration'),
}));
jest.mock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', () => ({
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/AccessibilityInfo').default,
    ...mockNative('accessibilityInfo'),
  },
}));
