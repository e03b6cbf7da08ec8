import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import EmptyState from '@/components/ui/list/empty-state';
import Screen from '@/components/ui/screen/screen';
import { useAppUnlock } from '@/hooks/lock/use-app-unlock';
import { useLanguage } from '@/hooks/use-language';
import { describeError } from '@/services/errors';

/** Keeps the keyboard and Android's Back from reaching the hidden screens. */
function useInputBlock() {
  useEffect(() => {
    Keyboard.dismiss();
    // A link can open an editor that focuses its field.
    const keyboardSubscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => {
      keyboardSubscription.remove();
      backSubscription.remove();
    };
  }, []);
}

export default function AppLockScreen() {
  const { t } = useLanguage();
  const { error, unlockApp } = useAppUnlock();
  useInputBlock();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <EmptyState
          icon="lock-outline"
          title={t('lock.app.locked')}
          message={error ? describeError(t, error) : t('lock.app.lockedMessage')}
        >
          <Button
            pill
            icon="lock-open-variant-outline"
            label={t('lock.app.unlock')}
            onPress={unlockApp}
          />
        </EmptyState>
      </Screen>
    </View>
  );
}
