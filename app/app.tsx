import { preventAutoHideAsync } from 'expo-splash-screen';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import AppLockGate from '@/components/lock/app-lock-gate';
import BulkProgressDialog from '@/components/ui/dialog/bulk-progress-dialog';
import AppProvider from '@/components/ui/app-provider';
import DialogHost from '@/components/ui/dialog/dialog-host';
import NoticeBar from '@/components/ui/dialog/notice-bar';
import QuestionDialog from '@/components/ui/dialog/question-dialog';
import ThemeProvider from '@/components/ui/theme-provider';
import TouchRoot from '@/components/ui/touch-root';
import { preloadLaunchResources } from '@/hooks/start-up/use-opening';
import type { Handover } from '@/hooks/use-services';

import Opening from './opening';

/** Builds the root component around what an entry hands over. */
export function createApp(handover: Handover) {
  void preventAutoHideAsync();
  return function App() {
    preloadLaunchResources(handover.services);
    return (
      <AppProvider dependencies={handover}>
        <TouchRoot>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <AppLockGate>
                  <DialogHost>
                    <Opening />
                    <QuestionDialog />
                    <BulkProgressDialog />
                  </DialogHost>
                </AppLockGate>
                <NoticeBar />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </TouchRoot>
      </AppProvider>
    );
  };
}
