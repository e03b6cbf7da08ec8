import { createPhone } from '@/test/support/phone';

async function createServicesWithLanguages(languages) {
  const services = await createPhone();
  services.ports.device.currentLocale.languages = languages;
  return services;
}

test.each([
  [['zh-Hans-CN', 'en-GB'], 'zh'],
  [['fr-FR', 'zh-Hans-CN'], 'zh'],
  [['en-US', 'zh-Hans-CN'], 'en'],
  [['fr-FR'], 'en'],
])('the system languages %j select %s', async (languages, expectedCode) => {
  const services = await createServicesWithLanguages(languages);
  expect(services.language().code).toBe(expectedCode);
});

test('the language setting overrides the system language', async () => {
  const services = await createServicesWithLanguages(['zh-Hans-CN']);
  await services.settings.update({ language: 'en' });
  expect(services.language().t('screens.settings')).toBe('Settings');
});
