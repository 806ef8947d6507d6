/**
 * Runs in the page and returns a function that undoes it. It approximates a 200% font scale, which
 * the preview lacks; unlike a phone, it ignores `maxFontSizeMultiplier` and `fontScale` layouts.
 */
export function doubleTextSize(): () => void {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
    })
    .filter(({ fontFamily }) => fontFamily.includes('Hind'));
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * 2)`;
    element.style.lineHeight = `calc(${lineHeight} * 2)`;
  }
  return () => texts.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}
