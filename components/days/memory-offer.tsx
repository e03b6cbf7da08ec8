import { StyleSheet, View } from 'react-native';

import AccentScope from '@/components/ui/accent-scope';
import Button from '@/components/ui/button';
import IconButton from '@/components/ui/icon-button';
import { SPACE } from '@/constants/tokens';
import type { DayArrival } from '@/domain/days/arrival';
import { useCategory } from '@/hooks/days/use-categories';
import { useOfferActions, useOpenOffers } from '@/hooks/days/use-memory-offer';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';

/** The detail's offer to add the memory of `arrival`, until one exists or it is dismissed. */
export default function MemoryOffer({ arrival }: { readonly arrival: DayArrival }) {
  const { day, date } = arrival;
  const { t, format } = useLanguage();
  const isToday = date === useToday();
  const { storedColor } = useCategory(day.categoryId);
  const { addMemory, dismissOffer } = useOfferActions(arrival);
  const offers = useOpenOffers([arrival]);
  if (!offers?.length) return null;
  const label = isToday
    ? t('today.offer.today')
    : t('today.offer.weekday', { weekday: format.date(date, 'weekday') });
  return (
    <View style={styles.offer}>
      <View style={styles.button}>
        <AccentScope color={storedColor}>
          <Button icon="camera-plus-outline" label={label} onPress={addMemory} />
        </AccentScope>
      </View>
      <IconButton
        icon="close"
        tone="muted"
        label={t('today.offer.dismiss', { title: day.title })}
        onPress={dismissOffer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginRight: -SPACE.md,
    paddingVertical: SPACE.md,
  },
  button: { flex: 1 },
});
