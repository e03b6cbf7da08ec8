import { useState } from 'react';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import Icon from '@/components/ui/icon';
import Row from '@/components/ui/list/row';
import { SIZE } from '@/constants/tokens';
import { findNamedZone } from '@/domain/calendar/named-zone';
import { useLanguage } from '@/hooks/use-language';
import { formatZoneName } from '@/services/moments/schedule-wording';

import CitySearch from './city-search';

interface Props {
  /** An IANA name, or null for the device's zone. */
  readonly value: string | null;
  readonly onChange: (timeZone: string | null) => void;
}

export default function TimeZoneField({ value, onChange }: Props) {
  const language = useLanguage();
  const { t } = language;
  const [isDialogOpen, setDialogOpen] = useState(false);
  const closeDialog = () => setDialogOpen(false);

  function selectZone(timeZone: string | null) {
    onChange(timeZone);
    closeDialog();
  }

  return (
    <>
      <Row
        label={t('moments.zone.title')}
        value={
          value && findNamedZone(value) ? formatZoneName(language, value) : t('moments.zone.device')
        }
        end={<Icon name="chevron-right" size={SIZE.smallIcon} tone="muted" />}
        onPress={() => setDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('moments.zone.title')} onDismiss={closeDialog}>
          <CitySearch onSelect={selectZone} />
          <Button look="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
