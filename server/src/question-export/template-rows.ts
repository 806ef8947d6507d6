import type { Cells } from '../question-import/parser/columns.js';

export const TEMPLATE_BLANK_ROW_COUNT = 2000;

/** The examples have no external id, so a row typed over one never replaces a stored question. */
export const TEMPLATE_ROWS: Cells[] = [
  {
    subject: 'Maths',
    chapter: 'Percentage',
    level: 'easy',
    question_en: 'What is 15% of 240?',
    option_a_en: '24',
    option_b_en: '36',
    option_c_en: '40',
    option_d_en: '48',
    question_hi: '240 का 15% कितना है?',
    option_a_hi: '24',
    option_b_hi: '36',
    option_c_hi: '40',
    option_d_hi: '48',
    answer: 'B',
    solution_en: '15% of 240 = 240 × 15 ÷ 100 = 36.',
    solution_hi: '240 का 15% = 240 × 15 ÷ 100 = 36।',
  },
  {
    subject: 'Maths',
    chapter: 'Percentage',
    level: 'medium',
    question_hi: 'किस वर्ष में बिक्री पिछले वर्ष से 25% बढ़ी?',
    option_a_hi: '2022',
    option_b_hi: '2023',
    option_c_hi: '2024',
    option_d_hi: 'किसी वर्ष में नहीं',
    answer: 'C',
    solution_hi: '2024 में वृद्धि = (300 − 240) ÷ 240 × 100 = 25%।',
    table_hi: 'वर्ष | बिक्री\n2021 | 180\n2022 | 200\n2023 | 240\n2024 | 300',
  },
];
