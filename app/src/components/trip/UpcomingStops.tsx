import type { Mode } from '@transit/core/model';
import { cityTime } from '@transit/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStopWords } from '@/components/stops';
import { Box, Card, cn, Group, Heading, sentence, Text } from '@/components/ui';
import { fontSizeAt, lineHeightOf, useSizing, useTheme } from '@/theme';
import { LegsAhead } from './LegsAhead';
import { useCard, useTripOffsets } from './trip-parts';
import { useSteady } from './useSteady';

interface RailProps {
  mode: Mode;
  isNext: boolean;
  isExit: boolean;
}

/** A full dot is the next stop, a ring one on the way, and a square the rider's own. */
function Rail({ mode, isNext, isExit }: RailProps) {
  const { colors } = useTheme();
  const { scale } = useSizing();
  const colour = colors[mode];
  const width = 16 + 4 * scale;
  const side = isNext || isExit ? width : width - 6;
  const firstLine = lineHeightOf(fontSizeAt(isNext ? 'title' : 'body', scale));
  const line = { width: 4, backgroundColor: colour };
  return (
    <View aria-hidden style={{ width }} className="items-center">
      <View style={[!isNext && line, { height: (firstLine - side) / 2 }]} />
      <View
        style={{
          width: side,
          height: side,
          borderRadius: isExit ? 2 : side,
          borderWidth: isNext || isExit ? side / 2 : 3,
          borderColor: isExit ? colors.text : colour,
          backgroundColor: isExit ? colors.text : isNext ? colour : colors.surface,
        }}
      />
      {!isExit && <View style={[line, { flexGrow: 1 }]} />}
    </View>
  );
}

const UpcomingStop = memo(function UpcomingStop({
  callIndex,
  ...rail
}: RailProps & { callIndex: number }) {
  const { t } = useTranslation();
  const words = useStopWords();
  const offsets = useTripOffsets();
  const { isNext, isExit } = rail;
  // Expected times move with every fix; the minute that is shown seldom does.
  const call = useCard('ride', ({ upcoming }) => {
    const found = upcoming.find((each) => each.callIndex === callIndex);
    const time = found && (isNext || isExit) ? cityTime(found.expectedAt, offsets) : undefined;
    return found && { name: found.name, isRequestStop: found.isRequestStop, time };
  });
  const yours = rail.mode === 'metro' ? 'trip.ride.yourStation' : 'trip.ride.yourStop';
  const role = isExit ? t(yours) : isNext && t('trip.ride.next');
  const onRequest = isExit && call?.isRequestStop && t('stops.onRequest');
  const time = call?.time ? t('trip.ride.about', { time: call.time }) : '';
  const steadyTime = useSteady(time);
  if (!call) return null;
  const detail = sentence(role, time, onRequest);
  return (
    <Group
      spoken={sentence(words.spoken(call.name), role, steadyTime || time, onRequest)}
      className="flex-row gap-3"
    >
      <Rail {...rail} />
      <Box className={cn('flex-1', !isExit && 'pb-4')}>
        <Text size={isNext ? 'title' : 'body'} bold={isNext || isExit}>
          {call.name}
        </Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </Box>
    </Group>
  );
});

export function UpcomingStops() {
  const { t } = useTranslation();
  const calls = useCard('ride', ({ upcoming }) => upcoming.map(({ callIndex }) => callIndex)) ?? [];
  const mode = useCard('ride', ({ line }) => line?.mode) ?? 'other';
  if (calls.length === 0) return null;
  return (
    <Card>
      <Heading>{t(mode === 'metro' ? 'trip.ride.stations' : 'trip.ride.stops')}</Heading>
      <Box>
        {calls.map((callIndex, index) => (
          <UpcomingStop
            key={callIndex}
            callIndex={callIndex}
            mode={mode}
            isNext={index === 0}
            isExit={index === calls.length - 1}
          />
        ))}
      </Box>
      <LegsAhead />
    </Card>
  );
}
