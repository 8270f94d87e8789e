import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { reviveSpeech } from '../android-window';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('reloads only when Android opens the app a second time in one process', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  reviveSpeech();
  platform.replaceValue('ios');
  reviveSpeech();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  platform.replaceValue('android');
  reviveSpeech();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
