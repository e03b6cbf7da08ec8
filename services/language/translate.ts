import { createInstance } from 'i18next';

import { en } from '@/constants/strings/en';
import { zh } from '@/constants/strings/zh';

export type LanguageCode = 'en' | 'zh';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof en>;
export type TextValues = Readonly<Record<string, string | number>>;
export type Translate = (key: TextKey, values?: TextValues) => string;
type Templates = Partial<Record<TextKey, string>>;

export function createTranslate(code: LanguageCode): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: code,
    fallbackLng: false,
    initAsync: false,
    resources: { [code]: { translation: code === 'zh' ? zh : en } },
    // Nothing here becomes HTML.
    interpolation: { escapeValue: false },
  });
  // Every row of a list asks for the same keys, and i18next resolves each of them again.
  const singularTemplates: Templates = {};
  const otherTemplates: Templates = {};
  return (key, values) => {
    const templates = Math.abs(Number(values?.count)) === 1 ? singularTemplates : otherTemplates;
    const template = (templates[key] ??= i18n.t(key, { ...values, skipInterpolation: true }));
    return values ? i18n.services.interpolator.interpolate(template, values, code, {}) : template;
  };
}
