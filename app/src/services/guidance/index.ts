export { isGuiding } from './guided-session';
export { dismissTrip, startTrip } from './guided-trip';
export { setPracticeSpeed, startPractice } from './practice';
export { send } from './session';
export { trustedPosition, whereAmI } from './where-am-i';
