import { reminderSchema } from '@transit/core/model';
import { z } from 'zod';
import { storedState } from '@/services/storage';

export const storedReminders = storedState(
  'transit.reminders',
  z.object({ reminders: z.array(reminderSchema) }),
  { reminders: [] },
);

export const useReminders = storedReminders.store;
