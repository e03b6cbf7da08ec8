import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import licences from '@/assets/licences.json';
import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import Row from '@/components/ui/list/row';
import Page from '@/components/ui/page/page';
import Screen from '@/components/ui/screen/screen';
import TopBar from '@/components/ui/screen/top-bar';
import Text from '@/components/ui/text';
import TextScaleLimit from '@/components/ui/text-scale-limit';
import { SPACE } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLanguage } from '@/hooks/use-language';

type LicensedPackage = (typeof licences.packages)[number];

/** Package names and the licences' words in capitals are wider than the words of prose. */
const MAX_TEXT_SCALE = 1.6;

/** Adds a zero-width space, so that a scoped name can wrap after its scope. */
function formatPackageName({ name }: LicensedPackage): string {
  return name.replace('/', '/\u200b');
}

export default function LicenceList() {
  const { t } = useLanguage();
  const bottomInset = useBottomInset();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const closeDialog = () => setSelectedPackage(null);
  return (
    <Screen>
      <TopBar title={t('settings.about.licences')} />
      <Page style={[styles.page, { marginBottom: bottomInset + SPACE.lg }]}>
        <FlashList
          data={licences.packages}
          keyExtractor={({ name }) => name}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <Text variant="small" tone="muted" style={styles.intro}>
              {t('settings.about.licencesIntro')}
            </Text>
          }
          renderItem={({ item }) => (
            <TextScaleLimit maxScale={MAX_TEXT_SCALE}>
              <Row
                label={formatPackageName(item)}
                value={item.licence}
                onPress={() => setSelectedPackage(item)}
              />
            </TextScaleLimit>
          )}
        />
      </Page>
      {selectedPackage && (
        <Dialog title={formatPackageName(selectedPackage)} onDismiss={closeDialog}>
          <Text variant="smallLabel" tone="muted">
            {t('settings.about.licenceName', { licence: selectedPackage.licence })}
          </Text>
          {selectedPackage.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {licences.paragraphs[paragraphIndex]}
            </Text>
          ))}
          <Button look="secondary" label={t('common.close')} onPress={closeDialog} />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginTop: SPACE.xs, marginHorizontal: SPACE.lg, padding: 0 },
  listContent: { paddingHorizontal: SPACE.lg },
  intro: { paddingVertical: SPACE.lg },
});
