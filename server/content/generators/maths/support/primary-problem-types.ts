import { range, sum } from 'es-toolkit';
import { formatFraction } from '../../number-format.js';
import type { ProblemType } from '../../problem-type.js';
import { formatCentimetres, formatSquareCentimetres } from '../../support/unit-formats.js';
import {
  createFractionProblem,
  createNumericProblem,
  labelStep,
} from '../../support/worked-problem.js';

export const PRIMARY_TOPIC_ID = 'primary-numbers-and-shapes';

const NONZERO_DIGITS = range(1, 10);

const problemTypes: ProblemType[] = [
  {
    id: 'place-value-difference',
    level: 'easy',
    generate(random) {
      const digits = random.sample(NONZERO_DIGITS, 5);
      const index = random.integer(0, 2);
      const [numeral, digit] = [digits.join(''), digits[index]];
      const placeValue = digit * 10 ** (4 - index);
      return createNumericProblem(random, {
        parameters: { numeral, digit },
        stem: {
          en: `What is the difference between the place value and the face value of ${digit} in ${numeral}?`,
          hi: `संख्या ${numeral} में ${digit} के स्थानीय मान और अंकित मान का अंतर कितना है?`,
        },
        answer: placeValue - digit,
        isSigned: true,
        mistakes: [
          placeValue / 10 - digit,
          placeValue,
          placeValue + digit,
          placeValue - 10 * digit,
          10 * placeValue - digit,
        ],
        steps: [
          labelStep('Place value', 'स्थानीय मान', placeValue),
          labelStep('Face value', 'अंकित मान', digit),
          labelStep('Difference', 'अंतर', `${placeValue} − ${digit} = ${placeValue - digit}`),
        ],
      });
    },
  },
  {
    id: 'unit-fraction-count',
    level: 'easy',
    generate(random) {
      const [whole, denominator, factor] = [
        random.integer(2, 7),
        random.integer(2, 4),
        random.integer(2, 3),
      ];
      const partCount = denominator * factor;
      const answer = whole * partCount + factor;
      return createNumericProblem(random, {
        parameters: { whole, denominator, partCount },
        stem: {
          en: `A ribbon is ${whole} 1/${denominator} m long. How many pieces of 1/${partCount} m each can be cut from it?`,
          hi: `एक फीता ${whole} 1/${denominator} मीटर लंबा है। इसमें से 1/${partCount} मीटर लंबे कितने टुकड़े काटे जा सकते हैं?`,
        },
        answer,
        mistakes: [
          whole * partCount + 1,
          whole * partCount,
          whole * denominator + 1,
          answer + partCount,
        ],
        steps: [
          `${whole} 1/${denominator} = ${whole * denominator + 1}/${denominator}`,
          labelStep(
            'Number of pieces',
            'टुकड़ों की संख्या',
            `${whole * denominator + 1}/${denominator} × ${partCount} = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'regrouped-number',
    level: 'medium',
    generate(random) {
      const counts = [random.integer(2, 9), ...range(3).map(() => random.integer(11, 29))];
      const [thousands, hundreds, tens, ones] = counts;
      const values = counts.map((count, index) => count * 10 ** (3 - index));
      const answer = sum(values);
      return createNumericProblem(random, {
        parameters: { counts },
        stem: {
          en: `Which number is ${thousands} thousands + ${hundreds} hundreds + ${tens} tens + ${ones} ones?`,
          hi: `${thousands} हजार + ${hundreds} सैकड़े + ${tens} दहाइयाँ + ${ones} इकाइयाँ किस संख्या के बराबर है?`,
        },
        answer,
        mistakes: random.shuffle([-1000, -100, -10, 100, 1000, 10]).map((error) => answer + error),
        steps: [
          `${thousands} × 1000 + ${hundreds} × 100 + ${tens} × 10 + ${ones}`,
          `= ${values.join(' + ')} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'reshaped-wire',
    level: 'medium',
    generate(random) {
      const [side, offset] = [random.integer(8, 20), random.integer(2, 6)];
      const [length, breadth] = [side + offset, side - offset];
      return createNumericProblem(random, {
        parameters: { length, breadth },
        stem: {
          en: `A wire forms a rectangle ${length} cm long and ${breadth} cm wide. It is bent again to form a square. What is the area of the square?`,
          hi: `एक तार से ${length} सेमी लंबा और ${breadth} सेमी चौड़ा आयत बना है। उसी तार को मोड़कर एक वर्ग बनाया जाता है। वर्ग का क्षेत्रफल कितना है?`,
        },
        answer: side ** 2,
        mistakes: [length * breadth, (side + 1) ** 2, (side - 1) ** 2, (side + 2) ** 2],
        format: formatSquareCentimetres,
        steps: [
          labelStep(
            'Length of the wire',
            'तार की लंबाई',
            `2 × (${length} + ${breadth}) = ${4 * side}`,
          ),
          labelStep('Side of the square', 'वर्ग की भुजा', `${4 * side} ÷ 4 = ${side}`),
          labelStep('Area', 'क्षेत्रफल', `${side} × ${side} = ${side ** 2}`),
        ],
      });
    },
  },
  {
    id: 'extreme-numbers',
    level: 'hard',
    generate(random) {
      const [a, b, c] = random.sample(NONZERO_DIGITS, 3).sort((p, q) => p - q);
      const digits = random.shuffle([0, a, b, c]);
      const [largest, smallest, leadingZero] = [
        [c, b, a, 0],
        [a, 0, b, c],
        [a, b, c],
      ].map((order) => Number(order.join('')));
      const answer = largest - smallest;
      return createNumericProblem(random, {
        parameters: { digits },
        stem: {
          en: `What is the difference between the largest and the smallest four-digit numbers that use each of the digits ${digits.join(', ')} once?`,
          hi: `अंकों ${digits.join(', ')} में से प्रत्येक का एक बार प्रयोग करके बनी चार अंकों की सबसे बड़ी और सबसे छोटी संख्या का अंतर कितना है?`,
        },
        answer,
        mistakes: [
          largest - leadingZero,
          largest - 10 * leadingZero,
          answer + 90,
          answer - 90,
          answer + 900,
        ],
        steps: [
          labelStep('Largest number', 'सबसे बड़ी संख्या', largest),
          labelStep(
            'Smallest number (it cannot start with 0)',
            'सबसे छोटी संख्या (यह 0 से शुरू नहीं हो सकती)',
            smallest,
          ),
          labelStep('Difference', 'अंतर', `${largest} − ${smallest} = ${answer}`),
        ],
      });
    },
  },
  {
    id: 'remaining-fraction',
    level: 'hard',
    generate(random) {
      const [p, q] = random.sample([3, 4, 5, 6, 8], 2);
      const answer = (p - 1) * (q - 1);
      return createFractionProblem(random, {
        parameters: { p, q },
        stem: {
          en: `A boy reads 1/${p} of a book on Monday and 1/${q} of the remaining pages on Tuesday. What fraction of the book is still unread?`,
          hi: `एक लड़का सोमवार को पुस्तक का 1/${p} भाग और मंगलवार को शेष पृष्ठों का 1/${q} भाग पढ़ता है। पुस्तक का कितना भाग पढ़ना बाकी है?`,
        },
        answer: [answer, p * q],
        upperBound: 1,
        mistakes: [
          [answer - 1, p * q],
          [p * q - answer, p * q],
          [p - 1, p],
          [p * q - 1, p * q],
        ],
        steps: [
          labelStep('Unread after Monday', 'सोमवार के बाद शेष भाग', `1 − 1/${p} = ${p - 1}/${p}`),
          labelStep(
            'Unread after Tuesday',
            'मंगलवार के बाद शेष भाग',
            `${p - 1}/${p} × ${q - 1}/${q} = ${formatFraction(answer, p * q)}`,
          ),
        ],
      });
    },
  },
  {
    id: 'page-digits',
    level: 'advanced',
    generate(random) {
      const pageCount = random.integer(112, 360);
      const digitCount = 189 + 3 * (pageCount - 99);
      return createNumericProblem(random, {
        parameters: { digitCount },
        stem: {
          en: `Numbering all the pages of a book from 1 takes ${digitCount} digits. How many pages does the book have?`,
          hi: `एक पुस्तक के सभी पृष्ठों पर 1 से शुरू करके पृष्ठ संख्या लिखने में कुल ${digitCount} अंक लगते हैं। पुस्तक में कितने पृष्ठ हैं?`,
        },
        answer: pageCount,
        mistakes: [
          pageCount + 1,
          digitCount / 3,
          pageCount - 9,
          pageCount + 3,
          pageCount - 1,
          pageCount + 10,
        ],
        steps: [
          labelStep('Digits on the first 99 pages', 'पहले 99 पृष्ठों के अंक', '9 × 1 + 90 × 2 = 189'),
          labelStep(
            'Three-digit pages',
            'तीन अंकों वाले पृष्ठ',
            `(${digitCount} − 189) ÷ 3 = ${pageCount - 99}`,
          ),
          labelStep('Total pages', 'कुल पृष्ठ', `99 + ${pageCount - 99} = ${pageCount}`),
        ],
      });
    },
  },
  {
    id: 'cut-square',
    level: 'advanced',
    generate(random) {
      const [stripCount, width] = [random.integer(3, 6), random.integer(2, 8)];
      const side = stripCount * width;
      const stripPerimeter = 2 * (side + width);
      return createNumericProblem(random, {
        parameters: { stripCount, stripPerimeter },
        stem: {
          en: `A square sheet is cut into ${stripCount} identical rectangular strips by cuts parallel to one side. Each strip has a perimeter of ${stripPerimeter} cm. What was the perimeter of the sheet?`,
          hi: `एक वर्गाकार कागज़ को एक भुजा के समांतर काटकर ${stripCount} एक जैसी आयताकार पट्टियाँ बनाई जाती हैं। प्रत्येक पट्टी का परिमाप ${stripPerimeter} सेमी है। कागज़ का परिमाप कितना था?`,
        },
        answer: 4 * side,
        mistakes: [2 * stripPerimeter, stripCount * stripPerimeter, 4 * (side - width), 3 * side],
        format: formatCentimetres,
        steps: [
          {
            en: `A strip of width x has length ${stripCount}x.`,
            hi: `पट्टी की चौड़ाई x हो, तो उसकी लंबाई ${stripCount}x होगी।`,
          },
          `2(x + ${stripCount}x) = ${stripPerimeter} ⇒ x = ${width}`,
          labelStep(
            'Perimeter of the sheet',
            'कागज़ का परिमाप',
            `4 × ${stripCount} × ${width} = ${4 * side}`,
          ),
        ],
      });
    },
  },
];

export const PRIMARY_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: PRIMARY_TOPIC_ID,
}));
