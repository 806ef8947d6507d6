import { buildCsv, buildRow } from '../../../test/support/spreadsheets.js';
import { parseFile } from './parse-file.test-support.js';

const HEADER = 'question,option_a,option_b,option_c,option_d,answer,solution';
const ROW = '"भारत की राजधानी\nक्या है?",पटना,दिल्ली,जयपुर,भोपाल,B,दिल्ली राजधानी है।';
const FILE = `${HEADER}\n${ROW}\n`;
const CONTENT = {
  sourceLang: 'hi',
  stem: { hi: 'भारत की राजधानी\nक्या है?' },
  options: [{ hi: 'पटना' }, { hi: 'दिल्ली' }, { hi: 'जयपुर' }, { hi: 'भोपाल' }],
  correctIndex: 1,
  solution: { hi: 'दिल्ली राजधानी है।' },
};
const HINDI_CELLS = {
  question_hi: 'कौन?',
  option_a_hi: 'एक',
  option_b_hi: 'दो',
  option_c_hi: 'तीन',
  option_d_hi: 'चार',
  solution_hi: 'दो।',
};

function parseRow(cells) {
  return parseFile(buildCsv([buildRow(cells)]));
}

function wrapSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 100">${content}</svg>`;
}

describe('a file as people save it', () => {
  it.each([
    ['no change', FILE],
    ['a BOM', `\uFEFF${FILE}`],
    ['a BOM and CRLF, also in a quoted line break', `\uFEFF${FILE.replaceAll('\n', '\r\n')}`],
    ['semicolons', FILE.replaceAll(',', ';')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${FILE.replaceAll(',', ';')}`],
    ['spaces around cells', FILE.replaceAll(',', ' , ')],
    [
      'header case and spacing',
      `QUESTION,Option A,option  b,(C),Option 4,Correct Answer,Solution\n${ROW}`,
    ],
    ['Hindi headers', `प्रश्न,विकल्प क,विकल्प ख,विकल्प ग,विकल्प घ,उत्तर,हल\n${ROW}`],
    ['another column order', `answer,${HEADER.replace(',answer', '')}\nB,${ROW.replace(',B', '')}`],
    ['title rows', `Question bank; set 1\nMarch 2027,,\n\n${FILE}`],
    ['empty rows', `${HEADER}\n\n,,,,,,\n${ROW}\n,,,\n\n`],
    ['a repeated header', `${FILE}${HEADER}`],
    ['extra columns', `S. No.,${HEADER},Remarks\n1,${ROW},checked`],
    ['a lower-case key', FILE.replace(',B,', ',b,')],
    ['a key in brackets', FILE.replace(',B,', ',(b),')],
    ['a full-width key', FILE.replace(',B,', ',Ｂ,')],
    ['a Hindi key', FILE.replace(',B,', ',ख,')],
    ["the option's text as the key", FILE.replace(',B,', ',दिल्ली,')],
  ])('gives the same question with %s', async (_name, file) => {
    const { contents, errors, warnings } = await parseFile(file);

    expect({ contents, errors, warnings }).toEqual({
      contents: [CONTENT],
      errors: [],
      warnings: [],
    });
  });

  it('shares columns without a language between both languages', async () => {
    const { contents } = await parseFile(
      'Question,Question (Hindi),A,B,C,D,Key\nSum?,योग?,1,2,3,4,d',
    );

    expect(contents[0]).toMatchObject({
      sourceLang: 'both',
      stem: { en: 'Sum?', hi: 'योग?' },
      options: { 3: { en: '4', hi: '4' } },
    });
  });

  it("gives a question without words the file's language", async () => {
    const { contents } = await parseFile(`${FILE}2 + 3 = ?,4,5,6,7,B,5`);

    expect(contents[1].sourceLang).toBe('hi');
  });

  it('stores text as NFC and keeps superscripts', async () => {
    const { contents } = await parseRow({ question_en: 'Cafe\u0301 10³' });

    expect(contents[0].stem.en).toBe('Café 10³');
  });

  it('skips a totals row with a warning', async () => {
    const { contents, errors, warnings } = await parseFile(`${FILE},10,20,30,40,,`);

    expect([contents.length, errors, warnings]).toEqual([1, [], [{ code: 'row_skipped', row: 3 }]]);
  });

  it('lists the columns that it ignores', async () => {
    expect((await parseRow({ Remarks: 'ok' })).ignoredColumns).toEqual(['Remarks']);
  });
});

describe('an unreadable file', () => {
  it.each([
    ['not_utf8', 'UTF-16', Buffer.from(`\uFEFF${FILE}`, 'utf16le')],
    ['not_utf8', 'Windows-1252', Buffer.from(`${HEADER}\n90\xb0?,a,b,c,d,A,x`, 'latin1')],
    ['unsupported_format', 'an .xls container', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['header_not_found', 'no bytes', ''],
    ['header_not_found', 'no header', ROW],
    ['no_rows', 'only a header', HEADER],
    ['malformed_csv', 'an unclosed quote', `${HEADER}\n"Open,a,b,c,d,A,x\n${ROW}`],
    ['missing_column', 'no answer column', FILE.replace('answer', 'notes')],
    ['duplicate_column', 'two answer columns', FILE.replace('solution', 'key')],
    ['extra_cells', 'an unquoted comma', `${HEADER}\nIf so, which?,a,b,c,d,A,x`],
    ['too_many_rows', '20,001 rows', `${HEADER}\n${'q,1,2,3,4,A,x\n'.repeat(20_001)}`],
    ['file_too_large', 'over 50 MB', Buffer.alloc(50 * 1024 * 1024 + 1)],
  ])('gets %s for %s', async (code, _name, file) => {
    expect((await parseFile(file)).errors).toMatchObject([{ code }]);
  });
});

describe('a damaged or ambiguous cell', () => {
  it.each([
    ['numeric_key', 'answer', '2'],
    ['invalid_key', 'answer', 'A, C'],
    ['missing_key', 'answer', undefined],
    ['missing_option', 'option_c_en', undefined],
    ['missing_question', 'question_hi', undefined],
    ['extra_option', 'option_e', 'Five'],
    ['date_cell', 'option_a_en', '01-Mar'],
    ['date_cell', 'option_a_en', 'Jan-30'],
    ['rounded_number', 'option_a_en', '1.23457E+11'],
    ['formula_error', 'option_a_en', '#NAME?'],
    ['legacy_font', 'question_hi', 'esjk uke'],
    ['legacy_font', 'question_en', 'Hkkjr dh jkt/kkuh D;k gS'],
    ['legacy_font', 'option_b_hi', 'fnYyh'],
    ['damaged_text', 'question_hi', '???? ???'],
    ['damaged_text', 'option_b_hi', '??'],
    ['damaged_text', 'question_hi', 'à¤•à¥Œà¤¨'],
    ['invalid_level', 'level', 'tough'],
    ['invalid_language', 'language', 'Tamil'],
    ['invalid_table', 'table_en', 'Year | Sales\n2024'],
  ])('gets %s in %s for %j', async (code, column, value) => {
    const { errors } = await parseRow({ ...HINDI_CELLS, [column]: value });

    expect(errors).toEqual([{ code, row: 2, column, value }]);
  });

  it('takes a full date among fractions as a converted fraction', async () => {
    const { errors } = await parseRow({ option_a_en: '01/03/2027', option_b_en: '15/32' });

    expect(errors).toMatchObject([{ code: 'date_cell', column: 'option_a_en' }]);
  });

  it.each([
    'NaCl',
    '5 km/h',
    '2k + 1',
    'Ctrl + V',
    'mRNA',
    '1.2E+03',
    '15/08/1947',
    "'+' means '×'",
  ])('accepts %s as a Hindi option', async (text) => {
    const { contents, errors } = await parseRow({ ...HINDI_CELLS, option_a_hi: text });

    expect([errors, contents[0].options[0].hi]).toEqual([[], text]);
  });

  it('takes a cell as typed after an apostrophe and a space', async () => {
    const { contents, errors } = await parseRow({ option_a_en: "' #NAME?" });

    expect([errors, contents[0].options[0].en]).toEqual([[], '#NAME?']);
  });

  it('warns about a power that lost its superscript', async () => {
    expect((await parseRow({ option_a_en: '25 cm2' })).warnings).toEqual([
      { code: 'lost_superscript', row: 2, column: 'option_a_en', value: '25 cm2' },
    ]);
  });

  it('refuses a NUL, which PostgreSQL cannot store', async () => {
    expect((await parseRow({ option_a_en: 'a\0b' })).errors).toMatchObject([
      { code: 'damaged_text', value: 'a\uFFFDb' },
    ]);
  });

  it('refuses an option of 1,001 characters', async () => {
    expect((await parseRow({ option_a_en: 'a'.repeat(1001) })).errors).toMatchObject([
      { code: 'text_too_long' },
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    expect((await parseFile(`Title\n\n${FILE}Next?,a,b,c,d,1,x`)).errors).toMatchObject([
      { row: 5 },
    ]);
  });
});

describe('passages, tables and figures', () => {
  it('gives the passage of the first row to the rest of its group', async () => {
    const { contents } = await parseFile(
      buildCsv([buildRow({ group: '1', passage_en: 'Text.' }), buildRow({ group: '1' })]),
    );

    expect(contents[1].stimulus).toEqual({ passage: { en: 'Text.' } });
  });

  it('refuses two passages in one group', async () => {
    const rows = ['One.', 'Two.'].map((passage) => buildRow({ group: '1', passage_en: passage }));

    expect((await parseFile(buildCsv(rows))).errors).toMatchObject([
      { code: 'group_mismatch', row: 3 },
    ]);
  });

  it('groups adjacent rows with one passage when there is no group column', async () => {
    const rows = ['One.', 'One.', 'Two.'].map((passage) => buildRow({ passage_en: passage }));

    expect((await parseFile(buildCsv(rows))).groupLabels).toEqual(['rows-1', 'rows-1', undefined]);
  });

  it('reads a table with an empty cell and a quoted bar', async () => {
    const { contents } = await parseRow({ table_en: 'x | "|x|"\n | 2' });

    expect(contents[0].stimulus.table).toEqual([
      [{ en: 'x' }, { en: '|x|' }],
      [{ en: '' }, { en: '2' }],
    ]);
  });

  it('accepts a figure of plain shapes', async () => {
    const svg = wrapSvg(
      '<g stroke="currentColor"><path d="M0,0h9z"/><text x="1" y="9">A &lt; B</text></g>',
    );

    expect((await parseRow({ figure_svg: svg, figure_description_en: 'A line' })).errors).toEqual(
      [],
    );
  });

  it.each([
    wrapSvg('<script>alert(1)</script>'),
    wrapSvg('<image href="figure.png"/>'),
    wrapSvg('<circle r="5" onclick="run()"/>'),
    wrapSvg('<circle r="5" fill="url(#gradient)"/>'),
    wrapSvg('<circle r="5" fill="red"/>'),
    wrapSvg('<circle r="5" style="fill: none"/>'),
    wrapSvg('<g>'),
    `<!DOCTYPE svg [<!ENTITY a "b">]>${wrapSvg('')}`,
    '<svg><circle r="5"/></svg>',
  ])('refuses the figure %s', async (svg) => {
    expect(
      (await parseRow({ figure_svg: svg, figure_description_en: 'A shape' })).errors,
    ).toMatchObject([{ code: 'invalid_figure' }]);
  });
});
