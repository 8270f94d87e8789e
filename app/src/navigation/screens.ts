import type { ComponentType } from 'react';
import { PlanScreen } from '@/screens/PlanScreen';
import type { ScreenProps } from './navigate';
import type { ScreenName } from './routes';

export const SCREENS: { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> } = {
  Plan: PlanScreen,
};
