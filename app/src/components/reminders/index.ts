export { DeliveryNotice } from './DeliveryNotice';
export { DepartureChoice } from './DepartureChoice';
export { ReminderCard } from './ReminderCard';
