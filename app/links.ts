import type { LinkingOptions } from '@react-navigation/native';

import { LINK_PREFIX } from '@/domain/links';
import type { RootRoutes } from '@/hooks/navigation/routes';

// Each `initialRouteName` puts a screen under a link that starts the app, so Back has somewhere to go.
export const LINKS: LinkingOptions<RootRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Tabs: {
        screens: {
          DaysTab: { initialRouteName: 'Days', screens: { Days: 'days', Day: 'days/:id' } },
          MomentsTab: {
            initialRouteName: 'Moments',
            screens: { Moments: 'moments', Moment: 'moments/:id' },
          },
          TimelineTab: {
            initialRouteName: 'Timelines',
            screens: { Timelines: 'timeline', Timeline: 'timeline/:id', Entry: 'entries/:id' },
          },
          GoalsTab: { initialRouteName: 'Goals', screens: { Goals: 'goals', Goal: 'goals/:id' } },
          Settings: 'settings',
        },
      },
      Item: 'items/:kind(day|moment|entry|goal)/:id',
      Studio: 'studio/:kind(day|moment|entry|goal)/:id',
      NewDay: 'days/new',
      EditDay: 'days/:id/edit',
      NewMoment: 'moments/new',
      EditMoment: 'moments/:id/edit',
      NewEntry: 'entries/new',
      FromPhotos: 'entries/from-photos',
      EditEntry: 'entries/:id/edit',
      NewGoal: 'goals/new',
      EditGoal: 'goals/:id/edit',
      EditCheckIn: 'goals/:id/days/:day',
      PhotoViewer: { path: 'entries/:id/photos/:index', parse: { index: Number } },
      Categories: 'categories',
      Calculator: 'calculator',
      Calendar: 'calendar',
      Holidays: 'holidays',
      Search: 'search',
      Archive: 'archive',
      Trash: 'trash',
      Backup: 'backup',
      MemoryExport: 'export',
      Import: 'import',
      Reminders: 'reminders',
      Cloud: 'cloud',
      Paywall: 'paywall',
      More: 'settings/more',
      Background: 'settings/background',
      Sounds: 'settings/sounds',
      TextSize: 'settings/text-size',
      About: 'about',
      Privacy: 'about/privacy',
      Licences: 'about/licences',
      NotFound: '*',
    },
  },
};
