import type { TimeLapse } from '../../domain/records/timeLapse';
import type { Notifications } from '../../services/notifications';

/** The first shot is missed unless the app is open when it is due, so the reminder comes this long before it. */
const REMINDER_LEAD_MS = 60_000;

/** Resolves to false if the start is not scheduled or the system refuses; neither affects the time-lapse. */
export async function scheduleReminder(
  notifications: Notifications,
  { id, name, startAt }: TimeLapse,
): Promise<boolean> {
  if (startAt === null) return false;
  const startMs = Date.parse(startAt);
  const isLeadPossible = startMs - REMINDER_LEAD_MS > Date.now();
  const reminder = {
    id,
    title: `${name} starts ${isLeadPossible ? 'in a minute' : 'now'}`,
    body: 'Open the app and put the phone on its tripod. Shots are taken only while the app is open.',
    date: new Date(isLeadPossible ? startMs - REMINDER_LEAD_MS : startMs),
  };
  return notifications.scheduleReminder(reminder).catch(() => false);
}
