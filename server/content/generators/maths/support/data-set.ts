import { range, sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { reduceRatio } from '../../support/integer-math.js';
import { formatRatio } from './arithmetic-notation.js';

export const CATEGORIES = ['A', 'B', 'C', 'D', 'E'];

export type Part = 'first' | 'second' | 'total';

/** One way to show a row. A set shows one or two measures, from which its parts follow. */
export type Measure = Part | 'difference' | 'percent' | 'ratio' | 'share' | 'angle' | 'cumulative';

/** The Hindi of `categories` and of each part is the oblique plural. */
interface DataContext extends Record<Part, BilingualText> {
  category: BilingualText;
  categories: BilingualText;
}

export interface DataSet {
  context: DataContext;
  /** One row per category. */
  rows: Record<Part, number>[];
  grandTotal: number;
  measures: Measure[];
}

const CONTEXTS: DataContext[] = [
  ['school|विद्यालय', 'schools|विद्यालयों', 'students|विद्यार्थियों', 'boys|लड़कों', 'girls|लड़कियों'],
  [
    'hospital|अस्पताल',
    'hospitals|अस्पतालों',
    'patients|रोगियों',
    'male patients|पुरुष रोगियों',
    'female patients|महिला रोगियों',
  ],
  [
    'library|पुस्तकालय',
    'libraries|पुस्तकालयों',
    'books|पुस्तकों',
    'Hindi books|हिंदी पुस्तकों',
    'English books|अंग्रेज़ी पुस्तकों',
  ],
  ['orchard|बाग', 'orchards|बागों', 'trees|पेड़ों', 'mango trees|आम के पेड़ों', 'guava trees|अमरूद के पेड़ों'],
  [
    'branch|शाखा',
    'branches|शाखाओं',
    'accounts|खातों',
    'savings accounts|बचत खातों',
    'current accounts|चालू खातों',
  ],
  [
    'company|कंपनी',
    'companies|कंपनियों',
    'employees|कर्मचारियों',
    'permanent employees|स्थायी कर्मचारियों',
    'temporary employees|अस्थायी कर्मचारियों',
  ],
  [
    'warehouse|गोदाम',
    'warehouses|गोदामों',
    'sacks|बोरियों',
    'wheat sacks|गेहूँ की बोरियों',
    'rice sacks|चावल की बोरियों',
  ],
].map((pairs) => {
  const [category, categories, total, first, second] = pairs
    .map((pair) => pair.split('|'))
    .map(([en, hi]) => ({ en, hi }));
  return { category, categories, total, first, second };
});

export function drawDataSet(random: Random, measures: Measure[]): DataSet | undefined {
  // 40 units make each angle a multiple of 9°, and 50 make each share an even percentage.
  const unitCount = measures.includes('angle') ? 40 : 50;
  const weights = random.sample(range(4, 17), CATEGORIES.length);
  if (sum(weights) !== unitCount) return undefined;
  const unit = random.pick([20, 40, 50, 60]);
  const rows = weights.map((weight) => {
    const total = weight * unit;
    const percents = range(measures.includes('difference') ? 60 : 25, 81, 5).filter(
      (percent) => percent !== 50 && (total * percent) % 200 === 0,
    );
    const first = (total * random.pick(percents)) / 100;
    return { first, second: total - first, total };
  });
  return { context: random.pick(CONTEXTS), rows, grandTotal: unitCount * unit, measures };
}

export function getMeasureValue(
  { rows, grandTotal }: DataSet,
  measure: Exclude<Measure, 'ratio'>,
  index: number,
): number {
  const row = rows[index];
  switch (measure) {
    case 'difference':
      return row.first - row.second;
    case 'percent':
      return (100 * row.first) / row.total;
    case 'share':
      return (100 * row.total) / grandTotal;
    case 'angle':
      return (360 * row.total) / grandTotal;
    case 'cumulative':
      return sum(rows.slice(0, index + 1).map(({ total }) => total));
    default:
      return row[measure];
  }
}

export function getMeasureSuffix(measure: Measure): string {
  if (measure === 'angle') return '°';
  return measure === 'percent' || measure === 'share' ? '%' : '';
}

function formatCell(dataSet: DataSet, measure: Measure, index: number): string {
  const { first, second } = dataSet.rows[index];
  return measure === 'ratio'
    ? formatRatio([first, second])
    : `${getMeasureValue(dataSet, measure, index)}${getMeasureSuffix(measure)}`;
}

export function formatColumn(dataSet: DataSet, measure: Measure): string[] {
  return dataSet.rows.map((_, index) => formatCell(dataSet, measure, index));
}

/** The English name starts in lower case. */
export function nameMeasure({ context }: DataSet, measure: Measure): BilingualText {
  const { category, first, second, total } = context;
  switch (measure) {
    case 'difference':
      return {
        en: `excess of ${first.en} over ${second.en}`,
        hi: `${second.hi} की तुलना में ${first.hi} की अधिकता`,
      };
    case 'percent':
      return {
        en: `percentage of ${first.en} within the ${category.en}`,
        hi: `संबंधित ${category.hi} में ${first.hi} का प्रतिशत`,
      };
    case 'ratio':
      return { en: `${first.en} : ${second.en}`, hi: `${first.hi} और ${second.hi} का अनुपात` };
    case 'share':
    case 'angle':
      return { en: `share of all the ${total.en}`, hi: `कुल ${total.hi} में हिस्सेदारी` };
    case 'cumulative':
      return {
        en: `running total of ${total.en} from A`,
        hi: `A से आरंभ करके ${total.hi} का संचयी योग`,
      };
    default:
      return { en: `number of ${context[measure].en}`, hi: `${context[measure].hi} की संख्या` };
  }
}

/** The expression that gives the total of a row from the shown measures. */
function explainTotal(dataSet: DataSet, index: number): string {
  const { measures, grandTotal, rows } = dataSet;
  const getText = (measure: Measure, rowIndex = index): string =>
    formatCell(dataSet, measure, rowIndex);
  if (measures.includes('share')) return `${grandTotal} × ${getText('share')}`;
  if (measures.includes('angle')) return `${grandTotal} × ${getText('angle')}/360°`;
  if (measures.includes('cumulative') && index > 0) {
    return `(${getText('cumulative')} − ${getText('cumulative', index - 1)})`;
  }
  return String(rows[index].total);
}

/** The expression that gives a part of a row from the shown measures. */
export function explainPart(dataSet: DataSet, index: number, part: Part): string {
  const { measures } = dataSet;
  const row = dataSet.rows[index];
  const total = explainTotal(dataSet, index);
  const getPercent = (key: Part): number => (100 * row[key]) / row.total;
  const difference = row.first - row.second;

  if (measures.includes(part)) return String(row[part]);
  if (part === 'total') return total;
  if (measures.includes('ratio')) {
    const [first, second] = reduceRatio([row.first, row.second]);
    if (measures.includes('first')) return `${row.first} × ${second}/${first}`;
    return `${total} × ${part === 'first' ? first : second}/${first + second}`;
  }
  if (measures.includes('percent')) {
    if (measures.includes('second'))
      return `${row.second} × ${getPercent('first')}/${getPercent('second')}`;
    if (!measures.includes('difference')) return `${total} × ${getPercent(part)}%`;
    return `${difference} × ${getPercent(part)}/(${getPercent('first')} − ${getPercent('second')})`;
  }
  if (measures.includes('difference'))
    return `(${total} ${part === 'first' ? '+' : '−'} ${difference}) ÷ 2`;
  return `${total} − ${row.first}`;
}
