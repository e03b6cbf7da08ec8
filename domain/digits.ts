/** The code point of zero in the Arabic, Persian, Devanagari, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

/** Converts the digits that locales and their keypads use to 0–9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
