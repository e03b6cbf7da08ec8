import { getZoneCityName, searchCities } from '@/domain/moments/cities';

test.each([
  ['tokyo', 'en', 'Tokyo', 'Asia/Tokyo'],
  ['东京', 'en', 'Tokyo', 'Asia/Tokyo'],
  ['Tokyo', 'zh', '东京', 'Asia/Tokyo'],
  [' sao paulo', 'en', 'São Paulo', 'America/Sao_Paulo'],
  ['newyork', 'en', 'New York', 'America/New_York'],
  ['北京', 'zh', '北京', 'Asia/Shanghai'],
  ['Japan', 'en', 'Tokyo', 'Asia/Tokyo'],
  ['United States', 'en', 'New York', 'America/New_York'],
  ['utc', 'en', 'UTC', 'UTC'],
])('"%s" in %s finds %s first', (query, language, name, timeZone) => {
  expect(searchCities(query, language, 8)[0]).toMatchObject({ name, timeZone });
});

test.each(['', ' ', 'Atlantis', '('])('"%s" finds no city', (query) => {
  expect(searchCities(query, 'en', 8)).toEqual([]);
});

test.each([
  ['Asia/Calcutta', '加尔各答'],
  ['Asia/Kolkata', '加尔各答'],
  ['Asia/Shanghai', '北京'],
  ['America/New_City', 'New City'],
])('%s is named %s in Chinese', (timeZone, name) => {
  expect(getZoneCityName(timeZone, 'zh')).toBe(name);
});
