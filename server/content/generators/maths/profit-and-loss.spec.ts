import {
  applyChanges,
  verifyEquation,
  verifySignedEquation,
} from '../support/equation-verifiers.test-support.js';
import { isClose, parseRatio } from '../support/option-parsing.test-support.js';
import { verifyKeys } from '../verify-keys.test-support.js';
import generator from './profit-and-loss.js';

verifyKeys(generator, {
  'profit-percent': verifySignedEquation(({ cost, price }, percent) => [
    applyChanges(cost, percent),
    price,
  ]),
  'selling-price': verifyEquation(({ cost, profit }, price) => [(price / cost - 1) * 100, profit]),
  'single-discount': verifyEquation(({ marked, discount }, price) => [
    (1 - price / marked) * 100,
    discount,
  ]),
  'price-for-target-profit': verifyEquation(({ price, loss, profit }, target) => [
    target / (100 + profit),
    price / (100 - loss),
  ]),
  'successive-discounts': verifyEquation(({ first, second }, discount) => [
    applyChanges(500, -first, -second),
    applyChanges(500, -discount),
  ]),
  'article-counts': verifySignedEquation(({ boughtCount, soldCount }, percent) => [
    boughtCount * 10,
    soldCount * applyChanges(10, percent),
  ]),
  'markup-for-profit': verifyEquation(({ discount, profit }, markup) => [
    applyChanges(500, markup, -discount),
    applyChanges(500, profit),
  ]),
  'equal-selling-prices': verifyEquation(({ price, percent }, loss) => [
    (loss / (2 * price + loss)) * 100,
    percent ** 2 / 100,
  ]),
  'chain-of-sales': verifyEquation(({ first, loss, last, price }, cost) => [
    applyChanges(cost, first, -loss, last),
    price,
  ]),
  'false-weight': verifyEquation(({ markup, discount, grams }, profit) => [
    applyChanges(80, markup, -discount),
    applyChanges((80 * grams) / 1000, profit),
  ]),
  'changed-cost-and-price': verifyEquation(({ profit, saving, reduction, newProfit }, cost) => [
    applyChanges(cost, profit) - reduction,
    applyChanges(cost, -saving, newProfit),
  ]),
  'free-articles': ({ paidCount, freeCount, discount, profit }, option) => {
    const [cost, marked] = parseRatio(option);
    return isClose(
      applyChanges(paidCount * marked, -discount),
      applyChanges((paidCount + freeCount) * cost, profit),
    );
  },
});
