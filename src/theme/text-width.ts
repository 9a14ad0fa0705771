/** Average width of a Latin character in Inter, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
const FIRST_CJK_CODE_POINT = 0x2e80;

/** For layout decisions that cannot wait for a measurement. A CJK character counts as two. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const wideCharacters = [...text].filter(
    (character) => character.charCodeAt(0) >= FIRST_CJK_CODE_POINT,
  );
  return (text.length + wideCharacters.length) * CHARACTER_WIDTH_RATIO * fontSize;
}
