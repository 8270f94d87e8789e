import { expect, it } from 'vitest';
import { hasTestData } from '../../server/src/__tests__/support/index.ts';
import { measureFeed } from '../feeds.ts';

it.skipIf(!hasTestData)("Varna's feed is the same however it is saved", async () => {
  expect(await measureFeed('varna/gtfs-invented-times.zip')).toMatchObject({ isMet: true });
});
