import { AccessibilityInfo, Platform } from 'react-native';
import { useSystemLook } from './system-look';

function flagsOfPlatform() {
  const motion = ['reduceMotion', 'isReduceMotionEnabled', 'reduceMotionChanged'] as const;
  return Platform.OS === 'ios'
    ? ([
        motion,
        ['wantsContrast', 'isDarkerSystemColorsEnabled', 'darkerSystemColorsChanged'],
        ['isBoldText', 'isBoldTextEnabled', 'boldTextChanged'],
      ] as const)
    : ([
        motion,
        ['wantsContrast', 'isHighTextContrastEnabled', 'highTextContrastChanged'],
      ] as const);
}

/** Resolves once the phone's settings are known, and keeps `useSystemLook` current from then on. */
export async function followSystemLook(): Promise<void> {
  await Promise.allSettled(
    flagsOfPlatform().map(async ([flag, query, event]) => {
      const keep = (isOn: boolean) => useSystemLook.setState({ [flag]: isOn });
      AccessibilityInfo.addEventListener(event, keep);
      keep(await AccessibilityInfo[query]());
    }),
  );
}
