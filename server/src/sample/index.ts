export { SAMPLE_CITY_ID, SAMPLE_PROFILE } from './profile.ts';
export { townFeed } from './town-feed.ts';
export { SAMPLE_SPOTS } from './town-plan.ts';
export { townAlerts, townTripUpdates } from './town-realtime.ts';
