import type { BilingualText } from '../../../../src/common/localized-text.js';

/** Of both genders, so a stem must use no pronoun or Hindi verb that agrees with the name. */
export const NAMES: BilingualText[] = [
  { en: 'Asha', hi: 'आशा' },
  { en: 'Ravi', hi: 'रवि' },
  { en: 'Meena', hi: 'मीना' },
  { en: 'Imran', hi: 'इमरान' },
  { en: 'Kavita', hi: 'कविता' },
  { en: 'Suresh', hi: 'सुरेश' },
  { en: 'Simran', hi: 'सिमरन' },
  { en: 'Deepak', hi: 'दीपक' },
  { en: 'Farah', hi: 'फ़राह' },
  { en: 'Mohan', hi: 'मोहन' },
];

/** Each takes "a" in English, and is masculine with an unchanged oblique form in Hindi. */
export const GOODS: BilingualText[] = [
  { en: 'radio', hi: 'रेडियो' },
  { en: 'bag', hi: 'बैग' },
  { en: 'helmet', hi: 'हेलमेट' },
  { en: 'suitcase', hi: 'सूटकेस' },
  { en: 'heater', hi: 'हीटर' },
  { en: 'sweater', hi: 'स्वेटर' },
  { en: 'blanket', hi: 'कंबल' },
];

/** Each takes "a" in English and is feminine in Hindi. */
export const VEHICLES: BilingualText[] = [
  { en: 'car', hi: 'कार' },
  { en: 'bus', hi: 'बस' },
  { en: 'jeep', hi: 'जीप' },
  { en: 'van', hi: 'वैन' },
];
