// Paints the last theme's background while the app loads, so a dark theme never opens on white.
document.documentElement.style.backgroundColor =
  localStorage.getItem('ground') || (matchMedia('(prefers-contrast: more)').matches ? 'black' : '');
