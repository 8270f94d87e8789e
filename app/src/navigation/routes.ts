// Plain data, with no imports: the gallery reads it to know which screens it must cover.

export const TABS = ['Plan', 'Stops', 'Saved', 'Settings'] as const;
export type TabName = (typeof TABS)[number];

export const SEARCH_PURPOSES = ['from', 'to', 'home', 'work', 'custom'] as const;
type SearchPurpose = (typeof SEARCH_PURPOSES)[number];

/** Params show in a browser's address, so they hold ids and never a position. */
export type ScreenParams = {
  Onboarding: undefined;
  Plan: undefined;
  Search: { purpose: SearchPurpose; byVoice?: boolean };
  Options: undefined;
  Details: undefined;
  Trip: undefined;
  Stops: undefined;
  StopDetail: { stopId: string };
  Timetable: { stopId: string; lineId: string };
  StopLines: { stopId: string };
  Reminder: { stopId: string };
  Line: { lineId: string };
  Saved: undefined;
  SavedEdit: { id: string };
  Settings: undefined;
  Look: undefined;
  Region: undefined;
  Legend: undefined;
  Voice: undefined;
  Backup: undefined;
  Privacy: undefined;
  Credits: undefined;
};
export type ScreenName = keyof ScreenParams;

/**
 * Each screen's web address, which must not be one of the backend's, and the tab that the address
 * opens it in. A screen with no tab covers the tabs.
 */
export const ROUTES: Record<ScreenName, { path: string; tab?: TabName }> = {
  Onboarding: { path: 'welcome' },
  Plan: { path: '', tab: 'Plan' },
  Search: { path: 'find/:purpose', tab: 'Plan' },
  Options: { path: 'options', tab: 'Plan' },
  Details: { path: 'details', tab: 'Plan' },
  Trip: { path: 'trip' },
  Stops: { path: 'nearby', tab: 'Stops' },
  StopDetail: { path: 'stop/:stopId', tab: 'Stops' },
  Timetable: { path: 'timetable/:stopId/:lineId', tab: 'Stops' },
  StopLines: { path: 'timetable/:stopId', tab: 'Stops' },
  Reminder: { path: 'remind/:stopId', tab: 'Stops' },
  Line: { path: 'line/:lineId', tab: 'Stops' },
  Saved: { path: 'saved', tab: 'Saved' },
  SavedEdit: { path: 'saved/:id', tab: 'Saved' },
  Settings: { path: 'settings', tab: 'Settings' },
  Look: { path: 'settings/look', tab: 'Settings' },
  Region: { path: 'settings/region', tab: 'Settings' },
  Legend: { path: 'settings/legend', tab: 'Settings' },
  Voice: { path: 'settings/voice', tab: 'Settings' },
  Backup: { path: 'settings/backup', tab: 'Settings' },
  Privacy: { path: 'settings/privacy', tab: 'Settings' },
  Credits: { path: 'settings/credits', tab: 'Settings' },
};

/** Screens that any other may open. Every stack has them, so that Back leads where it should. */
export const INNER_SCREENS = (Object.keys(ROUTES) as ScreenName[]).filter(
  (name) => ROUTES[name].tab !== undefined && ROUTES[name].tab !== name,
);
