import { formatFraction, formatRupees, isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import {
  drawAscending,
  drawCoprimes,
  drawMultiple,
  getLcm,
  reduceRatio,
} from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import { formatDays } from '../support/unit-formats.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { PIPE_PROBLEM_TYPES, PIPE_TOPIC_ID } from './support/pipe-problem-types.js';
import { NAMES } from './support/word-problem-nouns.js';
import { DURATIONS, drawWorkerPair, drawWorkers } from './support/work-rates.js';

const problemTypes: ProblemType[] = [
  {
    id: 'working-together',
    level: 'easy',
    generate(random) {
      const [first, second] = random.sample(NAMES, 2);
      const { a, b, work, p, q } = drawWorkerPair(random);
      return {
        parameters: { a, b },
        ...buildChoices(random, work / (p + q), [(a + b) / 2, b - a], formatDays),
        stem: {
          en: formatEn`Working alone, ${first} and ${second} can finish a job in ${a} days and ${b} days respectively. In how many days can they finish it together?`,
          hi: formatHi`किसी काम को अकेले पूरा करने में ${first} को ${a} दिन और ${second} को ${b} दिन लगते हैं। दोनों को मिलकर वह काम पूरा करने में कितने दिन लगेंगे?`,
        },
        solution: formatSteps`
          [Total work (LCM)|कुल काम (ल.स.)] = ${work} [units|इकाई]
          [Work per day|प्रतिदिन काम] = ${work}/${a} + ${work}/${b} = ${p} + ${q} = ${p + q}
          [Time|समय] = ${work} ÷ ${p + q} = ${formatDays(work / (p + q))}`,
      };
    },
  },
  {
    id: 'workers-and-days',
    level: 'easy',
    generate(random) {
      const [count, newCount, days] = random.sample(DURATIONS.slice(0, 16), 3);
      if (Math.max(count / newCount, newCount / count) > 2) return undefined;
      const newDays = (count * days) / newCount;
      return {
        parameters: { count, days, newCount },
        ...buildChoices(
          random,
          newDays,
          [(newCount * days) / count, days + count - newCount],
          formatDays,
        ),
        stem: {
          en: formatEn`${count} workers can build a wall in ${days} days. In how many days can ${newCount} workers build the same wall?`,
          hi: formatHi`${count} मज़दूर एक दीवार ${days} दिन में बना सकते हैं। उसी दीवार को ${newCount} मज़दूर कितने दिन में बनाएँगे?`,
        },
        solution: formatSteps`
          [Workers and days are inversely proportional.|मज़दूरों और दिनों की संख्या व्युत्क्रमानुपाती होती है।]
          [Time|समय] = ${count} × ${days} ÷ ${newCount} = ${formatDays(newDays)}`,
      };
    },
  },
  {
    id: 'one-worker-leaves',
    level: 'medium',
    generate(random) {
      const { a, b, work, p, q } = drawWorkerPair(random);
      const days = random.integer(2, 8);
      const remaining = work - days * (p + q);
      return {
        parameters: { a, b, days },
        ...buildChoices(random, remaining / q, [remaining / q + days, remaining / p], formatDays, {
          min: 1,
        }),
        stem: {
          en: formatEn`A can do a job in ${a} days and B in ${b} days. They work together for ${days} days, and then A leaves. In how many more days will B finish the job?`,
          hi: formatHi`A किसी काम को ${a} दिन में और B उसे ${b} दिन में कर सकता है। दोनों ${days} दिन साथ काम करते हैं, फिर A काम छोड़ देता है। शेष काम B कितने दिन में पूरा करेगा?`,
        },
        solution: formatSteps`
          [Total work|कुल काम] = ${work}; [work per day|प्रतिदिन काम]: A = ${p}, B = ${q}
          [Remaining work|शेष काम] = ${work} − ${days} × ${p + q} = ${remaining}
          [B's time|B का समय] = ${remaining} ÷ ${q} = ${formatDays(remaining / q)}`,
      };
    },
  },
  {
    id: 'share-of-wages',
    level: 'medium',
    generate(random) {
      const {
        times: [a, b, c],
        rates: [p, q, r],
      } = drawWorkers(random, 3);
      const [x, y, z] = reduceRatio([p, q, r]);
      const unit = drawMultiple(random, 100, 300, 1200);
      const wages = (x + y + z) * unit;
      if (x + y + z > 25) return undefined;
      return {
        parameters: { a, b, c, wages },
        ...buildChoices(
          random,
          x * unit,
          [(wages * a) / (a + b + c), y * unit, wages / 3],
          formatRupees,
          { max: wages },
        ),
        stem: {
          en: formatEn`A, B and C can do a job in ${a}, ${b} and ${c} days respectively. They do it together and are paid ₹${wages}. What is A's share?`,
          hi: formatHi`A, B और C किसी काम को क्रमशः ${a}, ${b} और ${c} दिन में कर सकते हैं। तीनों मिलकर वह काम करते हैं और उन्हें ₹${wages} मिलते हैं। इसमें A का हिस्सा कितना है?`,
        },
        solution: formatSteps`
          [Wages are shared in the ratio of efficiencies.|मज़दूरी कार्यक्षमता के अनुपात में बँटती है।]
          A : B : C = 1/${a} : 1/${b} : 1/${c} = ${x} : ${y} : ${z}
          [A's share|A का हिस्सा] = ${wages} × ${x}/${x + y + z} = ₹${x * unit}`,
      };
    },
  },
  {
    id: 'relative-efficiency',
    level: 'medium',
    generate(random) {
      const percent = random.pick([20, 25, 40, 50, 60, 75, 80]);
      const [p, q] = reduceRatio([100 + percent, 100]);
      const days = drawMultiple(random, p + q, 15, 70);
      const together = (days * q) / (p + q);
      return {
        parameters: { percent, days },
        ...buildChoices(
          random,
          together,
          [(days * q) / p, (days * p) / (p + q), days / 2],
          formatDays,
        ),
        stem: {
          en: formatEn`A is ${percent}% more efficient than B. If B alone can finish a job in ${days} days, in how many days can they finish it together?`,
          hi: formatHi`A की कार्यक्षमता B से ${percent}% अधिक है। यदि B अकेला किसी काम को ${days} दिन में पूरा कर सकता है, तो दोनों मिलकर उसे कितने दिन में पूरा करेंगे?`,
        },
        solution: formatSteps`
          [Efficiency|कार्यक्षमता] A : B = ${100 + percent} : 100 = ${p} : ${q}
          [Total work|कुल काम] = ${q} × ${days} = ${q * days}
          [Time together|मिलकर लगा समय] = ${q * days} ÷ ${p + q} = ${formatDays(together)}`,
      };
    },
  },
  {
    id: 'pairs-of-workers',
    level: 'hard',
    generate(random) {
      const { times, work } = drawWorkers(random, 3);
      const [ab, bc, ca] = random.shuffle(times);
      const allRate = (work / ab + work / bc + work / ca) / 2;
      const rate = allRate - work / bc;
      if (allRate <= work / Math.min(...times) || work / rate > 120) return undefined;
      return {
        parameters: { ab, bc, ca },
        ...buildChoices(
          random,
          work / rate,
          [work / (allRate - work / ca), work / (allRate - work / ab), work / allRate],
          formatDays,
        ),
        stem: {
          en: formatEn`A and B can do a job in ${ab} days, B and C in ${bc} days, and C and A in ${ca} days. In how many days can A do it alone?`,
          hi: formatHi`किसी काम को A और B मिलकर ${ab} दिन में, B और C मिलकर ${bc} दिन में तथा C और A मिलकर ${ca} दिन में कर सकते हैं। A अकेला उसे कितने दिन में करेगा?`,
        },
        solution: formatSteps`
          [Total work|कुल काम] = ${work}
          [Work per day|प्रतिदिन काम]: A + B + C = (${work / ab} + ${work / bc} + ${work / ca}) ÷ 2 = ${allRate}
          A = ${allRate} − ${work / bc} = ${rate}
          [A's time|A का समय] = ${work} ÷ ${rate} = ${formatDays(work / rate)}`,
      };
    },
  },
  {
    id: 'alternate-days',
    level: 'hard',
    generate(random) {
      const { times, work } = drawWorkers(random, 2);
      const [a, b] = random.shuffle(times);
      const [p, q] = [work / a, work / b];
      const cycleCount = Math.floor(work / (p + q));
      const remaining = work % (p + q);
      const extraDays = remaining <= p ? remaining / p : 1 + (remaining - p) / q;
      if (remaining === 0) return undefined;
      return {
        parameters: { a, b },
        ...buildChoices(
          random,
          2 * cycleCount + extraDays,
          [(2 * work) / (p + q), 2 * cycleCount + remaining / q],
          formatDays,
          { decimalCount: 2, step: 0.5 },
        ),
        stem: {
          en: formatEn`A can do a job in ${a} days and B in ${b} days. They work on alternate days, starting with A. In how many days is the job finished?`,
          hi: formatHi`A किसी काम को ${a} दिन में और B उसे ${b} दिन में कर सकता है। वे बारी-बारी से एक-एक दिन काम करते हैं और शुरुआत A करता है। काम कितने दिन में पूरा होगा?`,
        },
        solution: formatSteps`
          [Total work|कुल काम] = ${work}; [work per day|प्रतिदिन काम]: A = ${p}, B = ${q}
          [Work in ${2 * cycleCount} days|${2 * cycleCount} दिन का काम] = ${cycleCount} × ${p + q} = ${work - remaining}; [remaining|शेष] = ${remaining}
          [It is A's turn next. Further days|अगली बारी A की है। अतिरिक्त दिन] = ${remaining <= p ? formatFraction(remaining, p) : `1 + ${formatFraction(remaining - p, q)}`}
          [Total time|कुल समय] = ${formatDays(2 * cycleCount + extraDays)}`,
      };
    },
  },
  {
    id: 'mixed-teams',
    level: 'advanced',
    generate(random) {
      const [p, q] = random.shuffle(drawCoprimes(random, 2, 2, 5));
      const [m1, w1, m2, w2, m3, w3] = Array.from({ length: 6 }, () => random.integer(2, 12));
      const [rate1, rate2, rate3] = [m1 * p + w1 * q, m2 * p + w2 * q, m3 * p + w3 * q];
      const work = getLcm(rate1, rate2, rate3) * random.integer(1, 4);
      const [days1, days2, days3] = [work / rate1, work / rate2, work / rate3];
      const sortedDays = [...new Set([days1, days2, days3])].sort((left, right) => left - right);
      if (sortedDays.length < 3 || sortedDays[0] < 4 || sortedDays[2] > 40 || m1 * w2 === m2 * w1)
        return undefined;
      return {
        parameters: { m1, w1, days1, m2, w2, days2, m3, w3 },
        ...buildChoices(
          random,
          days3,
          [work / (m3 * q + w3 * p), ((m1 + w1) * days1) / (m3 + w3)],
          formatDays,
        ),
        stem: {
          en: formatEn`${m1} men and ${w1} women can finish a job in ${days1} days, while ${m2} men and ${w2} women can finish it in ${days2} days. In how many days can ${m3} men and ${w3} women finish it?`,
          hi: formatHi`${m1} पुरुष और ${w1} महिलाएँ किसी काम को ${days1} दिन में पूरा करते हैं, जबकि ${m2} पुरुष और ${w2} महिलाएँ उसे ${days2} दिन में पूरा करते हैं। ${m3} पुरुष और ${w3} महिलाएँ उसे कितने दिन में पूरा करेंगे?`,
        },
        solution: formatSteps`
          [Let a man do M and a woman W units a day.|माना प्रतिदिन एक पुरुष M और एक महिला W इकाई काम करती है।]
          ${days1}(${m1}M + ${w1}W) = ${days2}(${m2}M + ${w2}W) ⇒ M : W = ${p} : ${q}
          [Total work|कुल काम] = ${days1} × (${m1} × ${p} + ${w1} × ${q}) = ${work}
          [Time|समय] = ${work} ÷ (${m3} × ${p} + ${w3} × ${q}) = ${formatDays(days3)}`,
      };
    },
  },
  {
    id: 'staggered-departures',
    level: 'advanced',
    generate(random) {
      const {
        times: [a, b, c],
        work,
        rates: [p, q, r],
      } = drawWorkers(random, 3);
      const [afterStart, beforeEnd] = [random.integer(2, 6), random.integer(2, 6)];
      const adjusted = work - p * afterStart + q * beforeEnd;
      const days = adjusted / (q + r);
      if (!isExact(days) || days <= afterStart + beforeEnd) return undefined;
      return {
        parameters: { a, b, c, afterStart, beforeEnd },
        ...buildChoices(
          random,
          days,
          [days - beforeEnd, (work - p * afterStart) / (q + r)],
          formatDays,
        ),
        stem: {
          en: formatEn`A, B and C can do a job in ${a}, ${b} and ${c} days respectively. They start together, but A leaves after ${afterStart} days and B leaves ${beforeEnd} days before the job is finished. How many days does the job take in all?`,
          hi: formatHi`A, B और C किसी काम को क्रमशः ${a}, ${b} और ${c} दिन में कर सकते हैं। तीनों साथ काम आरंभ करते हैं, किंतु A ${afterStart} दिन बाद और B काम पूरा होने से ${beforeEnd} दिन पहले काम छोड़ देता है। काम कुल कितने दिन में पूरा होता है?`,
        },
        solution: formatSteps`
          [Total work|कुल काम] = ${work}; [work per day|प्रतिदिन काम]: A = ${p}, B = ${q}, C = ${r}
          [Let the job take x days.|माना काम x दिन में पूरा होता है।]
          ${p} × ${afterStart} + ${q} × (x − ${beforeEnd}) + ${r} × x = ${work}
          ${q + r}x = ${adjusted} ⇒ x = ${formatDays(days)}`,
      };
    },
  },
  {
    id: 'extra-workers',
    level: 'advanced',
    generate(random) {
      const [count, deadline] = [
        drawMultiple(random, 4, 24, 120),
        drawMultiple(random, 10, 40, 120),
      ];
      const elapsed = drawMultiple(random, 5, deadline * 0.4, deadline * 0.75);
      const [done, whole] = random.pick([
        [1, 3],
        [1, 4],
        [2, 5],
        [3, 8],
        [3, 7],
      ]);
      const [hours, newHours] = drawAscending(random, 2, 7, 10);
      const remainingDays = deadline - elapsed;
      const needed = (count * elapsed * hours * (whole - done)) / (done * remainingDays * newHours);
      if (!isExact(needed) || needed < count + 6 || needed > 2.5 * count) return undefined;
      return {
        parameters: { count, deadline, elapsed, done, whole, hours, newHours },
        ...buildChoices(random, needed - count, [needed, (needed * newHours) / hours - count]),
        stem: {
          en: formatEn`A contractor must build a road in ${deadline} days. Working ${hours} hours a day, ${count} workers complete only ${done}/${whole} of it in ${elapsed} days. How many more workers are needed to finish on time if all now work ${newHours} hours a day?`,
          hi: formatHi`एक ठेकेदार को ${deadline} दिन में एक सड़क बनानी है। ${count} मज़दूर प्रतिदिन ${hours} घंटे काम करके ${elapsed} दिन में केवल ${done}/${whole} भाग बना पाते हैं। यदि अब सभी प्रतिदिन ${newHours} घंटे काम करें, तो समय पर काम पूरा करने के लिए कितने अतिरिक्त मज़दूर चाहिए?`,
        },
        solution: formatSteps`
          [Work done : work left|हो चुका काम : शेष काम] = ${done} : ${whole - done}; [days left|शेष दिन] = ${remainingDays}
          (${count} × ${elapsed} × ${hours}) ÷ ${done} = (x × ${remainingDays} × ${newHours}) ÷ ${whole - done} ⇒ x = ${needed}
          [Extra workers|अतिरिक्त मज़दूर] = ${needed} − ${count} = ${needed - count}`,
      };
    },
  },
  ...PIPE_PROBLEM_TYPES,
];

const title = { en: 'Time and Work', hi: 'समय और कार्य' };

export default {
  id: 'time-and-work',
  subjectId: 'maths',
  title,
  topics: [
    { id: 'time-and-work', title },
    { id: PIPE_TOPIC_ID, title: { en: 'Pipes and Cisterns', hi: 'पाइप और टंकी' } },
  ],
  problemTypes,
} satisfies ChapterGenerator;
