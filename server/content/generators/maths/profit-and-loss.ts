import { formatPercent, formatRupees, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { drawAscending, drawMultiple, getLcm, reduceRatio } from '../support/integer-math.js';
import { buildChoices, buildSignedChoices } from '../support/numeric-choices.js';
import { formatProfit } from './support/arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { buildRatioChoices } from './support/ratio-choices.js';
import { GOODS, NAMES } from './support/word-problem-nouns.js';

const problemTypes: ProblemType[] = [
  {
    id: 'profit-percent',
    level: 'easy',
    generate(random) {
      const [name, goods] = [random.pick(NAMES), random.pick(GOODS)];
      const cost = drawMultiple(random, 100, 400, 2500);
      const percent = random.pick([-25, -20, -15, -12, -10, 8, 10, 12, 15, 20, 25, 30]);
      const price = (cost * (100 + percent)) / 100;
      const difference = Math.abs(price - cost);
      return {
        parameters: { cost, price },
        ...buildSignedChoices(percent, [(difference * 100) / price], formatProfit),
        stem: {
          en: formatEn`${name} bought a ${goods} for ₹${cost} and sold it for ₹${price}. Find the profit or loss percentage.`,
          hi: formatHi`${name} ने एक ${goods} ₹${cost} में खरीदा और ₹${price} में बेच दिया। लाभ या हानि प्रतिशत ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          ${percent > 0 ? '[Profit|लाभ]' : '[Loss|हानि]'} = ${Math.max(price, cost)} − ${Math.min(price, cost)} = ₹${difference}
          ${difference} ÷ ${cost} × 100 = ${formatProfit(percent)}
          [The percentage is always taken on the cost price.|प्रतिशत सदैव क्रय मूल्य पर निकाला जाता है।]`,
      };
    },
  },
  {
    id: 'selling-price',
    level: 'easy',
    generate(random) {
      const goods = random.pick(GOODS);
      const cost = drawMultiple(random, 20, 400, 2400);
      const profit = drawMultiple(random, 5, 10, 40);
      const gain = (cost * profit) / 100;
      return {
        parameters: { cost, profit },
        ...buildChoices(random, cost + gain, [cost - gain], formatRupees, {
          step: cost / 20,
        }),
        stem: {
          en: formatEn`The cost price of a ${goods} is ₹${cost}. At what price should it be sold to earn a profit of ${profit}%?`,
          hi: formatHi`एक ${goods} का क्रय मूल्य ₹${cost} है। ${profit}% लाभ कमाने के लिए इसे किस मूल्य पर बेचना चाहिए?`,
        },
        solution: formatSteps`
          [Profit|लाभ] = ${cost} × ${profit}/100 = ₹${gain}
          [Selling price|विक्रय मूल्य] = ${cost} + ${gain} = ₹${cost + gain}`,
      };
    },
  },
  {
    id: 'single-discount',
    level: 'easy',
    generate(random) {
      const goods = random.pick(GOODS);
      const marked = drawMultiple(random, 100, 500, 3000);
      const discount = random.pick([8, 10, 12, 15, 18, 20, 25, 30, 35]);
      const reduction = (marked * discount) / 100;
      return {
        parameters: { marked, discount },
        ...buildChoices(random, marked - reduction, [marked - discount, reduction], formatRupees, {
          step: marked / 20,
          max: marked,
        }),
        stem: {
          en: formatEn`The marked price of a ${goods} is ₹${marked}. What is its selling price after a discount of ${discount}%?`,
          hi: formatHi`एक ${goods} का अंकित मूल्य ₹${marked} है। ${discount}% की छूट के बाद इसका विक्रय मूल्य कितना होगा?`,
        },
        solution: formatSteps`
          [Discount|छूट] = ${marked} × ${discount}/100 = ₹${reduction}
          [Selling price|विक्रय मूल्य] = ${marked} − ${reduction} = ₹${marked - reduction}`,
      };
    },
  },
  {
    id: 'price-for-target-profit',
    level: 'medium',
    generate(random) {
      const goods = random.pick(GOODS);
      const cost = drawMultiple(random, 100, 500, 3000);
      const [loss, profit] = random.sample([5, 8, 10, 12, 15, 20, 25], 2);
      const [price, target] = [(cost * (100 - loss)) / 100, (cost * (100 + profit)) / 100];
      return {
        parameters: { price, loss, profit },
        ...buildChoices(
          random,
          target,
          [(price * (100 + loss + profit)) / 100, (price * (100 + profit)) / 100, cost],
          formatRupees,
          { min: price },
        ),
        stem: {
          en: formatEn`Selling a ${goods} for ₹${price} causes a loss of ${loss}%. At what price should it be sold to gain ${profit}%?`,
          hi: formatHi`एक ${goods} को ₹${price} में बेचने पर ${loss}% की हानि होती है। ${profit}% लाभ के लिए इसे किस मूल्य पर बेचना चाहिए?`,
        },
        solution: formatSteps`
          [Cost price|क्रय मूल्य] = ${price} × 100/${100 - loss} = ₹${cost}
          [Required selling price|अभीष्ट विक्रय मूल्य] = ${cost} × ${100 + profit}/100 = ₹${target}`,
      };
    },
  },
  {
    id: 'successive-discounts',
    level: 'medium',
    generate(random) {
      const [first, second] = random.sample([5, 10, 12, 15, 20, 25, 30, 40], 2);
      const overlap = (first * second) / 100;
      const discount = first + second - overlap;
      return {
        parameters: { first, second },
        ...buildChoices(
          random,
          discount,
          [first + second, first + second + overlap],
          formatPercent,
          { decimalCount: 2, step: 1 },
        ),
        stem: {
          en: formatEn`Which single discount is equivalent to two successive discounts of ${first}% and ${second}%?`,
          hi: formatHi`${first}% और ${second}% की दो क्रमिक छूटों के समतुल्य एकल छूट कितनी है?`,
        },
        solution: formatSteps`
          [Equivalent discount|समतुल्य छूट] = ${first} + ${second} − (${first} × ${second})/100
          = ${first + second} − ${overlap} = ${discount}%
          [The second discount applies to the reduced price, so the two do not simply add up.|दूसरी छूट घटे हुए मूल्य पर मिलती है, इसलिए दोनों छूटें सीधे नहीं जुड़तीं।]`,
      };
    },
  },
  {
    id: 'article-counts',
    level: 'medium',
    generate(random) {
      const soldCount = random.pick([8, 10, 12, 15, 16, 20, 24, 25, 30, 40]);
      const boughtCount = soldCount + random.pick([-6, -5, -4, -3, -2, 2, 3, 4, 5, 6]);
      const percent = ((boughtCount - soldCount) * 100) / soldCount;
      if (Math.abs(percent) > 50) return undefined;
      return {
        parameters: { boughtCount, soldCount },
        ...buildSignedChoices(percent, [(percent * soldCount) / boughtCount], formatProfit),
        stem: {
          en: formatEn`The cost price of ${boughtCount} pens equals the selling price of ${soldCount} pens. Find the profit or loss percentage.`,
          hi: formatHi`${boughtCount} कलमों का क्रय मूल्य ${soldCount} कलमों के विक्रय मूल्य के बराबर है। लाभ या हानि प्रतिशत ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          [Cost price : selling price|क्रय मूल्य : विक्रय मूल्य] = ${soldCount} : ${boughtCount}
          (${boughtCount} − ${soldCount}) ÷ ${soldCount} × 100 = ${percent}%, [that is,|अर्थात्] ${formatProfit(percent)}`,
      };
    },
  },
  {
    id: 'markup-for-profit',
    level: 'hard',
    generate(random) {
      const discount = random.pick([4, 5, 10, 12, 15, 16, 20, 25, 30]);
      const profit = random.integer(5, 40);
      const markup = ((100 + profit) * 100) / (100 - discount) - 100;
      if (!isExact(markup)) return undefined;
      return {
        parameters: { discount, profit },
        ...buildChoices(
          random,
          markup,
          [profit + discount, profit + discount + (profit * discount) / 100],
          formatPercent,
          { min: profit },
        ),
        stem: {
          en: formatEn`By what percentage above the cost price must a trader mark the goods to gain ${profit}% after allowing a discount of ${discount}%?`,
          hi: formatHi`एक व्यापारी अपने माल पर क्रय मूल्य से कितने प्रतिशत अधिक मूल्य अंकित करे कि ${discount}% की छूट देने के बाद भी उसे ${profit}% लाभ हो?`,
        },
        solution: formatSteps`
          [Let cost price|माना क्रय मूल्य] = ₹100; [selling price|विक्रय मूल्य] = ₹${100 + profit}
          [Marked price|अंकित मूल्य] = ${100 + profit} × 100/${100 - discount} = ₹${100 + markup}
          [This is ${markup}% above the cost price.|यह क्रय मूल्य से ${markup}% अधिक है।]`,
      };
    },
  },
  {
    id: 'equal-selling-prices',
    level: 'hard',
    generate(random) {
      const percent = random.pick([10, 15, 20, 25, 30]);
      const price = drawMultiple(random, getLcm(100 + percent, 100 - percent) / 5, 900, 24000);
      const [firstCost, secondCost] = [
        (price * 100) / (100 + percent),
        (price * 100) / (100 - percent),
      ];
      const loss = firstCost + secondCost - 2 * price;
      return {
        parameters: { price, percent },
        ...buildChoices(
          random,
          loss,
          [(2 * price * percent ** 2) / 10000, loss / 2, loss * 2],
          formatRupees,
        ),
        stem: {
          en: formatEn`A dealer sold two watches for ₹${price} each, one at a profit of ${percent}% and the other at a loss of ${percent}%. What was the overall loss?`,
          hi: formatHi`एक विक्रेता ने दो घड़ियों में से प्रत्येक को ₹${price} में बेचा। एक पर उसे ${percent}% लाभ और दूसरी पर ${percent}% हानि हुई। उसे कुल कितनी हानि हुई?`,
        },
        solution: formatSteps`
          [First cost price|पहला क्रय मूल्य] = ${price} × 100/${100 + percent} = ₹${firstCost}
          [Second cost price|दूसरा क्रय मूल्य] = ${price} × 100/${100 - percent} = ₹${secondCost}
          [Loss|हानि] = ${firstCost + secondCost} − ${2 * price} = ₹${loss}`,
      };
    },
  },
  {
    id: 'chain-of-sales',
    level: 'hard',
    generate(random) {
      const cost = drawMultiple(random, 400, 2000, 12000);
      const [first, loss, last] = random.sample([5, 10, 15, 20, 25, 30], 3);
      const price = (cost * (100 + first) * (100 - loss) * (100 + last)) / 100 ** 3;
      if (!isExact(price)) return undefined;
      return {
        parameters: { first, loss, last, price },
        ...buildChoices(
          random,
          cost,
          [(price * 100) / (100 + first - loss + last), (cost * (100 + first)) / 100],
          formatRupees,
        ),
        stem: {
          en: formatEn`A sold a bicycle to B at a profit of ${first}%, B sold it to C at a loss of ${loss}%, and C sold it to D at a profit of ${last}%. If D paid ₹${price}, how much did it cost A?`,
          hi: formatHi`A ने एक साइकिल B को ${first}% लाभ पर, B ने C को ${loss}% हानि पर और C ने D को ${last}% लाभ पर बेची। यदि D ने ₹${price} दिए, तो A ने इसे कितने में खरीदा था?`,
        },
        solution: formatSteps`
          [Let A's cost price|माना A का क्रय मूल्य] = x
          x × ${(100 + first) / 100} × ${(100 - loss) / 100} × ${(100 + last) / 100} = ${price}
          x = ${price} × 100/${100 + first} × 100/${100 - loss} × 100/${100 + last} = ₹${cost}`,
      };
    },
  },
  {
    id: 'false-weight',
    level: 'advanced',
    generate(random) {
      const markup = drawMultiple(random, 5, 10, 50);
      const discount = random.pick([5, 10, 12, 15, 16, 20]);
      const grams = random.pick([750, 800, 840, 850, 875, 900, 950]);
      const revenue = ((100 + markup) * (100 - discount)) / 10;
      const profit = ((revenue - grams) * 100) / grams;
      if (!isExact(revenue)) return undefined;
      return {
        parameters: { markup, discount, grams },
        ...buildChoices(
          random,
          profit,
          [(revenue - grams) / 10, markup - discount + (1000 - grams) / 10, revenue / 10 - 100],
          formatPercent,
          { decimalCount: 1 },
        ),
        stem: {
          en: formatEn`A dishonest grocer marks pulses ${markup}% above the cost price, allows a discount of ${discount}%, and gives only ${grams} g in place of 1 kg. What is the actual profit percentage?`,
          hi: formatHi`एक बेईमान दुकानदार दाल पर क्रय मूल्य से ${markup}% अधिक मूल्य अंकित करता है, ${discount}% की छूट देता है और 1 किग्रा के स्थान पर केवल ${grams} ग्राम तौलता है। उसका वास्तविक लाभ प्रतिशत कितना है?`,
        },
        solution: formatSteps`
          [Let the cost be ₹1 a gram. The pulses given cost ₹${grams}.|माना क्रय मूल्य ₹1 प्रति ग्राम है। दी गई दाल की लागत ₹${grams} है।]
          [Amount received|प्राप्त राशि] = ${1000} × ${100 + markup}/100 × ${100 - discount}/100 = ₹${revenue}
          [Profit|लाभ] = (${revenue} − ${grams}) ÷ ${grams} × 100 = ${profit}%`,
      };
    },
  },
  {
    id: 'changed-cost-and-price',
    level: 'advanced',
    generate(random) {
      const goods = random.pick(GOODS);
      const cost = drawMultiple(random, 100, 500, 4000);
      const [profit, newProfit] = drawAscending(random, 2, 2, 8).map((value) => value * 5);
      const saving = random.pick([10, 20, 25]);
      const newPercent = ((100 - saving) * (100 + newProfit)) / 100;
      const gap = 100 + profit - newPercent;
      const reduction = (cost * gap) / 100;
      if (gap < 2 || !isExact(reduction)) return undefined;
      return {
        parameters: { profit, saving, reduction, newProfit },
        ...buildChoices(
          random,
          cost,
          [
            (cost * (100 - saving)) / 100,
            (cost * (100 + profit)) / 100,
            (reduction * 100) / (newProfit - profit),
          ],
          formatRupees,
        ),
        stem: {
          en: formatEn`A shopkeeper sold a ${goods} at a profit of ${profit}%. Had it been bought for ${saving}% less and sold for ₹${reduction} less, the profit would have been ${newProfit}%. What was its cost price?`,
          hi: formatHi`एक दुकानदार ने एक ${goods} ${profit}% लाभ पर बेचा। यदि उसने इसे ${saving}% कम में खरीदा होता और ₹${reduction} कम में बेचा होता, तो उसे ${newProfit}% लाभ होता। इसका क्रय मूल्य कितना था?`,
        },
        solution: formatSteps`
          [Let cost price|माना क्रय मूल्य] = 100x; [selling price|विक्रय मूल्य] = ${100 + profit}x
          [New selling price|नया विक्रय मूल्य] = ${100 - saving}x × ${100 + newProfit}/100 = ${newPercent}x
          ${100 + profit}x − ${newPercent}x = ${reduction} ⇒ x = ${cost / 100}
          [Cost price|क्रय मूल्य] = ₹${cost}`,
      };
    },
  },
  {
    id: 'free-articles',
    level: 'advanced',
    generate(random) {
      const paidCount = random.integer(4, 15);
      const freeCount = random.integer(2, 3);
      const discount = random.pick([4, 10, 16, 20, 25]);
      const profit = random.pick([8, 12, 20, 25, 26, 35, 40]);
      const totalCount = paidCount + freeCount;
      const [cost, marked] = reduceRatio([
        paidCount * (100 - discount),
        totalCount * (100 + profit),
      ]);
      if (marked > 40) return undefined;
      return {
        parameters: { paidCount, freeCount, discount, profit },
        ...buildRatioChoices(
          [cost, marked],
          [
            [100 - discount, 100 + profit],
            [paidCount * 100, totalCount * (100 + profit)],
            [(paidCount - freeCount) * (100 - discount), paidCount * (100 + profit)],
            [cost + 2, marked],
            [cost - 2, marked],
          ],
        ),
        stem: {
          en: formatEn`A shop allows a discount of ${discount}% on the marked price of soap bars, gives ${freeCount} bars free with every ${paidCount} bought, and still gains ${profit}%. What is the ratio of the cost price to the marked price of a bar?`,
          hi: formatHi`एक दुकानदार साबुन के अंकित मूल्य पर ${discount}% की छूट देता है और प्रत्येक ${paidCount} साबुन की खरीद पर ${freeCount} साबुन मुफ़्त देता है। फिर भी उसे ${profit}% लाभ होता है। एक साबुन के क्रय मूल्य और अंकित मूल्य का अनुपात क्या है?`,
        },
        solution: formatSteps`
          [Let cost price = C and marked price = M.|माना क्रय मूल्य = C और अंकित मूल्य = M]
          [The customer pays for ${paidCount} bars and gets ${totalCount}.|ग्राहक ${paidCount} साबुन का मूल्य देकर ${totalCount} साबुन पाता है।]
          ${paidCount} × M × ${100 - discount}/100 = ${totalCount} × C × ${100 + profit}/100
          C : M = ${paidCount * (100 - discount)} : ${totalCount * (100 + profit)} = ${cost} : ${marked}`,
      };
    },
  },
];

const title = { en: 'Profit and Loss', hi: 'लाभ और हानि' };

export default {
  id: 'profit-and-loss',
  subjectId: 'maths',
  title,
  topics: [{ id: 'profit-and-loss', title }],
  problemTypes,
} satisfies ChapterGenerator;
