import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { Chat } from '../api';
import { formatTime } from '../text';

const DAYS_PER_WEEK = 7;

/** Splits chats, which are newest first, into sections by the device's calendar. */
export function groupChatsByDate(chats: Chat[], now: Date): { title: string; chats: Chat[] }[] {
  const chatsByTitle = new Map<string, Chat[]>();
  for (const chat of chats) {
    const title = formatSectionTitle(new Date(chat.updatedAt), now);
    const sectionChats = chatsByTitle.get(title) ?? [];
    sectionChats.push(chat);
    chatsByTitle.set(title, sectionChats);
  }
  return Array.from(chatsByTitle, ([title, sectionChats]) => ({ title, chats: sectionChats }));
}

function formatSectionTitle(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  // The count is negative when the device's clock is behind the server's.
  if (dayCount <= 0) {
    return 'Today';
  }
  if (dayCount < DAYS_PER_WEEK) {
    return dayCount === 1 ? 'Yesterday' : 'Last 7 days';
  }
  return format(date, isSameYear(date, now) ? 'MMMM' : 'MMMM yyyy');
}

/** A time for today, a weekday for the last 7 days, and a date before that. */
export function formatUpdatedAt(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) {
    return formatTime(date);
  }
  if (dayCount < DAYS_PER_WEEK) {
    return format(date, 'EEE');
  }
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}
