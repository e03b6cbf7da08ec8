import { useState } from 'react';

import Row from '@/components/ui/list/row';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useOwnership } from '@/hooks/pack/use-ownership';
import { useAction } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';

export default function PurchasesControl() {
  const { t } = useLanguage();
  const navigator = useNavigator();
  const runAction = useAction();
  const showNotice = useNotice();
  const ownership = useOwnership().data;
  const [isRestoring, setRestoring] = useState(false);

  async function restorePurchases() {
    setRestoring(true);
    await runAction(async ({ pack }) => {
      const outcome = await pack.restore();
      if (outcome !== 'cancelled') showNotice({ message: t(`pack.outcome.${outcome}`) });
    }, 'tap');
    setRestoring(false);
  }

  return (
    <>
      <Row
        icon="bookshelf"
        label={t('pack.name')}
        value={ownership && t(`pack.ownership.${ownership}`)}
        onPress={() => navigator.navigate('Paywall')}
      />
      <Row
        icon="restore"
        label={t('pack.restorePurchases')}
        hint={isRestoring ? t('pack.busy') : undefined}
        disabled={isRestoring}
        onPress={restorePurchases}
      />
    </>
  );
}
