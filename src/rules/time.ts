/** How moments and spans read. Every argument is in milliseconds. */
import { DAY_MS, MINUTE_MS } from '../config';
import { counted } from './words';

const HOUR_MS = 60 * MINUTE_MS;

const dayAndTime = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});
const fullDate = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const monthAndYear = new Intl.DateTimeFormat('en-US', { month: 'short', year: 'numeric' });

export function formatMoment(moment: number, now: number): string {
  const isRecent = Math.abs(now - moment) < 300 * DAY_MS;
  return (isRecent ? dayAndTime : fullDate).format(moment);
}

export function formatMonth(moment: number): string {
  return monthAndYear.format(moment);
}

export function formatAge(moment: number, now: number): string {
  const age = now - moment;
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${counted(Math.floor(age / MINUTE_MS), 'minute')} ago`;
  if (age < DAY_MS) return `${counted(Math.floor(age / HOUR_MS), 'hour')} ago`;
  return `${counted(Math.floor(age / DAY_MS), 'day')} ago`;
}

export function formatSpan(ms: number): string {
  return ms > 1.5 * MINUTE_MS
    ? counted(Math.round(ms / MINUTE_MS), 'minute')
    : counted(Math.ceil(ms / 1000), 'second');
}
