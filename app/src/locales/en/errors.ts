import type { FailureCode } from '@/services/backend';

export const errors: Record<FailureCode, string> = {
  noConnection: 'Check your internet connection, then try again.',
  invalidRequest: 'That request could not be understood. Check it and try again.',
  notFound: 'That could not be found. The app may need an update.',
  unknownCity: 'This city is not available. Choose another in Settings.',
  unknownStop: 'This stop is no longer in the timetable. Search for another one nearby.',
  unknownLine: 'This line is no longer in the timetable.',
  tooLarge: 'That is too long. Try something shorter.',
  outsideCity:
    'That place is outside the city. Choose a place inside it, or change the city in Settings.',
  noStreetNearby: 'There is no mapped street near that place. Choose a stop or an address nearby.',
  samePlace: 'The start and the destination are the same place.',
  noRoute: 'No route was found. Try another time or a nearby place.',
  noStepFreeRoute: 'No route without steps was found. You can turn off Avoid steps in Settings.',
  tooFarToWalk: 'That is too far to walk.',
  beforeTimetable: 'The timetable does not start until after that date. Choose a later one.',
  pastTimetable: 'The timetable does not reach that date yet. Choose an earlier one.',
};
