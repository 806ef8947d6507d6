import { memoize, range, sumBy } from 'es-toolkit';
import {
  isClose,
  matchesRatio,
  parseNumber,
  parseNumbers,
} from '../../support/option-parsing.test-support.js';
import { verifyKeys } from '../../verify-keys.test-support.js';

/** Whether a candidate row agrees with the numbers printed in one cell. */
const CELL_CHECKS = {
  first: ({ first }, [value]) => first === value,
  second: ({ second }, [value]) => second === value,
  total: ({ total }, [value]) => total === value,
  difference: ({ first, second }, [value]) => second + value === first,
  percent: ({ first, total }, [value]) => total * value === 100 * first,
  ratio: ({ first, second }, [left, right]) => first * right === second * left,
  share: ({ total, grandTotal }, [value]) => grandTotal * value === 100 * total,
  angle: ({ total, grandTotal }, [value]) => grandTotal * value === 360 * total,
  cumulative: ({ total, previousSum }, [value]) => previousSum + total === value,
};

function findRow(cells, grandTotal, previousSum) {
  for (let total = 10; total <= 1000; total += 10) {
    for (let first = 1; first < total; first++) {
      const row = { first, second: total - first, total, grandTotal, previousSum };
      if (cells.every(([measure, numbers]) => CELL_CHECKS[measure](row, numbers))) return row;
    }
  }
  throw new Error(`No row matches cells ${JSON.stringify(cells)}`);
}

/** Recovers the rows from the printed columns by exhaustive search. */
const recoverRows = memoize((json: string) => {
  const { columns, grandTotal } = JSON.parse(json);
  const rows: any[] = [];
  for (const index of range(5)) {
    const cells = Object.keys(columns).map((measure) => [
      measure,
      parseNumbers(columns[measure][index]),
    ]);
    rows.push(
      findRow(
        cells,
        grandTotal,
        sumBy(rows, (row) => row.total),
      ),
    );
  }
  return rows;
});

function verifyOption({ kind, quantities, columns, grandTotal, increase, decrease }, optionText) {
  const rows = recoverRows(JSON.stringify({ columns, grandTotal }));
  const [x, y] = quantities.map(({ part, indexes }) =>
    sumBy(indexes, (index: number) => rows[index][part]),
  );
  if (kind === 'ratio') return matchesRatio(optionText, [x, y]);
  const value = parseNumber(optionText);
  return {
    sum: value === x,
    average: value * quantities[0].indexes.length === x,
    difference: x + value === y || y + value === x,
    percentage: isClose((y * value) / 100, x),
    change: isClose(y + (Math.sign(x - y) * y * value) / 100, x),
    projection: isClose(value - x - y, (x * increase - y * decrease) / 100),
  }[kind];
}

export function verifyDataKeys(generator) {
  verifyKeys(
    generator,
    Object.fromEntries(generator.problemTypes.map(({ id }) => [id, verifyOption])),
  );
}
