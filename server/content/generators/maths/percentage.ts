import { formatNumber, formatPercent, formatRupees, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { drawAscending, drawMultiple } from '../support/integer-math.js';
import { buildChoices, buildSignedChoices } from '../support/numeric-choices.js';
import { formatChange } from './support/arithmetic-notation.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { GOODS, NAMES } from './support/word-problem-nouns.js';

const problemTypes: ProblemType[] = [
  {
    id: 'remaining-count',
    level: 'easy',
    generate(random) {
      const total = drawMultiple(random, 20, 200, 1600);
      const percent = random.pick([15, 20, 25, 30, 35, 40, 45, 55, 60, 65]);
      const remaining = (total * (100 - percent)) / 100;
      return {
        parameters: { total, percent },
        ...buildChoices(random, remaining, [total - remaining], formatNumber, {
          max: total,
        }),
        stem: random.pick([
          {
            en: formatEn`A school has ${total} students, and ${percent}% of them are girls. How many are boys?`,
            hi: formatHi`एक विद्यालय में ${total} विद्यार्थी हैं, जिनमें से ${percent}% लड़कियाँ हैं। लड़कों की संख्या कितनी है?`,
          },
          {
            en: formatEn`A fruit seller had ${total} mangoes and sold ${percent}% of them. How many mangoes are left?`,
            hi: formatHi`एक फल विक्रेता के पास ${total} आम थे। उसने ${percent}% आम बेच दिए। कितने आम शेष बचे?`,
          },
        ]),
        solution: formatSteps`
          [Remaining share|शेष भाग] = 100% − ${percent}% = ${100 - percent}%
          [Required number|अभीष्ट संख्या] = ${total} × ${100 - percent}/100 = ${remaining}`,
      };
    },
  },
  {
    id: 'marks-percentage',
    level: 'easy',
    generate(random) {
      const name = random.pick(NAMES);
      const maximum = random.pick([150, 250, 300, 400, 450, 600, 750, 800]);
      const percent = random.integer(42, 92);
      const marks = (maximum * percent) / 100;
      if (!isExact(marks)) return undefined;
      return {
        parameters: { marks, maximum },
        ...buildChoices(random, percent, [100 - percent], formatPercent, { step: 2, max: 100 }),
        stem: {
          en: formatEn`${name} scored ${marks} marks out of ${maximum} in an examination. What is the percentage of marks?`,
          hi: formatHi`${name} ने एक परीक्षा में ${maximum} में से ${marks} अंक प्राप्त किए। प्राप्तांकों का प्रतिशत कितना है?`,
        },
        solution: formatSteps`
          [Percentage = (marks scored ÷ maximum marks)|प्रतिशत = (प्राप्तांक ÷ पूर्णांक)] × 100
          = (${marks} ÷ ${maximum}) × 100 = ${percent}%`,
      };
    },
  },
  {
    id: 'number-from-part',
    level: 'easy',
    generate(random) {
      const whole = drawMultiple(random, 20, 120, 900);
      const percent = random.pick([15, 20, 25, 30, 35, 40, 45, 60, 75]);
      const part = (whole * percent) / 100;
      return {
        parameters: { percent, part },
        ...buildChoices(random, whole, [
          (part * 100) / (100 - percent),
          whole - part,
          whole + part,
        ]),
        stem: {
          en: formatEn`If ${percent}% of a number is ${part}, what is the number?`,
          hi: formatHi`यदि किसी संख्या का ${percent}%, ${part} है, तो वह संख्या क्या है?`,
        },
        solution: formatSteps`
          [Number|संख्या] × ${percent}/100 = ${part}
          [Number|संख्या] = ${part} × 100/${percent} = ${whole}`,
      };
    },
  },
  {
    id: 'successive-change',
    level: 'medium',
    generate(random) {
      const rise = drawMultiple(random, 5, 10, 50);
      const fall = drawMultiple(random, 5, 10, 40);
      const product = (rise * fall) / 100;
      const change = rise - fall - product;
      const goods = random.pick(GOODS);
      return {
        parameters: { rise, fall },
        ...buildSignedChoices(change, [rise - fall, rise - fall + product], formatChange),
        stem: {
          en: formatEn`The price of a ${goods} is raised by ${rise}% and then reduced by ${fall}%. What is the net change in the price?`,
          hi: formatHi`एक ${goods} के मूल्य में पहले ${rise}% की वृद्धि और फिर ${fall}% की कमी की जाती है। मूल्य में कुल कितना परिवर्तन होता है?`,
        },
        solution: formatSteps`
          [Let the original price|माना आरंभिक मूल्य] = 100
          [Final price|अंतिम मूल्य] = ${100 + rise} × ${100 - fall}/100 = ${100 + change}
          [Net change|कुल परिवर्तन] = ${formatChange(change)}
          [The reduction applies to the raised price, not the original price.|कमी बढ़े हुए मूल्य पर होती है, आरंभिक मूल्य पर नहीं।]`,
      };
    },
  },
  {
    id: 'election-margin',
    level: 'medium',
    generate(random) {
      const total = drawMultiple(random, 500, 4000, 30000);
      const percent = random.integer(54, 72);
      const lead = 2 * percent - 100;
      const margin = (total * lead) / 100;
      return {
        parameters: { percent, margin },
        ...buildChoices(random, total, [total * 2, (total * percent) / 100]),
        stem: {
          en: formatEn`In an election between two candidates, the winner got ${percent}% of the votes and won by ${margin} votes. If all the votes were valid, how many votes were polled?`,
          hi: formatHi`दो उम्मीदवारों के बीच हुए चुनाव में विजेता को ${percent}% मत मिले और वह ${margin} मतों से जीता। यदि सभी मत वैध थे, तो कुल कितने मत डाले गए?`,
        },
        solution: formatSteps`
          [Margin|जीत का अंतर] = ${percent}% − ${100 - percent}% = ${lead}%
          [Votes polled|कुल मत] = ${margin} × 100/${lead} = ${total}`,
      };
    },
  },
  {
    id: 'salary-before-rise',
    level: 'medium',
    generate(random) {
      const name = random.pick(NAMES);
      const salary = drawMultiple(random, 500, 15000, 60000);
      const rise = random.pick([8, 10, 12, 15, 20, 25, 30]);
      const raised = (salary * (100 + rise)) / 100;
      return {
        parameters: { rise, raised },
        ...buildChoices(random, salary, [(raised * (100 - rise)) / 100], formatRupees, {
          step: 500,
          max: raised,
        }),
        stem: {
          en: formatEn`After a rise of ${rise}%, ${name}'s monthly salary is ₹${raised}. What was the salary before the rise?`,
          hi: formatHi`${rise}% की वृद्धि के बाद ${name} का मासिक वेतन ₹${raised} हो गया। वृद्धि से पहले वेतन कितना था?`,
        },
        solution: formatSteps`
          [New salary = ${100 + rise}% of the old salary|नया वेतन = पुराने वेतन का ${100 + rise}%]
          [Old salary|पुराना वेतन] = ${raised} × 100/${100 + rise} = ₹${salary}
          [Taking ${rise}% off the new salary is wrong: the rise was on the old salary.|नए वेतन में से ${rise}% घटाना गलत है, क्योंकि वृद्धि पुराने वेतन पर हुई थी।]`,
      };
    },
  },
  {
    id: 'pass-marks',
    level: 'hard',
    generate(random) {
      const maximum = drawMultiple(random, 100, 300, 900);
      const passPercent = random.pick([33, 35, 36, 40, 45]);
      const low = passPercent - random.integer(3, 10);
      const high = passPercent + random.integer(3, 12);
      const [passMarks, lowMarks, highMarks] = [passPercent, low, high].map(
        (percent) => (percent * maximum) / 100,
      );
      const [deficit, excess] = [passMarks - lowMarks, highMarks - passMarks];
      return {
        parameters: { low, high, deficit, excess },
        ...buildChoices(random, passMarks, [lowMarks, highMarks, lowMarks + excess]),
        stem: {
          en: formatEn`In an examination, A scored ${low}% and failed by ${deficit} marks, while B scored ${high}% and got ${excess} marks more than the pass marks. What are the pass marks?`,
          hi: formatHi`एक परीक्षा में A ने ${low}% अंक प्राप्त किए और ${deficit} अंकों से अनुत्तीर्ण हो गया, जबकि B ने ${high}% अंक प्राप्त किए, जो उत्तीर्णांक से ${excess} अधिक थे। उत्तीर्णांक कितने हैं?`,
        },
        solution: formatSteps`
          ${high}% − ${low}% = ${high - low}% = ${deficit} + ${excess} = ${deficit + excess} [marks|अंक]
          [Maximum marks|पूर्णांक] = ${deficit + excess} × 100/${high - low} = ${maximum}
          [Pass marks|उत्तीर्णांक] = ${maximum} × ${low}/100 + ${deficit} = ${passMarks}`,
      };
    },
  },
  {
    id: 'income-from-savings',
    level: 'hard',
    generate(random) {
      const income = drawMultiple(random, 4000, 20000, 96000);
      const [rent, food, other] = random.sample([10, 15, 20, 25, 30, 40], 3);
      const savings = (income * (100 - rent) * (100 - food - other)) / 10000;
      return {
        parameters: { rent, food, other, savings },
        ...buildChoices(
          random,
          income,
          [(savings * 100) / (100 - rent - food - other), (income * (100 - rent)) / 100],
          formatRupees,
        ),
        stem: {
          en: formatEn`A family spends ${rent}% of its monthly income on rent. Of the remainder, it spends ${food}% on food and ${other}% on education. It saves the ₹${savings} that is left. What is its monthly income?`,
          hi: formatHi`एक परिवार अपनी मासिक आय का ${rent}% किराए पर खर्च करता है। शेष राशि का ${food}% भोजन पर और ${other}% शिक्षा पर खर्च करने के बाद उसके पास ₹${savings} बचते हैं। उसकी मासिक आय कितनी है?`,
        },
        solution: formatSteps`
          [Share left after rent|किराए के बाद शेष भाग] = ${100 - rent}%
          [Share of this that is saved|इसमें से बचत का भाग] = 100% − ${food}% − ${other}% = ${100 - food - other}%
          [Income|आय] = ${savings} × 100/${100 - rent} × 100/${100 - food - other} = ₹${income}`,
      };
    },
  },
  {
    id: 'price-and-quantity',
    level: 'hard',
    generate(random) {
      const fall = random.pick([10, 15, 20, 25]);
      const price = drawMultiple(random, 4, 32, 80);
      const reduced = (price * (100 - fall)) / 100;
      const extra = random.integer(2, 8);
      const budget = (reduced * extra * 100) / fall;
      if (!isExact(reduced) || !isExact(budget / 10)) return undefined;
      return {
        parameters: { fall, extra, budget },
        ...buildChoices(random, price, [reduced, (reduced * (100 + fall)) / 100], formatRupees),
        stem: {
          en: formatEn`A fall of ${fall}% in the price of rice lets a buyer get ${extra} kg more for ₹${budget}. What was the original price per kg?`,
          hi: formatHi`चावल के मूल्य में ${fall}% की कमी होने से एक ग्राहक ₹${budget} में ${extra} किग्रा चावल अधिक खरीद पाता है। आरंभिक मूल्य प्रति किग्रा कितना था?`,
        },
        solution: formatSteps`
          [Money saved|बची राशि] = ${budget} × ${fall}/100 = ₹${reduced * extra}
          [Reduced price per kg|घटा हुआ मूल्य प्रति किग्रा] = ${reduced * extra} ÷ ${extra} = ₹${reduced}
          [Original price|आरंभिक मूल्य] = ${reduced} × 100/${100 - fall} = ₹${price}`,
      };
    },
  },
  {
    id: 'savings-change',
    level: 'advanced',
    generate(random) {
      const name = random.pick(NAMES);
      const spent = random.pick([60, 65, 70, 75, 80, 85]);
      const [incomeRise, spendingRise] = random.sample([10, 12, 15, 16, 18, 20, 24, 25, 30], 2);
      const spending = (spent * (100 + spendingRise)) / 100;
      const [oldSavings, newSavings] = [100 - spent, 100 + incomeRise - spending];
      const change = ((newSavings - oldSavings) * 100) / oldSavings;
      return {
        parameters: { spent, incomeRise, spendingRise },
        ...buildSignedChoices(
          change,
          [incomeRise - spendingRise, newSavings - oldSavings],
          formatChange,
        ),
        stem: {
          en: formatEn`${name}'s expenditure is ${spent}% of income. If the income rises by ${incomeRise}% and the expenditure rises by ${spendingRise}%, what is the percentage change in savings?`,
          hi: formatHi`${name} का व्यय आय का ${spent}% है। यदि आय में ${incomeRise}% और व्यय में ${spendingRise}% की वृद्धि हो जाए, तो बचत में कितने प्रतिशत का परिवर्तन होगा?`,
        },
        solution: formatSteps`
          [Let income|माना आय] = 100; [expenditure|व्यय] = ${spent}; [savings|बचत] = ${oldSavings}
          [New expenditure|नया व्यय] = ${spent} × ${100 + spendingRise}/100 = ${spending}
          [New savings|नई बचत] = ${100 + incomeRise} − ${spending} = ${newSavings}
          [Change|परिवर्तन] = (${newSavings} − ${oldSavings}) ÷ ${oldSavings} × 100 = ${change}%, [that is,|अर्थात्] ${formatChange(change)}`,
      };
    },
  },
  {
    id: 'election-invalid-votes',
    level: 'advanced',
    generate(random) {
      const voters = drawMultiple(random, 2000, 10000, 80000);
      const absent = random.pick([10, 15, 20, 25]);
      const invalid = drawMultiple(random, 20, 120, 900);
      const winner = (100 - absent + (absent % 2)) / 2 + random.integer(1, 6);
      const lead = 2 * winner - (100 - absent);
      const margin = (voters * lead) / 100 + invalid;
      return {
        parameters: { absent, invalid, winner, margin },
        ...buildChoices(random, voters, [
          ((margin + invalid) * 100) / lead,
          (margin * 100) / lead,
          (voters * (100 - absent)) / 100,
        ]),
        stem: {
          en: formatEn`In an election between two candidates, ${absent}% of the listed voters did not vote and ${invalid} votes were invalid. The winner got the votes of ${winner}% of all the listed voters and won by ${margin} votes. How many voters were listed?`,
          hi: formatHi`दो उम्मीदवारों के बीच हुए चुनाव में सूची के ${absent}% मतदाताओं ने मतदान नहीं किया और ${invalid} मत अवैध रहे। विजेता को सूची के कुल मतदाताओं में से ${winner}% के मत मिले और वह ${margin} मतों से जीता। सूची में कितने मतदाता थे?`,
        },
        solution: formatSteps`
          [Let listed voters|माना कुल मतदाता] = 100x; [winner's votes|विजेता के मत] = ${winner}x
          [Loser's votes|पराजित उम्मीदवार के मत] = ${100 - absent}x − ${winner}x − ${invalid} = ${winner - lead}x − ${invalid}
          [Margin|जीत का अंतर] = ${lead}x + ${invalid} = ${margin} ⇒ x = ${voters / 100}
          [Listed voters|कुल मतदाता] = ${voters}`,
      };
    },
  },
  {
    id: 'population-split',
    level: 'advanced',
    generate(random) {
      const [males, females] = drawAscending(random, 2, 30, 60)
        .map((count) => count * 100)
        .reverse();
      const [maleRise, femaleRise] = drawAscending(random, 2, 4, 16);
      const total = males + females;
      const growth = (males * maleRise + females * femaleRise) / 100;
      const baseGrowth = (total * maleRise) / 100;
      const newFemales = (females * (100 + femaleRise)) / 100;
      return {
        parameters: { total, maleRise, femaleRise, newTotal: total + growth },
        ...buildChoices(random, newFemales, [
          total + growth - newFemales,
          females,
          (females * (100 + maleRise)) / 100,
        ]),
        stem: {
          en: formatEn`A town had a population of ${total}. In a year, the number of males rose by ${maleRise}% and that of females by ${femaleRise}%, and the population became ${total + growth}. How many females are there now?`,
          hi: formatHi`एक कस्बे की जनसंख्या ${total} थी। एक वर्ष में पुरुषों की संख्या ${maleRise}% और महिलाओं की संख्या ${femaleRise}% बढ़ी, जिससे जनसंख्या ${total + growth} हो गई। अब महिलाओं की संख्या कितनी है?`,
        },
        solution: formatSteps`
          [Actual growth|वास्तविक वृद्धि] = ${growth}; [growth if all rose by ${maleRise}%|सभी में ${maleRise}% की दर से वृद्धि] = ${baseGrowth}
          [The extra ${growth - baseGrowth} is ${femaleRise - maleRise}% of the females.|अतिरिक्त ${growth - baseGrowth}, महिलाओं की संख्या का ${femaleRise - maleRise}% है।]
          [Females earlier|पहले महिलाएँ] = ${growth - baseGrowth} × 100/${femaleRise - maleRise} = ${females}
          [Females now|अब महिलाएँ] = ${females} × ${100 + femaleRise}/100 = ${newFemales}`,
      };
    },
  },
];

const title = { en: 'Percentage', hi: 'प्रतिशत' };

export default {
  id: 'percentage',
  subjectId: 'maths',
  title,
  topics: [{ id: 'percentage', title }],
  problemTypes,
} satisfies ChapterGenerator;
