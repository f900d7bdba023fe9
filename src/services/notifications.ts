export interface Reminder {
  /** Scheduling the same id again replaces the reminder. */
  id: string;
  title: string;
  body: string;
  date: Date;
}

export interface Notifications {
  /** Requests permission if it is undetermined. Resolves to false if notifications are denied. */
  scheduleReminder(reminder: Reminder): Promise<boolean>;
  /** Succeeds if no such reminder exists. */
  cancelReminder(id: string): Promise<void>;
}
