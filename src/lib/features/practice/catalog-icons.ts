import type { IconName } from '@/src/lib/components/icon';

const DEFAULT_ICON: IconName = 'book-open-variant';

const subjectIcons: Record<string, IconName> = {
  maths: 'calculator-variant-outline',
  reasoning: 'puzzle-outline',
  english: 'alphabetical-variant',
  gk: 'earth',
  science: 'flask-outline',
  hindi: 'abugida-devanagari',
  pedagogy: 'human-male-board',
};

const chapterIcons: Record<string, IconName> = {
  algebra: 'function-variant',
  average: 'approximately-equal',
  geometry: 'math-compass',
  graphs: 'chart-bar',
  interest: 'bank-outline',
  'lcm-and-hcf': 'division',
  measurement: 'ruler',
  mensuration: 'cube-outline',
  'number-system': 'numeric',
  percentage: 'percent-outline',
  probability: 'dice-multiple-outline',
  'profit-and-loss': 'cash-multiple',
  ratio: 'scale-unbalanced',
  simplification: 'plus-minus-variant',
  'speed-and-distance': 'speedometer',
  tables: 'table-large',
  'time-and-work': 'account-clock-outline',
  trigonometry: 'angle-acute',

  analogy: 'compare-horizontal',
  'blood-relations': 'family-tree',
  'calendar-and-clock': 'calendar-clock-outline',
  classification: 'shape-outline',
  'coding-decoding': 'key-outline',
  directions: 'compass-outline',
  figures: 'flip-horizontal',
  inequalities: 'greater-than-or-equal',
  ranking: 'podium',
  'seating-and-puzzles': 'table-chair',
  series: 'ray-start-arrow',
  syllogism: 'head-lightbulb-outline',
  'venn-diagrams': 'set-center',

  'english-cloze': 'form-textbox',
  'english-comprehension': 'text-box-search-outline',
  'english-grammar': 'spellcheck',
  'english-pedagogy': 'human-male-board',
  'english-phrases': 'format-quote-open',
  'english-sentences': 'swap-vertical',
  'english-vocabulary': 'book-alphabet',

  computers: 'laptop',
  culture: 'drama-masks',
  economy: 'currency-inr',
  geography: 'image-filter-hdr',
  history: 'pillar',
  'national-movement': 'bullhorn-outline',
  polity: 'scale-balance',
  'recent-events': 'newspaper-variant-outline',
  'sports-and-organisations': 'trophy-outline',
  'uttar-pradesh': 'map-marker-radius-outline',

  biology: 'dna',
  chemistry: 'flask-outline',
  environment: 'leaf',
  physics: 'atom',

  'hindi-comprehension': 'text-box-search-outline',
  'hindi-letters-and-words': 'abugida-devanagari',
  'hindi-literature': 'feather',
  'hindi-pedagogy': 'human-male-board',
  'hindi-sandhi-and-samas': 'link-variant',
  'hindi-usage': 'comment-quote-outline',
  'hindi-vocabulary': 'book-open-page-variant-outline',

  'child-development': 'human-child',
  'evs-pedagogy': 'sprout-outline',
  'inclusive-education': 'account-group-outline',
  learning: 'brain',
  'maths-pedagogy': 'abacus',
};

export function getSubjectIcon(subjectId: string): IconName {
  return subjectIcons[subjectId] ?? DEFAULT_ICON;
}

/** A chapter that an editor added has the icon of its subject. */
export function getChapterIcon(chapterId: string, subjectId: string): IconName {
  return chapterIcons[chapterId] ?? getSubjectIcon(subjectId);
}
