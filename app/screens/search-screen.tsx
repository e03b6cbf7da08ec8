import SearchPage from '@/components/search/search-page';

export default function SearchScreen() {
  return <SearchPage />;
}
