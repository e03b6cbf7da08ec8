import { useState } from 'react';
import { Keyboard } from 'react-native';

import Dialog from '@/components/ui/dialog/dialog';
import Icon from '@/components/ui/icon';
import { KIND_ICONS } from '@/components/ui/kind-icons';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import { SIZE } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { useLastLoaded } from '@/hooks/use-last-loaded';
import { useQuery } from '@/hooks/use-query';
import { DAY_LINK_QUERY } from '@/stores/day-memory-queries';

import DayPicker from './day-picker';

interface Props {
  readonly dayId: string | null;
  readonly onChange: (dayId: string | null) => void;
}

/** A link to an archived, trashed or missing Day reads as none, and is kept until it is replaced. */
export default function DayLinkField({ dayId, onChange }: Props) {
  const { t } = useLanguage();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const link = useLastLoaded(useQuery(DAY_LINK_QUERY, dayId)).data;
  if (!link?.hasActiveDays) return null;
  const selectedId = link.title === null ? null : dayId;

  function openPicker() {
    Keyboard.dismiss();
    setPickerOpen(true);
  }

  function selectDay(id: string | null) {
    setPickerOpen(false);
    if (id !== selectedId) onChange(id);
  }

  return (
    <Section>
      <Row
        icon={KIND_ICONS.day}
        label={t('today.link.title')}
        value={link.title ?? t('today.link.none')}
        end={<Icon name="chevron-right" size={SIZE.smallIcon} tone="muted" />}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <Dialog title={t('today.link.title')} onDismiss={() => setPickerOpen(false)}>
          <DayPicker selectedId={selectedId} onSelect={selectDay} />
        </Dialog>
      )}
    </Section>
  );
}
