import { foldForSearch } from '@/domain/text';

/** The folded words that an item must all contain. */
export function searchTerms(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean);
}
