import { TEXT_SCALE_RANGE, themeChoiceSchema } from '@transit/core/model';
import { spokenLine } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '@/components/transit';
import { Box, Card, ChoiceGroup, Group, Inline, sentence, Stepper, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { changeSettings, useSettings } from '@/stores/settings';
import { useSizing } from '@/theme';
import { ThemeSample } from './ThemeSample';

const SIZE_STEP = 0.25;
const PREVIEW_LINE = { mode: 'trolleybus', shortName: '74' } as const;
const percentOf = (scale: number) => Math.round(scale * 100);

function Preview() {
  const { t } = useTranslation();
  const line = spokenLine(PREVIEW_LINE, useLanguage());
  const [heading, lead, stops] = [
    t('look.previewHeading'),
    t('look.previewLead'),
    t('look.previewStops'),
  ];
  return (
    <Group
      spoken={sentence(t('look.preview'), `${line} ${heading}`, `${lead} ${stops}`)}
      className="gap-2 border-t-card border-divider pt-3"
    >
      <Text tone="muted">{t('look.preview')}</Text>
      <Inline>
        <LineBadge line={PREVIEW_LINE} decorative />
        <Box className="max-w-full shrink">
          <Text bold>{line}</Text>
          <Text tone="muted">{heading}</Text>
        </Box>
      </Inline>
      <Text size="fact">{`${lead} ${stops}`}</Text>
    </Group>
  );
}

/** Size comes first: a rider who cannot read the rest needs it before anything else. */
export function LookChooser() {
  const { t } = useTranslation();
  const { scale } = useSizing();
  const theme = useSettings((settings) => settings.theme);
  const textScale = useSettings((settings) => settings.textScale);
  return (
    <Box className="gap-3">
      <Card>
        <Stepper
          label={t('look.textSize')}
          valueText={`${percentOf(textScale)}%`}
          value={textScale}
          {...TEXT_SCALE_RANGE}
          step={SIZE_STEP}
          onChange={(next) => void changeSettings({ textScale: next })}
          decrease={{ label: t('look.smaller'), hint: t('look.smallerHint') }}
          increase={{ label: t('look.larger'), hint: t('look.largerHint') }}
        />
        {percentOf(scale) !== percentOf(textScale) && (
          <Text tone="muted">{t('look.withSystemSize', { percent: percentOf(scale) })}</Text>
        )}
        <Preview />
      </Card>
      <ChoiceGroup
        label={t('look.theme')}
        value={theme}
        onChange={(next) => void changeSettings({ theme: next })}
        options={themeChoiceSchema.options.map((value) => ({
          value,
          label: t(`look.themes.${value}`),
          detail: value === 'system' ? t('look.systemDetail') : undefined,
          hint: t('look.themeHint'),
          sample: <ThemeSample choice={value} />,
        }))}
      />
    </Box>
  );
}
