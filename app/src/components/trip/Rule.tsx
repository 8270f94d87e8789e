import { Box } from '@/components/ui';

export const Rule = () => <Box className="border-t-card border-divider" />;
