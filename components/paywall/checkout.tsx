import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import FieldError from '@/components/ui/form/field-error';
import BigNumber from '@/components/ui/page/big-number';
import Page from '@/components/ui/page/page';
import Loading from '@/components/ui/screen/loading';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useTimelineRequest } from '@/hooks/pack/use-timeline-request';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLanguage } from '@/hooks/use-language';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import { describeError } from '@/services/errors';
import { playCue } from '@/services/feedback';
import type { TimelineFields } from '@/services/timeline/timelines';
import { PRICE_QUERY } from '@/stores/pack-store';

type StoreCall = 'buy' | 'restore';

interface Props {
  readonly isPending: boolean;
  readonly requestedTimeline: TimelineFields | undefined;
  readonly onOwned: () => void;
}

/** The price, Buy and Restore, and the state of the current store call. */
export default function Checkout({ isPending, requestedTimeline, onOwned }: Props) {
  const { t } = useLanguage();
  const services = useServices();
  const price = useQuery(PRICE_QUERY);
  const [activeCall, setActiveCall] = useState<StoreCall>();
  const [failureMessage, setFailureMessage] = useState<string>();
  const [isRestoreIncomplete, setRestoreIncomplete] = useState(false);
  useTimelineRequest(requestedTimeline);

  function showFailure(message: string) {
    playCue(services, 'error');
    setFailureMessage(message);
  }

  async function callStore(call: StoreCall) {
    setActiveCall(call);
    setFailureMessage(undefined);
    const outcome = await services.pack[call]().catch((error: unknown) =>
      showFailure(describeError(t, error)),
    );
    setActiveCall(undefined);
    setRestoreIncomplete(outcome === 'incomplete');
    if (outcome === 'none') showFailure(t('pack.outcome.none'));
    if (outcome === 'owned') onOwned();
  }

  function getStatusText() {
    if (activeCall) return t('pack.busy');
    if (isRestoreIncomplete) return t('pack.outcome.incomplete');
    if (isPending) return t('pack.outcome.pending');
    return requestedTimeline && t('pack.requestedTimeline', { name: requestedTimeline.name });
  }

  const priceFailure = price.status === 'failed' ? describeError(t, price.error) : undefined;
  const statusText = getStatusText();
  useAnnouncement(statusText);
  return (
    <Page style={styles.page}>
      {price.status === 'loading' && <Loading />}
      {price.status === 'ready' && (
        <BigNumber centered value={price.data} caption={t('pack.priceCaption')} />
      )}
      {statusText && (
        <Text variant="small" tone="muted" centered aria-live="polite">
          {statusText}
        </Text>
      )}
      <FieldError message={failureMessage ?? priceFailure} />
      {price.status === 'failed' ? (
        <Button
          label={t('common.retry')}
          onPress={() => {
            setFailureMessage(undefined);
            price.retry();
          }}
        />
      ) : (
        <Button
          label={t('pack.buy')}
          busy={activeCall === 'buy'}
          // Enabled while pending, because iOS does not report a declined Ask to Buy request.
          disabled={activeCall !== undefined || price.status === 'loading'}
          onPress={() => callStore('buy')}
        />
      )}
      <Button
        look="quiet"
        label={t('pack.restore')}
        busy={activeCall === 'restore'}
        disabled={activeCall !== undefined}
        onPress={() => callStore('restore')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.sm, paddingBottom: SPACE.sm } });
