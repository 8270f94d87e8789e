// Screens import this, so it must not lead to AppNavigator, which imports every screen.
export { navigationRef, openTab, useAppNavigation, type ScreenProps } from './navigate';
export { SEARCH_PURPOSES } from './routes';
