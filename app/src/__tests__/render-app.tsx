import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AppNavigator } from '@/navigation/AppNavigator';
import { changeSettings, type StoredSettings } from '@/stores/settings';
import { renderInProviders } from './render';

/** The real navigation, opened by a link to `path`, for a rider who has been through the welcome. */
export async function renderApp(path = '', settings: Partial<StoredSettings> = {}) {
  await changeSettings({ isOnboarded: true, language: 'en', ...settings });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`accessibletransit://${path}`);
  const result = renderInProviders(<AppNavigator />);
  await screen.findAllByRole('heading');
  return result;
}
