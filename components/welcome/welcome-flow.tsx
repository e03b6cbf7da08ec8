import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import AppLogo from '@/components/ui/app-logo';
import Button from '@/components/ui/button';
import EntranceView from '@/components/ui/list/entrance-view';
import Screen from '@/components/ui/screen/screen';
import Text from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';

import AccentStep from './accent-step';
import AppearanceStep from './appearance-step';
import IntroStep from './intro-step';
import NotificationsStep from './notifications-step';
import StepHeader from './step-header';

const MIN_HEIGHT_FOR_LOGO = 780;

const STEPS = [
  { name: 'intro', Content: IntroStep },
  { name: 'accent', Content: AccentStep },
  { name: 'appearance', Content: AppearanceStep },
  { name: 'notifications', Content: NotificationsStep },
] as const;

export default function WelcomeFlow() {
  const { t } = useLanguage();
  const services = useServices();
  const runAction = useAction();
  const bottomInset = useBottomInset();
  const hasSpaceForLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;
  const [stepIndex, setStepIndex] = useState(0);
  const [isFinishing, setIsFinishing] = useState(false);
  const { name, Content } = STEPS[stepIndex] ?? STEPS[0];
  const title = t(`welcome.${name}.title`);

  // The screen reader's focus stays on the button while the content above it changes.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function showStep(index: number) {
    playCue(services, 'tap');
    setStepIndex(index);
  }

  async function finishWelcome() {
    setIsFinishing(true);
    // Separate actions: a failed permission request must not keep the user out of the app.
    await runAction(({ reminders }) => reminders.requestPermission());
    await runAction(({ settings }) => settings.update({ onboarded: true }), 'save');
    setIsFinishing(false);
  }

  return (
    <Screen>
      <StepHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => showStep(stepIndex - 1)}
      />
      <ScrollView key={name} contentContainerStyle={styles.scrollContent}>
        <EntranceView style={[styles.column, styles.step]}>
          <View style={styles.heading}>
            {name === 'intro' && hasSpaceForLogo && <AppLogo />}
            <Text variant="title" role="heading" centered>
              {title}
            </Text>
            <Text tone="muted" centered>
              {t(`welcome.${name}.message`)}
            </Text>
          </View>
          <View style={styles.content}>
            <Content />
          </View>
        </EntranceView>
      </ScrollView>
      <View style={[styles.column, { paddingBottom: bottomInset + SPACE.xl }]}>
        <Button
          label={t(stepIndex === 0 ? 'welcome.start' : 'welcome.continue')}
          busy={isFinishing}
          onPress={stepIndex === STEPS.length - 1 ? finishWelcome : () => showStep(stepIndex + 1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: SIZE.dialog + SPACE.xxl,
    alignSelf: 'center',
    padding: SPACE.lg,
  },
  step: { gap: SPACE.xl },
  heading: { alignItems: 'center', gap: SPACE.sm },
  content: { gap: SPACE.md },
});
