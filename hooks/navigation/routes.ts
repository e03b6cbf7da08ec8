import type { NavigatorScreenParams } from '@react-navigation/native';

import type { IsoDate } from '@/domain/calendar/iso-date';
import type { ItemRef } from '@/domain/records/kinds';

type ById = { id: string };

export type DaysRoutes = { Days: undefined; Day: ById };
export type MomentsRoutes = { Moments: undefined; Moment: ById };
export type TimelineRoutes = { Timelines: undefined; Timeline: ById; Entry: ById };
export type GoalsRoutes = { Goals: undefined; Goal: ById };

export type TabRoutes = {
  DaysTab: NavigatorScreenParams<DaysRoutes> | undefined;
  MomentsTab: NavigatorScreenParams<MomentsRoutes> | undefined;
  TimelineTab: NavigatorScreenParams<TimelineRoutes> | undefined;
  GoalsTab: NavigatorScreenParams<GoalsRoutes> | undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** An item's detail over a screen outside the tabs, such as Search or the Archive. */
  Item: ItemRef;
  NewDay: { date?: IsoDate; starter?: 'birthday' } | undefined;
  EditDay: ById;
  NewMoment: undefined;
  EditMoment: ById;
  NewEntry: { timelineId?: string; date?: IsoDate; dayId?: string; draftKey?: string } | undefined;
  FromPhotos: { timelineId?: string } | undefined;
  EditEntry: ById;
  NewGoal: undefined;
  EditGoal: ById;
  EditCheckIn: ById & { day: string };
  PhotoViewer: ById & { index: number };
  Studio: ItemRef;
  Categories: undefined;
  Calculator: undefined;
  Calendar: undefined;
  Holidays: undefined;
  Search: undefined;
  Archive: undefined;
  Trash: undefined;
  Backup: undefined;
  MemoryExport: undefined;
  Import: { source?: 'contacts' } | undefined;
  Reminders: undefined;
  Cloud: undefined;
  /** `name` and `icon` describe the timeline to create after the purchase. */
  Paywall: { name?: string; icon?: string } | undefined;
  More: undefined;
  Background: undefined;
  Sounds: undefined;
  TextSize: undefined;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
  NotFound: undefined;
};

export type AllRoutes = RootRoutes &
  TabRoutes &
  DaysRoutes &
  MomentsRoutes &
  TimelineRoutes &
  GoalsRoutes;
