import type { LineLabel } from '@transit/core/model';
import type { ReactNode } from 'react';
import { Box, Inline } from '@/components/ui';
import { useSizing } from '@/theme';
import { LineBadge } from './LineBadge';

/** Wide enough for most badges, so that the words of neighbouring rows line up. */
const BADGE_COLUMN = 56;

/** Words about a line, beside its badge or, at large sizes, under it. */
export function BesideBadge({
  line,
  children,
}: {
  line: Omit<LineLabel, 'id'>;
  children: ReactNode;
}) {
  const { scale, isStacked } = useSizing();
  return (
    <Inline>
      <Box
        className="max-w-full items-center"
        style={{ minWidth: isStacked ? 0 : BADGE_COLUMN * scale }}
      >
        <LineBadge line={line} decorative />
      </Box>
      <Box className={isStacked ? 'w-full' : 'flex-1'}>{children}</Box>
    </Inline>
  );
}
