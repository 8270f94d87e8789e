import { Children, isValidElement, type ReactNode } from 'react';
import { useSizing } from '@/theme';
import { cn } from './cn';
import { Box } from './elements';
import { spokenAs } from './platform';
import { Heading } from './Text';

interface WrapperProps {
  children: ReactNode;
  className?: string;
}

export const CARD_CLASSES = 'rounded-xl border-card border-divider bg-surface';

export function Card({ children, className }: WrapperProps) {
  return <Box className={cn(CARD_CLASSES, 'gap-3 p-card', className)}>{children}</Box>;
}

/** A card whose children run edge to edge, with a line between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <Box className={cn(CARD_CLASSES, 'overflow-hidden')}>
      {Children.toArray(children).map((row, index) => (
        <Box
          key={isValidElement(row) ? row.key : index}
          className={index > 0 ? 'border-t-card border-divider' : undefined}
        >
          {row}
        </Box>
      ))}
    </Box>
  );
}

/** One stop for a screen reader, read as one sentence. It must hold no controls. */
export function Group({ spoken, children, className }: WrapperProps & { spoken: string }) {
  return (
    <Box {...spokenAs(spoken)} className={className}>
      {children}
    </Box>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Box className="gap-2 pt-2">
      <Heading>{title}</Heading>
      {children}
    </Box>
  );
}

/** A row that becomes a column at large text sizes. Give the child that should stretch `shrink grow`. */
export function Inline({ children, className }: WrapperProps) {
  const { isStacked } = useSizing();
  return (
    <Box className={cn(isStacked ? 'items-start gap-1' : 'flex-row items-center gap-3', className)}>
      {children}
    </Box>
  );
}
