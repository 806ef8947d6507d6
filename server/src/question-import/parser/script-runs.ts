import { zip } from 'es-toolkit';

const SCRIPT_CHARACTERS = {
  sup: createCharacterMap('0123456789+-−=()abcdikmnpxyo°², ', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈⁱᵏᵐⁿᵖˣʸ°°², '),
  sub: createCharacterMap('0123456789+-−=()aeikmnprx, ', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₐₑᵢₖₘₙₚᵣₓ, '),
};
const ORDINAL_SUFFIX_PATTERN = /^(st|nd|rd|th)\s*$/;
const SCRIPT_RUN_PATTERN = /<(sup|sub)>(.*?)<\/\1>/gs;
const STYLE_TAG_PATTERN = /<span style="[^"]*">|<\/span>|<\/?[bis]>/g;

/**
 * Returns `text` with its superscript and subscript runs as Unicode characters, or undefined if a
 * run has no such form. `html` is the workbook library's rendering of the cell's runs.
 */
export function convertScriptRuns(text: string, html = ''): string | undefined {
  if (!/<su[pb]>/.test(html)) return text;
  const markedText = html.replace(STYLE_TAG_PATTERN, '').replaceAll('<br/>', '\n');
  // The texts differ if the cell itself contains something that looks like a tag.
  if (markedText.replace(SCRIPT_RUN_PATTERN, '$2') !== text.replaceAll('\r\n', '\n'))
    return undefined;

  let isConvertible = true;
  const converted = markedText.replace(
    SCRIPT_RUN_PATTERN,
    (_match, script: 'sup' | 'sub', run: string) => {
      if (ORDINAL_SUFFIX_PATTERN.test(run)) return run;
      const characters = Array.from(run, (character) => SCRIPT_CHARACTERS[script].get(character));
      isConvertible &&= !characters.includes(undefined);
      return characters.join('');
    },
  );
  return isConvertible ? converted : undefined;
}

function createCharacterMap(plain: string, scripted: string): Map<string, string> {
  return new Map(zip(Array.from(plain), Array.from(scripted)));
}
