import type { ComponentType } from 'react';
import { DetailsScreen } from '@/screens/DetailsScreen';
import { LineScreen } from '@/screens/LineScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { OptionsScreen } from '@/screens/OptionsScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { ReminderScreen } from '@/screens/ReminderScreen';
import { SavedEditScreen } from '@/screens/SavedEditScreen';
import { SavedScreen } from '@/screens/SavedScreen';
import {
  BackupScreen,
  CreditsScreen,
  LegendScreen,
  LookScreen,
  PrivacyScreen,
  RegionScreen,
  SettingsScreen,
  VoiceScreen,
} from '@/screens/settings';
import { SearchScreen } from '@/screens/SearchScreen';
import { StopDetailScreen } from '@/screens/StopDetailScreen';
import { StopLinesScreen } from '@/screens/StopLinesScreen';
import { StopsScreen } from '@/screens/StopsScreen';
import { TimetableScreen } from '@/screens/TimetableScreen';
import { TripScreen } from '@/screens/TripScreen';
import type { ScreenProps } from './navigate';
import type { ScreenName } from './routes';

export const SCREENS: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  Plan: PlanScreen,
  Search: SearchScreen,
  Options: OptionsScreen,
  Details: DetailsScreen,
  Trip: TripScreen,
  Onboarding: OnboardingScreen,
  Stops: StopsScreen,
  StopDetail: StopDetailScreen,
  StopLines: StopLinesScreen,
  Timetable: TimetableScreen,
  Reminder: ReminderScreen,
  Line: LineScreen,
  Saved: SavedScreen,
  SavedEdit: SavedEditScreen,
  Settings: SettingsScreen,
  Look: LookScreen,
  Region: RegionScreen,
  Legend: LegendScreen,
  Voice: VoiceScreen,
  Backup: BackupScreen,
  Privacy: PrivacyScreen,
  Credits: CreditsScreen,
};
