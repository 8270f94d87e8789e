import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Signpost from 'lucide-react-native/icons/signpost';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '@/components/saved';
import { EmptyState, LinkRow, Rows, Section } from '@/components/ui';
import { endOfPlace } from '@/services/trip-ends';
import type { ChosenEnd, DraftEnd } from '@/stores/plan-draft';
import { useSaved } from '@/stores/saved';

export function SearchTip() {
  const { t } = useTranslation();
  return <EmptyState icon={Search} title={t('search.tip')} body={t('search.tipBody')} />;
}

interface SavedEndsProps {
  offersHere: boolean;
  hint: string;
  onChoose: (end: DraftEnd) => void;
}

/** What can be chosen before anything is typed. It needs no connection. */
export function SavedEnds({ offersHere, hint, onChoose }: SavedEndsProps) {
  const { t } = useTranslation();
  const { places, savedItems } = useSaved();
  const stops = savedItems.filter(({ type }) => type === 'stop');
  const row = (id: string, icon: typeof Signpost, end: ChosenEnd) => (
    <LinkRow
      key={id}
      icon={icon}
      title={end.name}
      detail={end.detail}
      hint={hint}
      onPress={() => onChoose(end)}
    />
  );
  return (
    <>
      {offersHere && (
        <LinkRow
          card
          icon={LocateFixed}
          title={t('plan.here')}
          hint={hint}
          onPress={() => onChoose('here')}
        />
      )}
      {places.length + stops.length === 0 ? (
        <SearchTip />
      ) : (
        <Section title={t('search.saved')}>
          <Rows>
            {places.map((place) => row(place.id, PLACE_ICONS[place.kind], endOfPlace(place)))}
            {stops.map(({ id, refId, label, headingLabel }) =>
              row(id, Signpost, { stopId: refId, name: label, detail: headingLabel }),
            )}
          </Rows>
        </Section>
      )}
    </>
  );
}
