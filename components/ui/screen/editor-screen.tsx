import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/ui/button';
import FieldError from '@/components/ui/form/field-error';
import Page from '@/components/ui/page/page';
import { SPACE } from '@/constants/tokens';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useLanguage } from '@/hooks/use-language';
import { useRetainedState, useRetainedValue } from '@/hooks/use-retained-state';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';
import { yieldToScreen } from '@/services/time';

import ScrollScreen from './scroll-screen';
import UpdateRequiredNotice, { UpdateRequiredContext } from './update-required-notice';

interface Props {
  readonly title: string;
  readonly unsaved: boolean;
  /** True once saved, and false when a field was refused. A rejection is shown above the form. */
  readonly onSave: () => Promise<boolean>;
  readonly onDiscard?: () => unknown;
  readonly children: ReactNode;
}

/** What every editor shares: Save, the question before leaving, and a failed save's reason. */
export default function EditorScreen({ title, unsaved, onSave, onDiscard, children }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const services = useServices();
  const leaveScreen = useLeaveGuard(unsaved, onDiscard);
  const isUpdateRequired = useContext(UpdateRequiredContext);
  // Retained, because a save can outlast the Android activity that started it.
  const [failure, setFailure] = useRetainedState<string | undefined>('saveFailure', undefined);
  const isSavingRef = useRetainedValue('isSaving', () => ({ current: false }));

  // Buying the pack resolves a read-only timeline's failure.
  useEffect(() => services.events.on('pack', () => setFailure(undefined)), [services, setFailure]);

  async function save() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setFailure(undefined);
    const saved = await onSave().catch((error: unknown) =>
      setFailure(t('editor.saveFailed', { reason: describeError(t, error) })),
    );
    if (saved) leaveScreen();
    else isSavingRef.current = false;
    // The first cue loads the audio library.
    await yieldToScreen();
    playCue(services, saved ? 'save' : 'error');
  }

  return (
    <ScrollScreen
      hasTextFields
      title={title}
      exit="close"
      actions={
        <View style={styles.save}>
          <Button pill label={t('common.save')} onPress={save} />
        </View>
      }
      banner={
        failure ? (
          <Page spine={colors.danger} style={styles.failure}>
            <FieldError message={failure} />
          </Page>
        ) : (
          isUpdateRequired && <UpdateRequiredNotice />
        )
      }
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  save: { marginHorizontal: SPACE.sm },
  failure: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm, paddingVertical: SPACE.xs },
});
