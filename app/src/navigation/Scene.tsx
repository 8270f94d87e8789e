import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useDeferredValue, type Context, type ReactNode } from 'react';
import { SizingContext, ThemeContext } from '@/theme/contexts';
import { CrashBoundary } from './CrashBoundary';

function useSoonIfUnseen<Value>(context: Context<Value>, isSeen: boolean): Value {
  const value = use(context);
  const deferred = useDeferredValue(value);
  return isSeen ? value : deferred;
}

/** Around each screen. One that is out of sight takes a new look after the one in sight has. */
export function Scene({ children }: { children: ReactNode }) {
  const isSeen = useIsFocused();
  return (
    <ThemeContext value={useSoonIfUnseen(ThemeContext, isSeen)}>
      <SizingContext value={useSoonIfUnseen(SizingContext, isSeen)}>
        <BottomTabBarHeightContext value={useSoonIfUnseen(BottomTabBarHeightContext, isSeen)}>
          <CrashBoundary>{children}</CrashBoundary>
        </BottomTabBarHeightContext>
      </SizingContext>
    </ThemeContext>
  );
}
