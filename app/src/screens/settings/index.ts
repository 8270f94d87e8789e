export { BackupScreen } from './BackupScreen';
export { LegendScreen, LookScreen, RegionScreen } from './ChooserScreens';
export { CreditsScreen } from './CreditsScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
export { VoiceScreen } from './VoiceScreen';
