/** iOS keeps 64 pending notifications and drops the rest unseen. A trip needs a few of them. */
export const MAX_PENDING_REMINDERS = 48;
