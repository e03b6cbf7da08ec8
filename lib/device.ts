import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings, openURL } from 'expo-linking';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { Device } from '@/services/ports/device';

import { getLaunchKind } from './launch-kind';
import { readLocale } from './locale';

export function createDevice(): Device {
  return {
    randomId: () => randomUUID(),
    locale: readLocale,
    getLaunchKind,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setWindowColor: (color) => setBackgroundColorAsync(color),
    async openUrl(url) {
      await openURL(url);
    },
    async openSettings(page) {
      if (Platform.OS !== 'android' || page === 'app') return openSettings();
      const packageName = Constants.expoConfig?.android?.package;
      if (page === 'exactAlarms') {
        await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${packageName}`,
        });
      } else {
        await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
          extra: { 'android.provider.extra.APP_PACKAGE': packageName },
        });
      }
    },
  };
}
