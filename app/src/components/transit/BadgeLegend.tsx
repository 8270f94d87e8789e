import { SHAPE_OF_MODE, type Mode } from '@transit/core/model';
import { modeWord } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { Group, Rows, Section, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { BesideBadge } from './BesideBadge';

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
  return (
    <Section title={t('look.legend')}>
      <Rows>
        {EXAMPLES.map((line) => {
          const mode = line.mode === 'other' ? t('look.otherModes') : modeWord(line, language);
          const shape = t(`look.shapes.${SHAPE_OF_MODE[line.mode]}`);
          return (
            <Group key={line.mode} spoken={sentence(mode, shape)} className="px-card py-2.5">
              <BesideBadge line={line}>
                <Text bold>{mode}</Text>
                <Text tone="muted">{shape}</Text>
              </BesideBadge>
            </Group>
          );
        })}
      </Rows>
    </Section>
  );
}
