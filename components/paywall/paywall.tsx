import { StyleSheet } from 'react-native';

import Button from '@/components/ui/button';
import Row from '@/components/ui/list/row';
import Section from '@/components/ui/list/section';
import Page from '@/components/ui/page/page';
import Loaded from '@/components/ui/screen/loaded';
import ScrollScreen from '@/components/ui/screen/scroll-screen';
import Text from '@/components/ui/text';
import { SPACE } from '@/constants/tokens';
import { useNavigator } from '@/hooks/navigation/use-navigator';
import { useOwnership } from '@/hooks/pack/use-ownership';
import { useLanguage } from '@/hooks/use-language';
import { useNotice } from '@/hooks/use-notice';
import { useServices } from '@/hooks/use-services';
import { playCue } from '@/services/feedback';
import { parseTimelineFields, type TimelineFields } from '@/services/timeline/timelines';

import Checkout from './checkout';
import PackIllustration from './pack-illustration';

const BENEFITS = [
  { key: 'timelines', icon: 'bookshelf' },
  { key: 'identity', icon: 'tag-heart-outline' },
  { key: 'once', icon: 'infinity' },
] as const;

/** `name` and `icon` describe the timeline to create after the purchase, and are ignored if invalid. */
export default function Paywall({ name, icon }: Partial<TimelineFields>) {
  const { t } = useLanguage();
  const services = useServices();
  const navigator = useNavigator();
  const showNotice = useNotice();
  const ownershipResult = useOwnership();

  function completeCheckout() {
    playCue(services, 'check');
    showNotice({ message: t('pack.outcome.owned') });
    // The user may have left while the store was slow.
    if (navigator.isFocused()) navigator.goBack();
  }

  return (
    <ScrollScreen title={t('pack.name')} exit="close">
      <PackIllustration />
      <Text variant="headline" role="heading" centered style={styles.headline}>
        {t('pack.headline')}
      </Text>
      <Section>
        {BENEFITS.map((benefit) => (
          <Row
            key={benefit.key}
            icon={benefit.icon}
            label={t(`pack.benefits.${benefit.key}`)}
            hint={t(`pack.benefits.${benefit.key}Hint`)}
          />
        ))}
      </Section>
      <Loaded from={ownershipResult}>
        {(ownership) =>
          ownership === 'owned' ? (
            <Page style={styles.owned}>
              <Text variant="label" centered>
                {t('pack.outcome.owned')}
              </Text>
              <Button label={t('common.done')} onPress={navigator.goBack} />
            </Page>
          ) : (
            <Checkout
              isPending={ownership === 'pending'}
              requestedTimeline={parseTimelineFields({ name, icon })}
              onOwned={completeCheckout}
            />
          )
        }
      </Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: SPACE.xs },
  owned: { gap: SPACE.md },
});
