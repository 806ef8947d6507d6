import type { ProblemType } from '../../problem-type.js';
import { drawCoprimes, drawMultiple, getLcm, reduceRatio } from '../../support/integer-math.js';
import { buildChoices } from '../../support/numeric-choices.js';
import { formatLitres } from '../../support/unit-formats.js';
import { formatSuperscript } from './arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './bilingual-template.js';
import { buildRatioChoices } from './ratio-choices.js';

export const MIXTURE_PROBLEM_TYPES: ProblemType[] = [
  {
    id: 'added-water',
    level: 'hard',
    generate(random) {
      const [b, a] = drawCoprimes(random, 2, 2, 9);
      const [c, d] = random.shuffle(drawCoprimes(random, 2, 2, 7));
      const unit = random.integer(4, 15);
      const [total, milk, water] = [(a + b) * unit, a * unit, b * unit];
      const added = (milk * d) / c - water;
      if (added < 4 || added > total || a === c) return undefined;
      return {
        parameters: { a, b, c, d, total },
        ...buildChoices(
          random,
          added,
          [(total * d) / (c + d) - water, added + water],
          formatLitres,
        ),
        stem: {
          en: formatEn`A mixture of ${total} litres has milk and water in the ratio ${a} : ${b}. How much water must be added to make the ratio of milk to water ${c} : ${d}?`,
          hi: formatHi`${total} लीटर मिश्रण में दूध और पानी का अनुपात ${a} : ${b} है। इसमें कितना पानी और मिलाया जाए कि दूध और पानी का अनुपात ${c} : ${d} हो जाए?`,
        },
        solution: formatSteps`
          [Milk|दूध] = ${formatLitres(milk)}; [water|पानी] = ${formatLitres(water)}
          [The milk is unchanged, so water needed|दूध की मात्रा नहीं बदलती, अतः आवश्यक पानी] = ${milk} × ${d}/${c} = ${added + water}
          [Water to add|मिलाया जाने वाला पानी] = ${added + water} − ${water} = ${formatLitres(added)}`,
      };
    },
  },
  {
    id: 'alligation-with-profit',
    level: 'hard',
    generate(random) {
      const cost = drawMultiple(random, 20, 160, 400);
      const profit = random.pick([10, 15, 20, 25]);
      const [below, above] = random.sample([8, 10, 12, 15, 20, 24, 25, 30, 36, 40], 2);
      const [cheap, dear, price] = [cost - below, cost + above, (cost * (100 + profit)) / 100];
      const [p, q] = reduceRatio([above, below]);
      if (p + q > 13) return undefined;
      return {
        parameters: { cheap, dear, price, profit },
        ...buildRatioChoices(
          [p, q],
          [
            [q, p],
            [p + 1, q + 2],
            [q + 2, p + 1],
          ],
        ),
        stem: {
          en: formatEn`In what ratio must tea costing ₹${cheap} per kg be mixed with tea costing ₹${dear} per kg so that selling the mixture at ₹${price} per kg gives a profit of ${profit}%?`,
          hi: formatHi`₹${cheap} प्रति किग्रा वाली चाय को ₹${dear} प्रति किग्रा वाली चाय के साथ किस अनुपात में मिलाया जाए कि मिश्रण को ₹${price} प्रति किग्रा बेचने पर ${profit}% लाभ हो?`,
        },
        solution: formatSteps`
          [Cost price of the mixture|मिश्रण का क्रय मूल्य] = ${price} × 100/${100 + profit} = ₹${cost}
          [By alligation, cheaper : dearer|मिश्रण के नियम से, सस्ती : महँगी] = (${dear} − ${cost}) : (${cost} − ${cheap}) = ${p} : ${q}
          [Use the cost price of the mixture here, not its selling price.|इस नियम में मिश्रण का क्रय मूल्य लिया जाता है, विक्रय मूल्य नहीं।]`,
      };
    },
  },
  {
    id: 'repeated-replacement',
    level: 'advanced',
    generate(random) {
      const partCount = random.pick([4, 5, 6, 8, 10]);
      const [roundCount, drawn] = [random.integer(2, 3), random.integer(4, 30)];
      const [milk, whole] = [(partCount - 1) ** roundCount, partCount ** roundCount];
      const volume = partCount * drawn;
      return {
        parameters: { drawn, roundCount, milk, water: whole - milk },
        ...buildChoices(random, volume, [volume - drawn, volume + drawn], formatLitres, {
          step: partCount * 2,
          min: drawn,
        }),
        stem: {
          en: formatEn`From a drum full of pure milk, ${drawn} litres are drawn off and replaced with water. This is done ${roundCount} times in all, after which milk and water are in the ratio ${milk} : ${whole - milk}. What is the capacity of the drum?`,
          hi: formatHi`शुद्ध दूध से भरे एक ड्रम में से ${drawn} लीटर निकालकर उतना ही पानी भर दिया जाता है। यह प्रक्रिया कुल ${roundCount} बार करने के बाद दूध और पानी का अनुपात ${milk} : ${whole - milk} हो जाता है। ड्रम की धारिता कितनी है?`,
        },
        solution: formatSteps`
          [Share of milk left|शेष दूध का भाग] = ${milk}/(${milk} + ${whole - milk}) = (${partCount - 1}/${partCount})${formatSuperscript(roundCount)}
          [So each round removes 1/${partCount} of the drum.|अतः हर बार ड्रम का 1/${partCount} भाग निकाला जाता है।]
          [Capacity|धारिता] = ${drawn} × ${partCount} = ${formatLitres(volume)}`,
      };
    },
  },
  {
    id: 'two-alloys',
    level: 'advanced',
    generate(random) {
      const [b, a] = drawCoprimes(random, 2, 1, 7);
      const [c, d] = drawCoprimes(random, 2, 1, 7);
      const [p, q] = random.shuffle(drawCoprimes(random, 2, 1, 9));
      const [e, f] = reduceRatio([
        p * a * (c + d) + q * c * (a + b),
        p * b * (c + d) + q * d * (a + b),
      ]);
      const common = getLcm(a + b, c + d, e + f);
      const [first, second, target] = [a / (a + b), c / (c + d), e / (e + f)].map((share) =>
        Math.round(share * common),
      );
      if (e + f > 20 || a + b === c + d) return undefined;
      const [m, n] = [p * (c + d), q * (a + b)];
      return {
        parameters: { a, b, c, d, e, f },
        ...buildRatioChoices(
          [p, q],
          [
            [q, p],
            [m, n],
            [n, m],
            [p + 1, q + 1],
          ],
        ),
        stem: {
          en: formatEn`Alloys X and Y contain copper and zinc in the ratios ${a} : ${b} and ${c} : ${d} respectively. In what ratio by weight must X and Y be melted together to get copper and zinc in the ratio ${e} : ${f}?`,
          hi: formatHi`मिश्रधातुओं X और Y में ताँबे और जस्ते का अनुपात क्रमशः ${a} : ${b} और ${c} : ${d} है। X और Y को भार के किस अनुपात में मिलाया जाए कि नई मिश्रधातु में ताँबे और जस्ते का अनुपात ${e} : ${f} हो?`,
        },
        solution: formatSteps`
          [Share of copper|ताँबे का भाग]: X = ${first}/${common}; Y = ${second}/${common}; [new alloy|नई मिश्रधातु] = ${target}/${common}
          [By alligation,|मिश्रण के नियम से,] X : Y = (${target} − ${second}) : (${first} − ${target}) = ${p} : ${q}`,
      };
    },
  },
];
