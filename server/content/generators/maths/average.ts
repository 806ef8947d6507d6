import { sum } from 'es-toolkit';
import { formatNumber, formatRupees, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { joinList } from '../support/bilingual-text.js';
import { drawAscending, drawMultiple, reduceRatio } from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatKilograms, formatYears } from '../support/unit-formats.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';

const problemTypes: ProblemType[] = [
  {
    id: 'list-average',
    level: 'easy',
    generate(random) {
      const values = random.shuffle(drawAscending(random, random.integer(5, 6), 24, 96));
      const [total, count, list] = [sum(values), values.length, joinList(values)];
      return {
        parameters: { values },
        ...buildChoices(
          random,
          total / count,
          [total / (count - 1), (Math.min(...values) + Math.max(...values)) / 2],
          formatNumber,
          { step: 2 },
        ),
        stem: random.pick([
          { en: formatEn`Find the average of ${list}.`, hi: formatHi`${list} का औसत ज्ञात कीजिए।` },
          {
            en: formatEn`A student scored ${list} marks in ${count} subjects. What is the average score?`,
            hi: formatHi`एक विद्यार्थी ने ${count} विषयों में ${list} अंक प्राप्त किए। उसके औसत अंक कितने हैं?`,
          },
        ]),
        solution: formatSteps`
          [Sum|योग] = ${values.join(' + ')} = ${total}
          [Average|औसत] = ${total} ÷ ${count} = ${total / count}`,
      };
    },
  },
  {
    id: 'missing-value',
    level: 'easy',
    generate(random) {
      const [missing, ...values] = random.shuffle(drawAscending(random, 5, 12, 70));
      const knownSum = sum(values);
      const average = (knownSum + missing) / 5;
      if (!isExact(average)) return undefined;
      return {
        parameters: { values, average },
        ...buildChoices(random, missing, [average, knownSum / 4]),
        stem: {
          en: formatEn`The average of ${values.join(', ')} and x is ${average}. Find x.`,
          hi: formatHi`${values.join(', ')} और x का औसत ${average} है। x का मान ज्ञात कीजिए।`,
        },
        solution: formatSteps`
          [Sum of all the numbers|सभी संख्याओं का योग] = 5 × ${average} = ${5 * average}
          x = ${5 * average} − (${values.join(' + ')}) = ${missing}`,
      };
    },
  },
  {
    id: 'consecutive-numbers',
    level: 'easy',
    generate(random) {
      const [count, average] = [random.pick([5, 7, 9]), random.integer(21, 98)];
      const parity = average % 2 === 0 ? { en: 'even', hi: 'सम' } : { en: 'odd', hi: 'विषम' };
      const sideCount = (count - 1) / 2;
      const largest = average + 2 * sideCount;
      return {
        parameters: { count, average },
        ...buildChoices(random, largest, [average - 2 * sideCount], formatNumber, { step: 2 }),
        stem: {
          en: formatEn`The average of ${count} consecutive ${parity} numbers is ${average}. Which is the largest of them?`,
          hi: formatHi`${count} क्रमागत ${parity} संख्याओं का औसत ${average} है। इनमें सबसे बड़ी संख्या कौन-सी है?`,
        },
        solution: formatSteps`
          [The average is the middle number, and ${sideCount} numbers follow it.|औसत ही बीच की संख्या है और उसके बाद ${sideCount} संख्याएँ हैं।]
          [Largest number|सबसे बड़ी संख्या] = ${average} + ${sideCount} × 2 = ${largest}`,
      };
    },
  },
  {
    id: 'replaced-member',
    level: 'medium',
    generate(random) {
      const [count, weight] = [random.pick([6, 8, 10, 12]), random.integer(45, 65)];
      const rise = random.pick([0.5, 1.5, 2, 2.5]);
      const gain = count * rise;
      return {
        parameters: { count, weight, rise },
        ...buildChoices(
          random,
          weight + gain,
          [weight + gain - rise, weight + gain + rise, weight - gain],
          formatKilograms,
          { step: 3 },
        ),
        stem: {
          en: formatEn`The average weight of ${count} players rises by ${rise} kg when a player weighing ${weight} kg is replaced by a new one. What is the weight of the new player?`,
          hi: formatHi`${count} खिलाड़ियों में से ${weight} किग्रा भार वाले खिलाड़ी के स्थान पर नया खिलाड़ी आने से औसत भार ${rise} किग्रा बढ़ जाता है। नए खिलाड़ी का भार कितना है?`,
        },
        solution: formatSteps`
          [Rise in total weight|कुल भार में वृद्धि] = ${count} × ${rise} = ${formatKilograms(gain)}
          [New player's weight|नए खिलाड़ी का भार] = ${weight} + ${gain} = ${formatKilograms(weight + gain)}`,
      };
    },
  },
  {
    id: 'combined-groups',
    level: 'medium',
    generate(random) {
      const [m, n] = random.sample([20, 24, 25, 30, 35, 36, 40, 45], 2);
      const [a, b] = [random.integer(48, 62), random.integer(68, 85)];
      const average = (m * a + n * b) / (m + n);
      return {
        parameters: { m, n, a, b },
        ...buildChoices(random, average, [(a + b) / 2, a + b - average], formatNumber, {
          decimalCount: 1,
          step: 1,
        }),
        stem: {
          en: formatEn`The ${m} students of section A average ${a} marks, and the ${n} students of section B average ${b} marks. What is the average of both sections together?`,
          hi: formatHi`सेक्शन A के ${m} विद्यार्थियों के औसत अंक ${a} और सेक्शन B के ${n} विद्यार्थियों के औसत अंक ${b} हैं। दोनों सेक्शनों का संयुक्त औसत कितना है?`,
        },
        solution: formatSteps`
          [Total marks|कुल अंक] = ${m} × ${a} + ${n} × ${b} = ${m * a + n * b}
          [Average|औसत] = ${m * a + n * b} ÷ ${m + n} = ${average}
          [The sections differ in size, so the mean of the two averages is wrong.|सेक्शनों में विद्यार्थियों की संख्या अलग-अलग है, इसलिए दोनों औसतों का सीधा औसत लेना गलत है।]`,
      };
    },
  },
  {
    id: 'teacher-age',
    level: 'medium',
    generate(random) {
      const [count, average, rise] = [
        random.integer(14, 39),
        random.integer(10, 16),
        random.integer(1, 2),
      ];
      const age = average + (count + 1) * rise;
      if (age > 58) return undefined;
      return {
        parameters: { count, average, rise },
        ...buildChoices(random, age, [age - rise], formatYears, { step: 2 }),
        stem: {
          en: formatEn`The average age of ${count} students is ${average} years. When their teacher is included, the average rises by ${formatYears(rise)}. What is the teacher's age?`,
          hi: formatHi`${count} विद्यार्थियों की औसत आयु ${average} वर्ष है। शिक्षक को शामिल करने पर औसत आयु ${rise} वर्ष बढ़ जाती है। शिक्षक की आयु कितनी है?`,
        },
        solution: formatSteps`
          [Total age with the teacher|शिक्षक सहित कुल आयु] = ${count + 1} × ${average + rise} = ${count * average + age}
          [Total age of the students|विद्यार्थियों की कुल आयु] = ${count} × ${average} = ${count * average}
          [Teacher's age|शिक्षक की आयु] = ${count * average + age} − ${count * average} = ${formatYears(age)}`,
      };
    },
  },
  {
    id: 'batting-average',
    level: 'hard',
    generate(random) {
      const [count, oldAverage, rise] = [
        random.integer(11, 24),
        random.integer(28, 55),
        random.integer(2, 4),
      ];
      const average = oldAverage + rise;
      const runs = average + count * rise;
      return {
        parameters: { count, runs, rise },
        ...buildChoices(random, average, [oldAverage], formatNumber, { step: rise }),
        stem: {
          en: formatEn`After ${count} innings, a batter scores ${runs} runs in the next innings, which raises the average per innings by ${rise} runs. What is the new average?`,
          hi: formatHi`एक बल्लेबाज़ ${count} पारियों के बाद अगली पारी में ${runs} रन बनाता है, जिससे उसका प्रति पारी औसत ${rise} रन बढ़ जाता है। उसका नया औसत कितना है?`,
        },
        solution: formatSteps`
          [Let the old average|माना पुराना औसत] = x
          ${count}x + ${runs} = ${count + 1}(x + ${rise}) ⇒ x = ${oldAverage}
          [New average|नया औसत] = ${oldAverage} + ${rise} = ${average}`,
      };
    },
  },
  {
    id: 'misread-entries',
    level: 'hard',
    generate(random) {
      const [count, average] = [random.pick([20, 25, 30, 40, 50]), random.integer(52, 74)];
      const [wrongA, rightA, wrongB, rightB] = random.shuffle(drawAscending(random, 4, 24, 96));
      const error = rightA + rightB - wrongA - wrongB;
      const shift = error / count;
      if (error === 0) return undefined;
      return {
        parameters: { count, average, wrongA, rightA, wrongB, rightB },
        ...buildChoices(
          random,
          average + shift,
          [average - shift, average + (rightA - wrongA) / count],
          formatNumber,
          { decimalCount: 1, step: isExact(shift) ? 1 : 0.4 },
        ),
        stem: {
          en: formatEn`The average marks of ${count} students were calculated as ${average}. It was later found that ${rightA} had been entered as ${wrongA}, and ${rightB} as ${wrongB}. What is the correct average?`,
          hi: formatHi`${count} विद्यार्थियों के अंकों का औसत ${average} निकाला गया। बाद में पता चला कि ${rightA} के स्थान पर ${wrongA} और ${rightB} के स्थान पर ${wrongB} लिख दिया गया था। सही औसत कितना है?`,
        },
        solution: formatSteps`
          [Recorded total|दर्ज योग] = ${count} × ${average} = ${count * average}
          [Correct total|सही योग] = ${count * average} − (${wrongA} + ${wrongB}) + (${rightA} + ${rightB}) = ${count * average + error}
          [Correct average|सही औसत] = ${count * average + error} ÷ ${count} = ${average + shift}`,
      };
    },
  },
  {
    id: 'overlapping-groups',
    level: 'hard',
    generate(random) {
      const [half, average] = [random.integer(6, 13), random.integer(35, 70)];
      const [first, last] = [average - random.integer(1, 5), average + random.integer(1, 5)];
      const count = 2 * half - 1;
      const middle = half * (first + last) - count * average;
      if (middle < 15 || middle === average) return undefined;
      return {
        parameters: { half, average, first, last },
        ...buildChoices(random, middle, [2 * average - middle, average]),
        stem: {
          en: formatEn`The average of ${count} numbers is ${average}. The first ${half} of them average ${first} and the last ${half} average ${last}. What is the ${half}th number?`,
          hi: formatHi`${count} संख्याओं का औसत ${average} है। इनमें से पहली ${half} संख्याओं का औसत ${first} और अंतिम ${half} संख्याओं का औसत ${last} है। ${half}वीं संख्या क्या है?`,
        },
        solution: formatSteps`
          [The middle number is counted in both groups.|बीच की संख्या दोनों समूहों में गिनी जाती है।]
          [Middle number|बीच की संख्या] = ${half} × ${first} + ${half} × ${last} − ${count} × ${average}
          = ${half * (first + last)} − ${count * average} = ${middle}`,
      };
    },
  },
  {
    id: 'hostel-expenditure',
    level: 'advanced',
    generate(random) {
      const [count, added] = [drawMultiple(random, 5, 30, 80), random.integer(6, 15)];
      const [cost, fall] = [drawMultiple(random, 5, 80, 180), random.integer(2, 8)];
      const rise = (count + added) * (cost - fall) - count * cost;
      if (rise < 50) return undefined;
      return {
        parameters: { count, added, fall, rise },
        ...buildChoices(
          random,
          count * cost,
          [count * cost + rise, count * (cost - fall), (count + added) * cost],
          formatRupees,
        ),
        stem: {
          en: formatEn`A hostel had ${count} students. When ${added} more joined, the daily mess expenditure rose by ₹${rise}, but the average per student fell by ₹${fall}. What was the original daily expenditure of the mess?`,
          hi: formatHi`एक छात्रावास में ${count} विद्यार्थी थे। ${added} नए विद्यार्थी आने पर मेस का दैनिक व्यय ₹${rise} बढ़ गया, किंतु प्रति विद्यार्थी औसत व्यय ₹${fall} घट गया। मेस का आरंभिक दैनिक व्यय कितना था?`,
        },
        solution: formatSteps`
          [Let the original average|माना आरंभिक औसत व्यय] = x
          ${count + added}(x − ${fall}) = ${count}x + ${rise}
          ${added}x = ${added * cost} ⇒ x = ${cost}
          [Original expenditure|आरंभिक व्यय] = ${count} × ${cost} = ₹${count * cost}`,
      };
    },
  },
  {
    id: 'bowling-average',
    level: 'advanced',
    generate(random) {
      const [average, fall] = [random.integer(124, 268) / 10, random.pick([0.2, 0.4, 0.5, 0.6])];
      const [wickets, earlier] = [random.integer(4, 8), drawMultiple(random, 5, 60, 190)];
      const runs = (average - fall) * (earlier + wickets) - average * earlier;
      if (!isExact(runs) || runs < 15) return undefined;
      return {
        parameters: { average, fall, wickets, runs },
        ...buildChoices(random, earlier + wickets, [earlier], formatNumber, { step: wickets }),
        stem: {
          en: formatEn`A bowler's average is ${average} runs per wicket. In the next match the bowler takes ${wickets} wickets for ${runs} runs, and the average falls by ${fall}. How many wickets has the bowler now taken in all?`,
          hi: formatHi`एक गेंदबाज़ का औसत ${average} रन प्रति विकेट है। अगले मैच में वह ${runs} रन देकर ${wickets} विकेट लेता है, जिससे औसत ${fall} कम हो जाता है। अब तक उसने कुल कितने विकेट लिए हैं?`,
        },
        solution: formatSteps`
          [Let wickets before the match|माना मैच से पहले के विकेट] = x
          ${average}x + ${runs} = ${average - fall}(x + ${wickets})
          ${fall}x = ${fall * earlier} ⇒ x = ${earlier}
          [Total wickets|कुल विकेट] = ${earlier} + ${wickets} = ${earlier + wickets}`,
      };
    },
  },
  {
    id: 'group-averages-by-percent',
    level: 'advanced',
    generate(random) {
      const [morePercent, higherPercent] = random.sample([20, 25, 40, 50, 60], 2);
      const boysAverage = random.integer(35, 65);
      const girlsAverage = (boysAverage * (100 + higherPercent)) / 100;
      const [boys, girls] = reduceRatio([100 + morePercent, 100]);
      const [p, q] = reduceRatio([100, 100 + higherPercent]);
      const average = (boys * boysAverage + girls * girlsAverage) / (boys + girls);
      if (!isExact(average, 1) || !isExact(boysAverage / p)) return undefined;
      return {
        parameters: { morePercent, higherPercent, average },
        ...buildChoices(random, girlsAverage, [boysAverage, (average * q) / p], formatNumber, {
          step: q,
          max: 100,
        }),
        stem: {
          en: formatEn`In a class, the number of boys is ${morePercent}% more than the number of girls. The average score of the girls is ${higherPercent}% more than that of the boys. If the class average is ${average}, what is the average score of the girls?`,
          hi: formatHi`एक कक्षा में लड़कों की संख्या लड़कियों की संख्या से ${morePercent}% अधिक है। लड़कियों के औसत अंक लड़कों के औसत अंकों से ${higherPercent}% अधिक हैं। यदि पूरी कक्षा का औसत ${average} है, तो लड़कियों के औसत अंक कितने हैं?`,
        },
        solution: formatSteps`
          [Boys : girls|लड़के : लड़कियाँ] = ${boys} : ${girls}; [let their averages be ${p}x and ${q}x.|माना इनके औसत अंक ${p}x और ${q}x हैं।]
          ${boys} × ${p}x + ${girls} × ${q}x = ${boys + girls} × ${average} ⇒ x = ${boysAverage / p}
          [Girls' average|लड़कियों का औसत] = ${q} × ${boysAverage / p} = ${girlsAverage}`,
      };
    },
  },
];

const title = { en: 'Average', hi: 'औसत' };

export default {
  id: 'average',
  subjectId: 'maths',
  title,
  topics: [{ id: 'average', title }],
  problemTypes,
} satisfies ChapterGenerator;
