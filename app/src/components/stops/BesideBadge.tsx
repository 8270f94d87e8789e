import type { LineLabel } from '@transit/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineBadge } from '@/components/transit';
import { Inline } from '@/components/ui';
import { useSizing } from '@/theme';

/** Wide enough for most badges, so that the words of neighbouring rows line up. */
const BADGE_COLUMN = 56;

/** Words about a line, beside its badge or, at large sizes, under it. */
export function BesideBadge({ line, children }: { line: LineLabel; children: ReactNode }) {
  const { scale, isStacked } = useSizing();
  return (
    <Inline>
      <View
        className="max-w-full items-center"
        style={{ minWidth: isStacked ? 0 : BADGE_COLUMN * scale }}
      >
        <LineBadge line={line} decorative />
      </View>
      <View className={isStacked ? 'w-full' : 'flex-1'}>{children}</View>
    </Inline>
  );
}
