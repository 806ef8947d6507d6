import type { BilingualText } from '../../../src/common/localized-text.js';
import { formatNumber } from '../number-format.js';

export function createUnitFormat(
  plural: BilingualText,
  singular = plural,
): (value: number) => BilingualText {
  return (value) => {
    const text = formatNumber(value);
    const unit = text === '1' ? singular : plural;
    return { en: `${text} ${unit.en}`, hi: `${text} ${unit.hi}` };
  };
}

export const formatYears = createUnitFormat({ en: 'years', hi: 'वर्ष' }, { en: 'year', hi: 'वर्ष' });
export const formatDays = createUnitFormat({ en: 'days', hi: 'दिन' }, { en: 'day', hi: 'दिन' });
export const formatHours = createUnitFormat({ en: 'hours', hi: 'घंटे' }, { en: 'hour', hi: 'घंटा' });
export const formatMinutes = createUnitFormat(
  { en: 'minutes', hi: 'मिनट' },
  { en: 'minute', hi: 'मिनट' },
);
export const formatSeconds = createUnitFormat(
  { en: 'seconds', hi: 'सेकंड' },
  { en: 'second', hi: 'सेकंड' },
);
export const formatLitres = createUnitFormat(
  { en: 'litres', hi: 'लीटर' },
  { en: 'litre', hi: 'लीटर' },
);
export const formatKilograms = createUnitFormat({ en: 'kg', hi: 'किग्रा' });
export const formatKilometres = createUnitFormat({ en: 'km', hi: 'किमी' });
export const formatMetres = createUnitFormat({ en: 'm', hi: 'मीटर' });
export const formatSpeed = createUnitFormat({ en: 'km/h', hi: 'किमी/घंटा' });
export const formatCentimetres = createUnitFormat({ en: 'cm', hi: 'सेमी' });
export const formatSquareCentimetres = createUnitFormat({ en: 'cm²', hi: 'सेमी²' });
export const formatCubicCentimetres = createUnitFormat({ en: 'cm³', hi: 'सेमी³' });
export const formatSquareMetres = createUnitFormat({ en: 'm²', hi: 'वर्ग मीटर' });
