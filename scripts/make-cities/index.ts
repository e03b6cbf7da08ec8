import { readFileSync, writeFileSync } from 'node:fs';

import get from 'lodash/get';

import { EXTRA_CITIES } from './extra-cities';

const OUTPUT_PATH = 'domain/moments/time-zones.json';
const LANGUAGES = ['en', 'zh'] as const;
const UTC = { ids: ['UTC'], en: ['', 'UTC'], zh: ['', 'UTC'] };

interface ZoneKey {
  /** Space-separated IANA names, with CLDR's own first. */
  readonly _alias?: string;
  /** The current IANA name, where it differs from CLDR's. */
  readonly _iana?: string;
  readonly _region?: string;
  readonly _deprecated?: boolean;
}

function readPackageJson(path: string): unknown {
  return JSON.parse(readFileSync(`node_modules/${path}`, 'utf8'));
}

/** Returns a function that lists a zone's region, its own city and its other cities. */
function createNameLookup(language: (typeof LANGUAGES)[number]) {
  const names = readPackageJson(`cldr-dates-full/main/${language}/timeZoneNames.json`);
  const zonesPath = ['main', language, 'dates', 'timeZoneNames', 'zone'];
  const regionNames = new Intl.DisplayNames(language, { type: 'region' });
  return (id: string, region: string) => {
    const segments = id.split('/');
    const defaultCity = segments.at(-1)?.replaceAll('_', ' ');
    return [
      regionNames.of(region),
      get(names, [...zonesPath, ...segments, 'exemplarCity'], defaultCity),
      ...(EXTRA_CITIES[id] ?? []).map((city) => city.split('|')[LANGUAGES.indexOf(language)]),
    ];
  };
}

const listEnglishNames = createNameLookup('en');
const listChineseNames = createNameLookup('zh');
const { keyword } = readPackageJson('cldr-bcp47/bcp47/timezone.json') as {
  keyword: { u: { tz: Record<string, ZoneKey> } };
};

const zones = Object.entries(keyword.u.tz).flatMap(([key, zoneKey]) => {
  const id = zoneKey._alias?.split(' ')[0];
  if (!id?.includes('/') || id.startsWith('Etc/') || zoneKey._deprecated) return [];
  const region = zoneKey._region ?? key.slice(0, 2).toUpperCase();
  const ids = zoneKey._iana ? [id, zoneKey._iana] : [id];
  return [{ ids, en: listEnglishNames(id, region), zh: listChineseNames(id, region) }];
});

// Search results keep this order, so the zones with many large cities come first.
const lines = [...zones, UTC]
  .sort((left, right) => right.en.length - left.en.length)
  .map((zone) => JSON.stringify(zone));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${lines.length} time zones to ${OUTPUT_PATH}.`);
