import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshOfflineCopies } from '@/services/offline';
import { reconcileReminders } from '@/services/reminders';
import { useSaved } from '@/stores/saved';
import { useSettings } from '@/stores/settings';
import { useCities } from './useCities';

/** Keeps offline copies and reminders current: at launch, on return and when their sources change. */
export function useUpkeep(): void {
  // An offline timetable is no use without its city's clock, whichever screen the app opened on.
  useCities();
  const savedItems = useSaved((saved) => saved.savedItems);
  const language = useSettings((settings) => settings.language);

  useEffect(() => void refreshOfflineCopies(), [savedItems, language]);
  useEffect(() => void reconcileReminders(), [language]);
  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && void refreshOfflineCopies()),
    [],
  );
  useEffect(
    () =>
      focusManager.subscribe((isInFront) => {
        if (!isInFront) return;
        void refreshOfflineCopies();
        void reconcileReminders();
      }),
    [],
  );
}
