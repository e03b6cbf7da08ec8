import { IOS_FEED_REQUEST, WIDGET_NAMES } from '@/domain/widgets/feed';
import { buildTimeline } from '@/services/widgets/feed';
import { createSeededPhone } from '@/test/support/phone';

export const TRIP = { id: 'trip', title: 'Trip', date: '2027-01-17' };
export const TEA = { id: 'tea', title: 'Tea', targetAt: '2027-01-07T15:30:00.000Z' };
export const READ = { id: 'read', title: 'Read', startDate: '2027-01-01' };
export const WATER = {
  ...READ,
  id: 'water',
  title: 'Water',
  schedules: [{ from: READ.startDate, kind: 'daily', target: 8 }],
};
export const ONE_OF_EACH = { days: [TRIP], moments: [TEA], goals: [READ] };

/** A streak of 3 that ends on the default date, 2027-01-07. */
export const READ_STREAK = {
  goals: [READ],
  checkIns: ['05', '06', '07'].map((day) => ({ goalId: 'read', day: `2027-01-${day}` })),
};

/** "Day 1" is the nearest. */
export function createDays(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `day-${index + 1}`,
    title: `Day ${index + 1}`,
    date: `${2028 + index}-01-01`,
  }));
}

export function refreshAllWidgets(device) {
  return Promise.all(WIDGET_NAMES.map((name) => device.widgets.refresh(name)));
}

export async function buildIosTimeline(name, records, options = {}) {
  return buildTimeline(await createSeededPhone(records, options), name, IOS_FEED_REQUEST);
}

/** Returns the content that WidgetKit would show at `instant`. */
export function getContentAt({ entries, fallback }, instant) {
  const time = new Date(instant).getTime();
  return [...entries, fallback].findLast(({ startsAt }) => startsAt <= time).content;
}

/** Flattens a view tree of either platform, depth first. */
export function listNodes(node) {
  const children = [node.children ?? node.props.children].flat().filter((child) => child?.type);
  return [node, ...children.flatMap(listNodes)];
}

export function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text || []);
}
