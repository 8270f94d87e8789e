import { SHAPE_OF_MODE, type Mode } from '@transit/core/model';
import { modeWord } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { Box, Group, Inline, Rows, Section, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useSizing } from '@/theme';
import { LineBadge } from './LineBadge';

const EXAMPLES: { mode: Mode; shortName: string }[] = [
  { mode: 'bus', shortName: '805' },
  { mode: 'trolleybus', shortName: '9' },
  { mode: 'tram', shortName: '5' },
  { mode: 'metro', shortName: 'M1' },
  { mode: 'other', shortName: 'R' },
];

export function BadgeLegend() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scale, isStacked } = useSizing();
  return (
    <Section title={t('look.legend')}>
      <Rows>
        {EXAMPLES.map((line) => {
          const mode = line.mode === 'other' ? t('look.otherModes') : modeWord(line, language);
          const shape = t(`look.shapes.${SHAPE_OF_MODE[line.mode]}`);
          return (
            <Group key={line.mode} spoken={sentence(mode, shape)} className="px-card py-2.5">
              <Inline>
                <Box className="items-center" style={{ minWidth: isStacked ? 0 : 56 * scale }}>
                  <LineBadge line={line} decorative />
                </Box>
                <Box className="max-w-full shrink">
                  <Text bold>{mode}</Text>
                  <Text tone="muted">{shape}</Text>
                </Box>
              </Inline>
            </Group>
          );
        })}
      </Rows>
    </Section>
  );
}
