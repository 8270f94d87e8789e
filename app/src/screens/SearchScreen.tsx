import { MAX_SEARCH_LENGTH, type SearchResult } from '@transit/core/model';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RequestFailure } from '@/components/backend';
import { ResultRow, SavedEnds, SearchTip } from '@/components/routing';
import { sayOutcome } from '@/components/saved';
import {
  announce,
  Banner,
  Box,
  EmptyState,
  Field,
  IconButton,
  Loading,
  Screen,
} from '@/components/ui';
import { useSearch } from '@/hooks/useSearch';
import { useVoiceSearch } from '@/hooks/useVoiceSearch';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { SEARCH_PURPOSES, type ScreenProps } from '@/navigation';
import { say } from '@/services/speaker';
import { endOfResult } from '@/services/trip-ends';
import { changeDraft, type DraftEnd } from '@/stores/plan-draft';
import { savePlace } from '@/stores/saved';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  // Params can come from a link, so neither is trusted: no link may turn the microphone on.
  const purpose = SEARCH_PURPOSES.find((known) => known === params.purpose) ?? 'to';
  const byVoice = params.byVoice === true;
  const isTripEnd = purpose === 'from' || purpose === 'to';
  const title = t(`search.titles.${purpose}`);
  const hint = t(`search.resultHints.${purpose}`);

  const [text, setText] = useState('');
  const words = text.trim();
  const { position, canStartHere } = useWhereabouts({ looksAgain: false });
  const query = useSearch(text, position);
  const results = (words && !query.error && query.data) || [];

  const wasHeard = useRef(false);
  const { listen, ...voice } = useVoiceSearch(
    useCallback((heard: string) => {
      wasHeard.current = true;
      setText(heard);
    }, []),
  );
  useEffect(() => {
    // Focus goes to the field, past the title. Nothing may be read out over an open microphone.
    if (byVoice) void listen();
    else announce(title);
  }, [byVoice, listen, title]);

  // A question asked aloud is answered aloud; a typed one only through a screen reader.
  const answer = query.isPlaceholderData ? undefined : query.data;
  const report = useEffectEvent((count: number) =>
    (wasHeard.current ? say : announce)(t('search.found', { count, text: words })),
  );
  useEffect(() => {
    if (answer) report(answer.length);
  }, [answer]);

  const chooseEnd = (end: DraftEnd) => {
    changeDraft({ [purpose]: end });
    navigation.goBack();
  };
  const isSaving = useRef(false);
  const choose = async (result: SearchResult) => {
    if (isTripEnd) return chooseEnd(endOfResult(result));
    if (isSaving.current) return;
    isSaving.current = true;
    const label = purpose === 'custom' ? result.name : t(`plan.places.${purpose}`);
    const outcome = await savePlace(purpose, label, result);
    sayOutcome(outcome, label);
    if (outcome === 'saved') navigation.goBack();
    else isSaving.current = false;
  };

  function withoutResults() {
    if (!words) {
      if (!isTripEnd) return <SearchTip />;
      return (
        <SavedEnds
          offersHere={purpose === 'from' && canStartHere}
          hint={hint}
          onChoose={chooseEnd}
        />
      );
    }
    if (query.error) return <RequestFailure query={query} />;
    if (!answer) return <Loading label={t('search.searching')} />;
    return <EmptyState icon={SearchX} title={t('search.nothing')} body={t('search.nothingBody')} />;
  }

  return (
    <Screen title={title} focusesField>
      <Field
        label={t('search.field')}
        hint={t('search.fieldHint')}
        value={text}
        onChangeText={(typed) => {
          wasHeard.current = false;
          voice.stop();
          setText(typed);
        }}
        autoFocus={!byVoice}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        trailing={
          <IconButton
            icon={voice.isListening ? MicOff : Mic}
            variant={voice.isListening ? 'primary' : 'secondary'}
            label={t(voice.isListening ? 'search.stopVoice' : 'search.voice')}
            hint={t(voice.isListening ? 'search.stopVoiceHint' : 'search.voiceHint')}
            onPress={() => {
              Keyboard.dismiss();
              if (voice.isListening) voice.stop();
              else void listen();
            }}
          />
        }
      />
      {voice.isListening && <Banner kind="info" icon={Mic} title={t('search.listening')} />}
      {!!voice.failure && <Banner kind="warning" title={voice.failure} />}
      {results.length === 0 ? (
        withoutResults()
      ) : (
        <Box className="gap-2">
          {results.map((result, index) => (
            <ResultRow
              key={`${index} ${result.stopId ?? result.name}`}
              result={result}
              hint={hint}
              onPress={() => void choose(result)}
            />
          ))}
        </Box>
      )}
    </Screen>
  );
}
