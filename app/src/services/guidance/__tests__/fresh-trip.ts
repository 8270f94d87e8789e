import { standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import { storesReady } from '@/stores/hydration';
import { changeSettings } from '@/stores/settings';
import { dismissTrip, send } from '..';
import '../entry';
import { rider, settle } from './journey';

// Importing this launches the app as its entry does, and gives each test a phone with no trip.

beforeAll(async () => {
  await storesReady;
  jest.useFakeTimers();
  await settle();
});

beforeEach(async () => {
  const { channels, categories } = phone;
  phone.reset();
  send({ type: 'end' });
  dismissTrip();
  await changeSettings({ language: 'en', vibration: true, shake: true, diagnostics: false });
  await settle(10_000);
  phone.reset();
  Object.assign(phone, { channels, categories });
  standIn.reset();
  rider.reset();
});
