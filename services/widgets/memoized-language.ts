import type { Language } from '@/services/language';

function memoizeFormatter<Args extends unknown[]>(formatText: (...args: Args) => string) {
  const cache = new Map<string, string>();
  return (...args: Args): string => {
    const key = JSON.stringify(args);
    const text = cache.get(key) ?? formatText(...args);
    cache.set(key, text);
    return text;
  };
}

/** A timeline repeats the same few hundred strings, and i18next and Intl dominate its cost. */
export function memoizeLanguage({ code, t, format }: Language): Language {
  return {
    code,
    t: memoizeFormatter(t),
    format: {
      ...format,
      date: memoizeFormatter(format.date),
      time: memoizeFormatter(format.time),
      number: memoizeFormatter(format.number),
    },
  };
}
