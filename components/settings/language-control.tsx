import { useState } from 'react';
import { View } from 'react-native';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import RadioRow from '@/components/ui/form/radio-row';
import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import { LANGUAGE_CHOICES, type Settings } from '@/domain/settings';
import { useLanguage } from '@/hooks/use-language';
import { useChangeSettings, useSetting } from '@/hooks/use-setting';

export default function LanguageControl() {
  const { t } = useLanguage();
  const languageChoice = useSetting('language');
  const changeSettings = useChangeSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t('settings.language.title');
  const closeDialog = () => setIsDialogOpen(false);

  function applyLanguage(language: Settings['language']) {
    closeDialog();
    void changeSettings({ language });
  }

  return (
    <>
      <Row
        icon="translate"
        label={title}
        value={t(`settings.language.${languageChoice}`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={title} onDismiss={closeDialog}>
          <View role="radiogroup" aria-label={title}>
            <Lines>
              {LANGUAGE_CHOICES.map((language) => (
                <RadioRow
                  key={language}
                  label={t(`settings.language.${language}`)}
                  isSelected={language === languageChoice}
                  onPress={() => applyLanguage(language)}
                />
              ))}
            </Lines>
          </View>
          <Button look="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
