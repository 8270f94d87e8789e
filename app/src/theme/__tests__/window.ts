import { Dimensions } from 'react-native';

export function setWindow(size: { width: number; height: number; fontScale: number }): void {
  const window = { ...size, scale: 2 };
  Dimensions.set({ window, screen: window });
}
