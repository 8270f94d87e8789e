import type { LineLabel } from '@transit/core/model';
import type { ReactNode } from 'react';
import { LineBadge } from '@/components/transit';
import { Box, Group, Inline } from '@/components/ui';

interface VehicleProps {
  line: LineLabel | null | undefined;
  spoken: string;
  large?: boolean;
  children: ReactNode;
}

/** A line's badge with words about it, as one stop for a screen reader. */
export function Vehicle({ line, spoken, large, children }: VehicleProps) {
  return (
    <Group spoken={spoken}>
      <Inline>
        {line && <LineBadge line={line} large={large} decorative />}
        <Box className="max-w-full shrink grow">{children}</Box>
      </Inline>
    </Group>
  );
}
