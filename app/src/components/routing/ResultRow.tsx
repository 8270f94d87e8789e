import type { SearchResult } from '@transit/core/model';
import { spokenLine, spokenName } from '@transit/core/wording';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '@/components/transit';
import { Box, PressableRow, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

const ICONS = { stop: Signpost, address: MapPin, place: Landmark };

interface ResultRowProps {
  result: SearchResult;
  hint: string;
  onPress: () => void;
}

/** Stops of one name differ by where their lines head, so that is shown and read with the name. */
export function ResultRow({ result, ...action }: ResultRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kind, name, headingLabel, detail, lines = [] } = result;
  const about = sentence(t(`search.kinds.${kind}`), headingLabel, detail);
  const label = sentence(
    spokenName(sentence(name, about), language),
    ...lines.map((line) => spokenLine(line, language)),
  );
  return (
    <PressableRow {...action} card icon={ICONS[kind]} label={label}>
      <Box>
        <Text bold>{name}</Text>
        <Text tone="muted">{about}</Text>
      </Box>
      <BadgeRow lines={lines} decorative />
    </PressableRow>
  );
}
