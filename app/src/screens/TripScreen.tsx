import { useIsFocused } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ArrivalPanel,
  Cautions,
  LastWords,
  MapCard,
  NextArrivals,
  PracticeNotice,
  PracticeSpeeds,
  RidePanel,
  RiderActions,
  TripBanners,
  TripBar,
  TripControls,
  TripSheets,
  UpcomingStops,
  useIsAstray,
  useScrollToNews,
  WaitPanel,
  WalkPanel,
  type TripSheet,
} from '@/components/trip';
import { Button, EmptyState, Screen } from '@/components/ui';
import { openTab } from '@/navigation';
import { dismissTrip } from '@/services/guidance';
import { useIsPractice, useTrip, useTripView } from '@/stores/trip';
import { useSizing } from '@/theme';

function UnderWay({ phase }: { phase: 'walk' | 'wait' | 'ride' }) {
  const { t } = useTranslation();
  const isPractice = useIsPractice();
  const legIndex = useTripView((view) => view.legIndex) ?? 0;
  const steps = useTrip(({ trip }) => trip?.itinerary.legs.length);
  const isAstray = useIsAstray();
  const mayBeJam = useTripView(({ problem }) => problem?.isUnsure);
  // A count of stops would contradict "You left before your stop" or "You have passed your stop".
  const isRiding = phase === 'ride' && (!isAstray || mayBeJam);
  const { isStacked, isCramped } = useSizing();
  const practice = isPractice && (
    <>
      <PracticeSpeeds />
      <LastWords />
    </>
  );
  const [sheet, openSheet] = useState<TripSheet | null>(null);
  const scroller = useScrollToNews();
  const place = { phase: t(`trip.phases.${phase}`), step: legIndex + 1, steps };
  return (
    <Screen
      quietTitle
      title={t(isCramped ? 'trip.shortStep' : 'trip.step', place)}
      spokenTitle={t('trip.step', place)}
      scrollerRef={scroller}
      footer={<TripBar onOpen={openSheet} />}
    >
      {isPractice && <PracticeNotice title={t('trip.practice.notice')} />}
      {!isStacked && practice}
      <TripBanners />
      {phase === 'walk' && <WalkPanel key={legIndex} />}
      {phase === 'wait' && <WaitPanel />}
      {isRiding && <RidePanel />}
      {isStacked && practice}
      <TripControls />
      {phase === 'walk' && <MapCard />}
      {isRiding && <UpcomingStops />}
      {!isPractice && <RiderActions />}
      {!isPractice && <LastWords />}
      <Cautions areBlinding={false} />
      {isRiding && <NextArrivals />}
      <TripSheets open={sheet} onClose={() => openSheet(null)} />
    </Screen>
  );
}

function Arrived() {
  const { t } = useTranslation();
  const isPractice = useIsPractice();
  const finish = () => {
    openTab('Plan');
    dismissTrip();
  };
  return (
    <Screen
      quietTitle
      title={t('trip.arrival.title')}
      back={false}
      footer={
        <Button label={t('common.done')} hint={t('trip.arrival.doneHint')} onPress={finish} />
      }
    >
      {isPractice && <PracticeNotice title={t('trip.practice.finished')} />}
      <ArrivalPanel />
      {isPractice && <LastWords />}
    </Screen>
  );
}

function NoTrip() {
  const { t } = useTranslation();
  // A trip that has just ended is still sliding off the screen.
  const isFocused = useIsFocused();
  return (
    <Screen title={t('trip.title')}>
      {isFocused && (
        <EmptyState
          icon={Route}
          title={t('trip.none')}
          body={t('trip.noneBody')}
          action={{
            label: t('trip.plan'),
            hint: t('trip.planHint'),
            onPress: () => openTab('Plan'),
          }}
        />
      )}
    </Screen>
  );
}

/** Each part reads its own slice of the trip, so a fix redraws only what it changed. */
export function TripScreen() {
  const phase = useTripView((view) => view.card.phase);
  if (!phase) return <NoTrip />;
  return phase === 'arrived' ? <Arrived /> : <UnderWay phase={phase} />;
}
