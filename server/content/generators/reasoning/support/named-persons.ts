import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';

export interface NamedPerson extends BilingualText {
  /** "he" or "she" */
  pronoun: string;
  /** The ending of a Hindi habitual verb: चल + ता or ती. */
  verbEnding: string;
}

const MALE_NAMES = ['Amit/अमित', 'Ravi/रवि', 'Imran/इमरान', 'Mohan/मोहन', 'Karan/करण'];
const FEMALE_NAMES = ['Neha/नेहा', 'Pooja/पूजा', 'Sana/सना', 'Meera/मीरा', 'Kavita/कविता'];

const PERSONS: NamedPerson[] = [...MALE_NAMES, ...FEMALE_NAMES].map((entry) => {
  const [en, hi] = entry.split('/');
  const isMale = MALE_NAMES.includes(entry);
  return { en, hi, pronoun: isMale ? 'he' : 'she', verbEnding: isMale ? 'ता' : 'ती' };
});

export function drawPersons(random: Random, personCount: number): NamedPerson[] {
  return random.sample(PERSONS, personCount);
}
