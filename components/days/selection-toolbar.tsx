import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/icon';
import Text from '@/components/ui/text';
import Touch from '@/components/ui/touch';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/tokens';
import { useDaySelection } from '@/hooks/days/use-day-selection';
import { useSelectionActions } from '@/hooks/days/use-selection-actions';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useIsBulkProgressShown } from '@/hooks/use-bulk-action';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';

import BulkEditDialog, { type BulkEditField } from './bulk-edit-dialog';

const ACTIONS = [
  { name: 'category', icon: 'tag-outline', labelKey: 'days.fields.category' },
  { name: 'occasion', icon: 'cake-variant-outline', labelKey: 'days.fields.occasion' },
  { name: 'reminders', icon: 'bell-outline', labelKey: 'days.fields.reminders' },
  { name: 'archive', icon: 'archive-outline', labelKey: 'item.archive' },
  { name: 'trash', icon: 'trash-can-outline', labelKey: 'common.delete' },
] as const;

/** Replaces the add button in selection mode. */
export default function SelectionToolbar() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const bottom = useBottomInset() + SPACE.sm;
  const { selectedIds } = useDaySelection();
  const { editDays, moveDays } = useSelectionActions(selectedIds);
  const isProgressShown = useIsBulkProgressShown();
  const [editedField, setEditedField] = useState<BulkEditField | null>(null);

  function startAction(name: (typeof ACTIONS)[number]['name']) {
    if (name === 'archive' || name === 'trash') void moveDays(name);
    else setEditedField(name);
  }

  return (
    <View role="toolbar" style={[styles.toolbar, { bottom, backgroundColor: colors.page }]}>
      {ACTIONS.map(({ name, icon, labelKey }) => {
        const tone = name === 'trash' ? 'danger' : 'ink';
        return (
          <Touch
            key={name}
            aria-label={t(labelKey)}
            disabled={selectedIds.length === 0}
            onPress={() => startAction(name)}
            style={styles.action}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1}>
              {t(labelKey)}
            </Text>
          </Touch>
        );
      })}
      {editedField && !isProgressShown && (
        <BulkEditDialog
          field={editedField}
          onApply={editDays}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.raised,
  },
  action: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    height: SIZE.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
  },
});
