import type { Session } from './records/session';

export interface ListEntry {
  type: 'session' | 'timeLapse';
  id: string;
  createdAt: string;
}

/** A `day` item heads the entries of the day of its `createdAt`. */
export type ListItem = ListEntry | { type: 'day'; id: string; createdAt: string };

/** Orders entries newest first, with a heading before each day in the phone's zone. */
export function groupByDay(entries: ListEntry[]): ListItem[] {
  const datedEntries = entries
    .map((entry) => ({ entry, date: new Date(entry.createdAt) }))
    .sort((first, second) => second.date.getTime() - first.date.getTime());
  const items: ListItem[] = [];
  let previousDay = '';
  for (const { entry, date } of datedEntries) {
    const day = date.toDateString();
    if (day !== previousDay) items.push({ type: 'day', id: day, createdAt: entry.createdAt });
    items.push(entry);
    previousDay = day;
  }
  return items;
}

/** True if `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export function matchesSession({ name, notes }: Session, query: string): boolean {
  return matchesQuery(`${name} ${notes}`, query);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
