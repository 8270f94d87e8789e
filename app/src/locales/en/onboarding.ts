export const onboarding = {
  welcome: 'Welcome',
  intro:
    'Plan a trip and be guided to the door by speech, vibration and screen. Free, with no account.',
  step: 'Step {{step}} of {{steps}}',
  cityLater: 'You can go on, and choose the city later in Settings.',
  next: 'Next',
  nextHint: 'Goes to the next step',
  allow: 'Allow',
  allowHint: 'Shows the device’s permission question',
  skip: 'Skip',
  skipHint: 'Goes on without it. You can allow it later',
  location: {
    title: 'Location',
    body: 'Your location finds the stops near you and guides your trip. It is never stored on our server or sold.',
  },
  always: {
    title: 'Locked screen',
    body: 'Allow location “always”, so that guidance goes on with the phone locked in your pocket. It is used like this only during a trip.',
  },
  notifications: {
    title: 'Notifications',
    body: 'Notifications tell you when to leave and when to get off, even with the phone locked.',
  },
  microphone: {
    title: 'Microphone',
    body: 'The microphone lets you say where you are going instead of typing. It listens only when you press the microphone button.',
  },
};
