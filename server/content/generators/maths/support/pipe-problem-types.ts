import { isExact } from '../../number-format.js';
import type { ProblemType } from '../../problem-type.js';
import { buildChoices } from '../../support/numeric-choices.js';
import { formatHours, formatLitres, formatMinutes } from '../../support/unit-formats.js';
import { formatEn, formatHi, formatSteps } from './bilingual-template.js';
import { drawWorkerPair, drawWorkers } from './work-rates.js';

export const PIPE_TOPIC_ID = 'pipes-and-cisterns';

const problemTypes: ProblemType[] = [
  {
    id: 'inlet-and-outlet',
    level: 'easy',
    generate(random) {
      const { a, b, work, p, q } = drawWorkerPair(random);
      if (work / (p - q) > 90) return undefined;
      return {
        parameters: { a, b },
        ...buildChoices(random, work / (p - q), [work / (p + q), b - a, a + b], formatMinutes),
        stem: {
          en: formatEn`One pipe fills a tank in ${a} minutes and another empties it in ${b} minutes. If both are opened together, how long will the empty tank take to fill?`,
          hi: formatHi`एक पाइप किसी टंकी को ${a} मिनट में भरता है और दूसरा पाइप उसे ${b} मिनट में खाली करता है। दोनों को एक साथ खोलने पर खाली टंकी कितने समय में भरेगी?`,
        },
        solution: formatSteps`
          [Capacity (LCM)|टंकी की धारिता (ल.स.)] = ${work} [units|इकाई]
          [Net filling per minute|प्रति मिनट कुल भराव] = ${work}/${a} − ${work}/${b} = ${p} − ${q} = ${p - q}
          [Time|समय] = ${work} ÷ ${p - q} = ${formatMinutes(work / (p - q))}`,
      };
    },
  },
  {
    id: 'pipe-closed-early',
    level: 'medium',
    generate(random) {
      const { a, b, work, p, q } = drawWorkerPair(random);
      const total = random.integer(Math.ceil(work / (p + q)), a - 1);
      const remaining = work - p * total;
      if (remaining / q >= total) return undefined;
      return {
        parameters: { a, b, total },
        ...buildChoices(random, remaining / q, [total - remaining / q, a - total], formatMinutes, {
          max: total,
        }),
        stem: {
          en: formatEn`Pipes A and B can fill a tank in ${a} and ${b} minutes respectively. Both are opened together. After how long should B be closed so that the empty tank fills in exactly ${total} minutes?`,
          hi: formatHi`पाइप A और B एक टंकी को क्रमशः ${a} और ${b} मिनट में भर सकते हैं। दोनों एक साथ खोले जाते हैं। B को कितने समय बाद बंद किया जाए कि खाली टंकी ठीक ${total} मिनट में भर जाए?`,
        },
        solution: formatSteps`
          [Capacity|धारिता] = ${work}; [filling per minute|प्रति मिनट भराव]: A = ${p}, B = ${q}
          [A stays open throughout, so B must fill|A पूरे समय खुला रहता है, अतः B को भरना है]: ${work} − ${p} × ${total} = ${remaining}
          [B's time|B का समय] = ${remaining} ÷ ${q} = ${formatMinutes(remaining / q)}`,
      };
    },
  },
  {
    id: 'tank-capacity',
    level: 'hard',
    generate(random) {
      const { a: leak, b: slowed, work, p, q } = drawWorkerPair(random);
      const inflow = random.integer(3, 12);
      const hours = work / (p - q);
      if (!isExact(hours) || slowed > 30) return undefined;
      return {
        parameters: { leak, slowed, inflow },
        ...buildChoices(
          random,
          hours * 60 * inflow,
          [slowed * 60 * inflow, leak * 60 * inflow, (work / (p + q)) * 60 * inflow],
          formatLitres,
        ),
        stem: {
          en: formatEn`A leak empties a full tank in ${leak} hours. With an inlet that admits ${inflow} litres a minute also open, the full tank empties in ${slowed} hours. What is the capacity of the tank?`,
          hi: formatHi`पानी से भरी एक टंकी रिसाव के कारण ${leak} घंटे में खाली हो जाती है। यदि ${inflow} लीटर प्रति मिनट पानी भरने वाला नल भी खुला हो, तो भरी टंकी ${slowed} घंटे में खाली होती है। टंकी की धारिता कितनी है?`,
        },
        solution: formatSteps`
          [Part filled by the inlet per hour|नल द्वारा प्रति घंटा भरा भाग] = 1/${leak} − 1/${slowed} = 1/${hours}
          [The inlet alone fills the tank in ${hours} hours.|नल अकेला टंकी को ${hours} घंटे में भरता है।]
          [Capacity|धारिता] = ${hours} × 60 × ${inflow} = ${formatLitres(hours * 60 * inflow)}`,
      };
    },
  },
  {
    id: 'outlet-from-schedule',
    level: 'advanced',
    generate(random) {
      const { times, work } = drawWorkers(random, 3);
      const [a, b, c] = random.shuffle(times);
      const [inflow, outflow] = [work / a + work / b, work / c];
      const openHours = random.integer(3, 10);
      const closedHours = (work - openHours * (inflow - outflow)) / inflow;
      if (inflow <= outflow || !isExact(closedHours) || closedHours < 2) return undefined;
      return {
        parameters: { a, b, openHours, closedHours },
        ...buildChoices(
          random,
          c,
          [work / (outflow * openHours), work / (inflow - outflow)],
          formatHours,
        ),
        stem: {
          en: formatEn`Pipes A and B can fill a tank in ${a} and ${b} hours respectively, and pipe C empties it. All three are opened on the empty tank. C is closed after ${openHours} hours, and the tank fills in ${closedHours} more hours. How long does C alone take to empty the full tank?`,
          hi: formatHi`पाइप A और B एक टंकी को क्रमशः ${a} और ${b} घंटे में भर सकते हैं, जबकि पाइप C उसे खाली करता है। खाली टंकी में तीनों पाइप एक साथ खोले जाते हैं। ${openHours} घंटे बाद C बंद कर दिया जाता है और टंकी अगले ${closedHours} घंटे में भर जाती है। C अकेला भरी टंकी को कितने समय में खाली करेगा?`,
        },
        solution: formatSteps`
          [Capacity|धारिता] = ${work}; [filling per hour|प्रति घंटा भराव]: A + B = ${inflow}
          [Water let in|कुल आया पानी] = ${inflow} × ${openHours + closedHours} = ${work + outflow * openHours}
          [Water let out by C per hour|C द्वारा प्रति घंटा निकासी] = (${work + outflow * openHours} − ${work}) ÷ ${openHours} = ${outflow}
          [C's time|C का समय] = ${work} ÷ ${outflow} = ${formatHours(c)}`,
      };
    },
  },
];

export const PIPE_PROBLEM_TYPES = problemTypes.map((type) => ({ ...type, topicId: PIPE_TOPIC_ID }));
