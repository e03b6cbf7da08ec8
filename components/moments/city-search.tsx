import { useState } from 'react';
import { View } from 'react-native';

import TextField from '@/components/ui/form/text-field';
import Row from '@/components/ui/list/row';
import Lines from '@/components/ui/page/lines';
import { getZoneCityName, searchCities, type City } from '@/domain/moments/cities';
import { useLanguage } from '@/hooks/use-language';
import { formatZoneName } from '@/services/moments/schedule-wording';

const RESULT_LIMIT = 8;

interface Props {
  /** Receives an IANA name, or null for the device's zone. */
  readonly onSelect: (timeZone: string | null) => void;
}

export default function CitySearch({ onSelect }: Props) {
  const language = useLanguage();
  const { t, code } = language;
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const cities = searchCities(query, code, RESULT_LIMIT);

  function formatHint({ name, region, timeZone }: City): string {
    const isMainCity = getZoneCityName(timeZone, code) === name;
    return isMainCity ? region : `${region} · ${formatZoneName(language, timeZone)}`;
  }

  return (
    <View>
      <TextField
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        label={t('moments.zone.search')}
        placeholder={t('moments.zone.placeholder')}
        value={query}
        onChange={setQuery}
      />
      <Lines>
        {!hasQuery && (
          <Row icon="cellphone" label={t('moments.zone.device')} onPress={() => onSelect(null)} />
        )}
        {hasQuery && cities.length === 0 && <Row tone="muted" label={t('moments.zone.noMatch')} />}
        {cities.map((city) => (
          <Row
            key={`${city.timeZone} ${city.name}`}
            label={city.name}
            hint={formatHint(city)}
            onPress={() => onSelect(city.timeZone)}
          />
        ))}
      </Lines>
    </View>
  );
}
