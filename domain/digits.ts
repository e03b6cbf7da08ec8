/** Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer and full-width forms. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

/** Converts the digits that locales and their keypads use to 0–9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
