// Screens import this, so it must not lead to AppNavigator, which imports every screen.
export { navigationRef, openTab, useAppNavigation, type ScreenProps } from './navigate';
export { planTripTo } from './plan-trip-to';
export { SEARCH_PURPOSES } from './routes';
