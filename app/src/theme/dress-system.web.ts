import type { Theme } from './contexts';

/** Read by public/ground.js, which paints the page before the app has loaded. */
const GROUND_KEY = 'ground';

export function dressSystem(
  { name, colors, isDark }: Theme,
  followsSystem: boolean,
  scale: number,
): void {
  const { style, dataset } = document.documentElement;
  // Lets the gallery be sure which look it is measuring.
  dataset.look = `${name} ${scale}`;
  style.colorScheme = isDark ? 'dark' : 'light';
  style.backgroundColor = colors.background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.header);
  try {
    localStorage.setItem(GROUND_KEY, followsSystem ? '' : colors.background);
  } catch {
    // With storage blocked the theme is not kept either, so there is nothing to paint early.
  }
}
