import { findNamedZone } from '@/domain/calendar/named-zone';
import { foldForSearch } from '@/domain/text';

// Each language lists the zone's region, then its own city, then other cities in it.
import TIME_ZONES from './time-zones.json';

type CityLanguage = 'en' | 'zh';

export interface City {
  /** An IANA name that this device knows. */
  readonly timeZone: string;
  readonly name: string;
  readonly region: string;
}

/** English names of the cities that people name a zone after, where its IANA name has another. */
const MAIN_CITIES = ['Beijing'];

/** "Tokyo" for `Asia/Tokyo`. */
export function getZoneCityName(timeZone: string, language: CityLanguage): string {
  const zone = TIME_ZONES.find(({ ids }) => ids.includes(timeZone));
  if (!zone) return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const mainCityIndex = zone.en.findIndex((name) => MAIN_CITIES.includes(name));
  return zone[language][mainCityIndex === -1 ? 1 : mainCityIndex]!;
}

function foldName(name = ''): string {
  return foldForSearch(name).replace(/[\s.'-]/g, '');
}

function buildSearchIndex() {
  return TIME_ZONES.flatMap((zone) => {
    const regionKeys = [foldName(zone.en[0]), foldName(zone.zh[0])];
    return zone.en.slice(1).map((name, index) => ({
      zone,
      // A search by region lists each zone once.
      regionKeys: index === 0 ? regionKeys : [],
      nameIndex: index + 1,
      cityKeys: [foldName(name), foldName(zone.zh[index + 1])],
    }));
  });
}

let searchIndex: ReturnType<typeof buildSearchIndex> | undefined;

/** Matches city and region names in both languages. Cities that start with `query` come first. */
export function searchCities(query: string, language: CityLanguage, limit: number): City[] {
  const key = foldName(query);
  if (key === '') return [];
  searchIndex ??= buildSearchIndex();
  const matches = new Set([
    ...searchIndex.filter(({ cityKeys }) => cityKeys.some((name) => name.startsWith(key))),
    ...searchIndex.filter(({ regionKeys }) => regionKeys.some((name) => name.startsWith(key))),
    ...searchIndex.filter(({ cityKeys }) => cityKeys.some((name) => name.includes(key))),
  ]);
  return [...matches].slice(0, limit).flatMap(({ zone, nameIndex }) => {
    const timeZone = zone.ids.find(findNamedZone);
    const names = zone[language];
    return timeZone ? [{ timeZone, name: names[nameIndex]!, region: names[0]! }] : [];
  });
}
