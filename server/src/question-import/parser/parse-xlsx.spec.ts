import { CFB, utils, write } from '@e965/xlsx';
import { parseFile } from './parse-file.test-support.js';

const HEADER = ['Question', 'A', 'B', 'C', 'D', 'Answer', 'Solution'];
const ROW = ['Which value?', 'FIRST', 'two', 'three', 'four', 'A', 'The first.'];

function buildWorkbook(sheets, merges = []) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!merges': merges }, name);
  }
  return write(workbook, { type: 'buffer', bookSST: true });
}

function buildWithOption(cell) {
  return buildWorkbook({ Sheet1: [HEADER, ROW.with(1, cell)] });
}

/** Returns the workbook with `edit` applied to the XML of its shared strings. */
function editSharedStrings(bytes, edit) {
  const archive = CFB.read(bytes, { type: 'buffer' });
  const path = '/xl/sharedStrings.xml';
  CFB.utils.cfb_add(
    archive,
    path,
    Buffer.from(edit(Buffer.from(CFB.find(archive, path).content).toString())),
  );
  return CFB.write(archive, { type: 'buffer', fileType: 'zip', compression: true });
}

function buildWithRuns(plainText, alignment, scriptText) {
  const runs = `<r><t>${plainText}</t></r><r><rPr><b/><vertAlign val="${alignment}"/></rPr><t>${scriptText}</t></r>`;
  return editSharedStrings(buildWithOption('FIRST'), (xml) => xml.replace('<t>FIRST</t>', runs));
}

async function readOption(bytes) {
  const { contents, errors } = await parseFile(bytes);
  return errors[0]?.code ?? contents[0].options[0].en;
}

describe('a workbook cell', () => {
  it.each([
    [{ t: 'n', v: 0.25, z: '0%' }, '25%'],
    [{ t: 'n', v: 1 / 3, z: '# ?/?' }, '1/3'],
    [{ t: 'n', v: 12.5, z: '0.00' }, '12.50'],
    [{ t: 'n', v: 0.1 + 0.2 }, '0.3'],
    [{ t: 'n', v: 123456789012 }, '123456789012'],
    [{ t: 'n', v: 0 }, '0'],
    [{ t: 'n', v: 6, f: '2*3' }, '6'],
    [{ t: 'b', v: true }, 'TRUE'],
    [{ t: 'n', v: 46447, z: 'd-mmm' }, 'date_cell'],
    [{ t: 'n', v: 0.1277, z: 'h:mm' }, 'date_cell'],
    [{ t: 'n', v: 1.2e17 }, 'rounded_number'],
    [{ t: 'e', v: 0x1d }, 'formula_error'],
  ])('%j reads as %s', async (cell, expected) => {
    expect(await readOption(buildWithOption(cell))).toBe(expected);
  });

  it.each([
    ['x', 'superscript', '2', 'x²'],
    ['a &lt; 10', 'superscript', '-3', 'a < 10⁻³'],
    ['CO', 'subscript', '2', 'CO₂'],
    ['21', 'superscript', 'st', '21st'],
    ['x', 'superscript', '1/2', 'lost_superscript'],
  ])('%s with the %s %s reads as %s', async (plainText, alignment, scriptText, expected) => {
    expect(await readOption(buildWithRuns(plainText, alignment, scriptText))).toBe(expected);
  });

  it('applies to every row that it is merged over', async () => {
    const rows = [
      ['Passage', ...HEADER],
      ['A passage.', ...ROW],
      [undefined, ...ROW],
    ];

    const { contents } = await parseFile(
      buildWorkbook({ Sheet1: rows }, [utils.decode_range('A2:A3')]),
    );

    expect(contents[1].stimulus).toEqual({ passage: { en: 'A passage.' } });
  });
});

describe('a workbook', () => {
  it('is read from every sheet that has a header', async () => {
    const sheets = {
      Notes: [['Read me']],
      One: [HEADER, ROW],
      Two: [['Title'], [], HEADER, ROW.with(5, 1)],
    };

    const { contents, errors, warnings } = await parseFile(buildWorkbook(sheets));

    expect(contents).toHaveLength(2);
    expect(errors).toEqual([
      { code: 'numeric_key', sheet: 'Two', row: 4, column: 'Answer', value: '1' },
    ]);
    expect(warnings).toEqual([{ code: 'sheet_skipped', sheet: 'Notes' }]);
  });

  it('is refused when it unpacks to over 50 MB', async () => {
    const bytes = editSharedStrings(
      buildWithOption('FIRST'),
      (xml) => xml + ' '.repeat(50 * 1024 * 1024),
    );

    expect(bytes.length).toBeLessThan(1024 * 1024);
    expect((await parseFile(bytes)).errors).toEqual([{ code: 'file_too_large' }]);
  });

  it('is refused when an entry is larger than the archive declares', async () => {
    const bytes = editSharedStrings(buildWithOption('FIRST'), (xml) => xml);
    // In a central directory record, the unpacked size is 22 bytes before the file name.
    bytes.writeUInt32LE(10, bytes.lastIndexOf('xl/sharedStrings.xml') - 22);

    expect((await parseFile(bytes)).errors).toEqual([{ code: 'unsupported_format' }]);
  });

  it('is refused when it is truncated', async () => {
    expect((await parseFile(buildWithOption('FIRST').subarray(0, 2000))).errors).toEqual([
      { code: 'unsupported_format' },
    ]);
  });
});
