import { isExact } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import { drawAscending, drawCoprimes, drawMultiple, getLcm } from '../support/integer-math.js';
import { buildChoices } from '../support/numeric-choices.js';
import {
  formatKilometres,
  formatMetres,
  formatMinutes,
  formatSeconds,
  formatSpeed,
} from '../support/unit-formats.js';
import { formatEn, formatHi, formatSteps } from './support/bilingual-template.js';
import { NAMES, VEHICLES } from './support/word-problem-nouns.js';

function convertToMetresPerSecond(kilometresPerHour: number): number {
  return (kilometresPerHour * 5) / 18;
}

const problemTypes: ProblemType[] = [
  {
    id: 'distance-covered',
    level: 'easy',
    generate(random) {
      const vehicle = random.pick(VEHICLES);
      const speed = drawMultiple(random, 6, 36, 84);
      const [hours, minutes] = [random.integer(2, 5), random.pick([10, 20, 30, 40, 50])];
      const distance = speed * hours + (speed * minutes) / 60;
      return {
        parameters: { speed, hours, minutes },
        ...buildChoices(
          random,
          distance,
          [speed * (hours + minutes / 100), speed * hours],
          formatKilometres,
        ),
        stem: {
          en: formatEn`A ${vehicle} travels at ${speed} km/h. How far does it go in ${hours} hours ${minutes} minutes?`,
          hi: formatHi`एक ${vehicle} ${speed} किमी/घंटा की चाल से चलती है। वह ${hours} घंटे ${minutes} मिनट में कितनी दूरी तय करेगी?`,
        },
        solution: formatSteps`
          [Distance = speed × time|दूरी = चाल × समय]
          = ${speed} × (${hours} + ${minutes}/60) = ${formatKilometres(distance)}`,
      };
    },
  },
  {
    id: 'train-and-pole',
    level: 'easy',
    generate(random) {
      const [speed, seconds] = [drawMultiple(random, 18, 36, 108), random.integer(6, 24)];
      const length = convertToMetresPerSecond(speed) * seconds;
      if (length < 100 || length > 500) return undefined;
      return {
        parameters: { speed, length },
        ...buildChoices(random, seconds, [], formatSeconds),
        stem: {
          en: formatEn`A train ${length} m long runs at ${speed} km/h. How long does it take to pass a pole?`,
          hi: formatHi`${length} मीटर लंबी एक रेलगाड़ी ${speed} किमी/घंटा की चाल से चल रही है। वह एक खंभे को कितने समय में पार करेगी?`,
        },
        solution: formatSteps`
          [Speed|चाल] = ${speed} × 5/18 = ${convertToMetresPerSecond(speed)} [m/s|मीटर/सेकंड]
          [Time|समय] = ${length} ÷ ${convertToMetresPerSecond(speed)} = ${formatSeconds(seconds)}`,
      };
    },
  },
  {
    id: 'stream-speed',
    level: 'easy',
    generate(random) {
      const [boat, stream] = [random.integer(10, 24), random.integer(2, 7)];
      const [downstream, upstream] = [boat + stream, boat - stream];
      return {
        parameters: { downstream, upstream },
        ...buildChoices(random, stream, [2 * stream, boat], formatSpeed),
        stem: {
          en: formatEn`A boat moves at ${downstream} km/h downstream and ${upstream} km/h upstream. What is the speed of the stream?`,
          hi: formatHi`एक नाव की चाल धारा के अनुकूल ${downstream} किमी/घंटा और धारा के प्रतिकूल ${upstream} किमी/घंटा है। धारा की चाल कितनी है?`,
        },
        solution: formatSteps`
          [Stream speed = (downstream speed − upstream speed)|धारा की चाल = (अनुकूल चाल − प्रतिकूल चाल)] ÷ 2
          = (${downstream} − ${upstream}) ÷ 2 = ${formatSpeed(stream)}`,
      };
    },
  },
  {
    id: 'round-trip-average',
    level: 'medium',
    generate(random) {
      const vehicle = random.pick(VEHICLES);
      const [out, back] = random.sample(
        [20, 24, 30, 36, 40, 42, 45, 48, 54, 56, 60, 70, 72, 80, 90],
        2,
      );
      const average = (2 * out * back) / (out + back);
      return {
        parameters: { out, back },
        ...buildChoices(random, average, [(out + back) / 2], formatSpeed, {
          decimalCount: 1,
          step: 2,
          min: Math.min(out, back),
        }),
        stem: {
          en: formatEn`A ${vehicle} goes from one town to another at ${out} km/h and returns by the same road at ${back} km/h. What is its average speed for the whole journey?`,
          hi: formatHi`एक ${vehicle} एक शहर से दूसरे शहर ${out} किमी/घंटा की चाल से जाती है और उसी मार्ग से ${back} किमी/घंटा की चाल से लौटती है। पूरी यात्रा में उसकी औसत चाल कितनी है?`,
        },
        solution: formatSteps`
          [For equal distances, average speed|समान दूरियों के लिए औसत चाल] = 2xy/(x + y)
          = 2 × ${out} × ${back} ÷ ${out + back} = ${formatSpeed(average)}
          [The simple mean is wrong, as more time is spent at the lower speed.|दोनों चालों का सीधा औसत गलत है, क्योंकि कम चाल पर अधिक समय लगता है।]`,
      };
    },
  },
  {
    id: 'platform-length',
    level: 'medium',
    generate(random) {
      const [speed, seconds] = [drawMultiple(random, 18, 36, 108), random.integer(16, 40)];
      const length = drawMultiple(random, 10, 120, 360);
      const distance = convertToMetresPerSecond(speed) * seconds;
      if (distance - length < 150 || distance - length > 600) return undefined;
      return {
        parameters: { speed, seconds, length },
        ...buildChoices(random, distance - length, [distance, distance / 2], formatMetres),
        stem: {
          en: formatEn`A train ${length} m long, running at ${speed} km/h, crosses a platform in ${seconds} seconds. How long is the platform?`,
          hi: formatHi`${length} मीटर लंबी एक रेलगाड़ी ${speed} किमी/घंटा की चाल से एक प्लेटफ़ॉर्म को ${seconds} सेकंड में पार करती है। प्लेटफ़ॉर्म की लंबाई कितनी है?`,
        },
        solution: formatSteps`
          [Train + platform|रेलगाड़ी + प्लेटफ़ॉर्म] = ${speed} × 5/18 × ${seconds} = ${formatMetres(distance)}
          [Platform|प्लेटफ़ॉर्म] = ${distance} − ${length} = ${formatMetres(distance - length)}`,
      };
    },
  },
  {
    id: 'pursuit',
    level: 'medium',
    generate(random) {
      const [thief, police] = drawAscending(random, 2, 8, 16);
      const gap = drawMultiple(random, 50, 100, 600);
      const distance = (gap * thief) / (police - thief);
      if (distance > 3000 || !isExact(distance / 10)) return undefined;
      return {
        parameters: { thief, police, gap },
        ...buildChoices(random, distance, [distance + gap], formatMetres),
        stem: {
          en: formatEn`A constable starts chasing a thief who is ${gap} m ahead. The thief runs at ${thief} km/h and the constable at ${police} km/h. How far does the thief run before being caught?`,
          hi: formatHi`एक सिपाही अपने से ${gap} मीटर आगे भाग रहे चोर का पीछा करता है। चोर की चाल ${thief} किमी/घंटा और सिपाही की चाल ${police} किमी/घंटा है। पकड़े जाने से पहले चोर कितनी दूरी तय करेगा?`,
        },
        solution: formatSteps`
          [Relative speed|सापेक्ष चाल] = ${police} − ${thief} = ${formatSpeed(police - thief)}
          [In equal time, distances are in the ratio of speeds.|समान समय में दूरियाँ चालों के अनुपात में होती हैं।]
          [Thief's distance|चोर द्वारा तय दूरी] = ${gap} × ${thief} ÷ ${police - thief} = ${formatMetres(distance)}`,
      };
    },
  },
  {
    id: 'late-and-early',
    level: 'hard',
    generate(random) {
      const name = random.pick(NAMES);
      const [slow, fast] = drawAscending(random, 2, 4, 12).map((value) => value * 5);
      const [late, early] = [random.integer(4, 20), random.integer(3, 15)];
      const distance = (slow * fast * (late + early)) / (60 * (fast - slow));
      if (distance < 8 || distance > 60) return undefined;
      return {
        parameters: { slow, fast, late, early },
        ...buildChoices(
          random,
          distance,
          [
            (distance * Math.abs(late - early)) / (late + early),
            (distance * late) / (late + early),
          ],
          formatKilometres,
        ),
        stem: {
          en: formatEn`Travelling at ${slow} km/h, ${name} reaches the office ${late} minutes late; at ${fast} km/h, ${early} minutes early. How far is the office?`,
          hi: formatHi`${slow} किमी/घंटा की चाल से जाने पर ${name} को कार्यालय पहुँचने में ${late} मिनट की देरी होती है, जबकि ${fast} किमी/घंटा की चाल से जाने पर यात्रा नियत समय से ${early} मिनट पहले पूरी हो जाती है। कार्यालय कितनी दूर है?`,
        },
        solution: formatSteps`
          [Difference in time|समय का अंतर] = ${late} + ${early} = ${formatMinutes(late + early)}
          d/${slow} − d/${fast} = ${late + early}/60
          d = (${slow} × ${fast} ÷ ${fast - slow}) × ${late + early}/60 = ${formatKilometres(distance)}`,
      };
    },
  },
  {
    id: 'two-trains',
    level: 'hard',
    generate(random) {
      const [slow, fast] = [random.integer(36, 60), random.integer(64, 108)];
      const [length, otherLength] = [
        drawMultiple(random, 10, 150, 350),
        drawMultiple(random, 10, 150, 350),
      ];
      const total = length + otherLength;
      const seconds = total / convertToMetresPerSecond(fast + slow);
      const overtakeSeconds = total / convertToMetresPerSecond(fast - slow);
      if (!isExact(seconds) || !isExact(overtakeSeconds)) return undefined;
      return {
        parameters: { length, otherLength, seconds, overtakeSeconds },
        ...buildChoices(random, fast, [slow, fast + slow, fast - slow], formatSpeed),
        stem: {
          en: formatEn`Two trains, ${length} m and ${otherLength} m long, cross each other in ${seconds} seconds when running in opposite directions, and in ${overtakeSeconds} seconds when running in the same direction. What is the speed of the faster train?`,
          hi: formatHi`${length} मीटर और ${otherLength} मीटर लंबी दो रेलगाड़ियाँ विपरीत दिशाओं में चलने पर एक-दूसरे को ${seconds} सेकंड में और एक ही दिशा में चलने पर ${overtakeSeconds} सेकंड में पार करती हैं। तेज़ रेलगाड़ी की चाल कितनी है?`,
        },
        solution: formatSteps`
          [Sum of speeds|चालों का योग] = ${total}/${seconds} × 18/5 = ${formatSpeed(fast + slow)}
          [Difference of speeds|चालों का अंतर] = ${total}/${overtakeSeconds} × 18/5 = ${formatSpeed(fast - slow)}
          [Faster train|तेज़ रेलगाड़ी की चाल] = (${fast + slow} + ${fast - slow}) ÷ 2 = ${formatSpeed(fast)}`,
      };
    },
  },
  {
    id: 'boat-round-trip',
    level: 'hard',
    generate(random) {
      const [boat, stream] = [random.integer(8, 20), random.integer(2, 6)];
      const [down, up] = [boat + stream, boat - stream];
      const distance = getLcm(down, up) * random.integer(1, 3);
      const hours = distance / down + distance / up;
      if (hours > 14) return undefined;
      return {
        parameters: { boat, stream, hours },
        ...buildChoices(random, distance, [(boat * hours) / 2, 2 * distance], formatKilometres),
        stem: {
          en: formatEn`A boat's speed in still water is ${boat} km/h and the stream flows at ${stream} km/h. The boat takes ${hours} hours to go to a ghat and come back. How far away is the ghat?`,
          hi: formatHi`शांत जल में एक नाव की चाल ${boat} किमी/घंटा और धारा की चाल ${stream} किमी/घंटा है। नाव को एक घाट तक जाकर लौटने में ${hours} घंटे लगते हैं। घाट कितनी दूर है?`,
        },
        solution: formatSteps`
          [Downstream speed|अनुकूल चाल] = ${formatSpeed(down)}; [upstream speed|प्रतिकूल चाल] = ${formatSpeed(up)}
          d/${down} + d/${up} = ${hours}
          d = ${hours} × ${down} × ${up} ÷ ${down + up} = ${formatKilometres(distance)}`,
      };
    },
  },
  {
    id: 'two-boat-trips',
    level: 'advanced',
    generate(random) {
      const [boat, stream] = [random.integer(8, 18), random.integer(2, 5)];
      const [down, up] = [boat + stream, boat - stream];
      const [a, b, c, d] = Array.from({ length: 4 }, () => random.integer(2, 6));
      if (a * d === b * c || a === c || b === d) return undefined;
      return {
        parameters: {
          trips: [
            [a * up, b * down, a + b],
            [c * up, d * down, c + d],
          ],
        },
        ...buildChoices(random, boat, [random.pick([down, up])], formatSpeed),
        stem: {
          en: formatEn`A boat covers ${a * up} km upstream and ${b * down} km downstream in ${a + b} hours. It covers ${c * up} km upstream and ${d * down} km downstream in ${c + d} hours. What is its speed in still water?`,
          hi: formatHi`एक नाव धारा के प्रतिकूल ${a * up} किमी और अनुकूल ${b * down} किमी कुल ${a + b} घंटे में जाती है। वह प्रतिकूल ${c * up} किमी और अनुकूल ${d * down} किमी कुल ${c + d} घंटे में जाती है। शांत जल में नाव की चाल कितनी है?`,
        },
        solution: formatSteps`
          [Let upstream speed = u and downstream speed = v.|माना प्रतिकूल चाल = u और अनुकूल चाल = v]
          ${a * up}/u + ${b * down}/v = ${a + b}; ${c * up}/u + ${d * down}/v = ${c + d}
          [Eliminating v,|v का विलोपन करने पर,] ${Math.abs(a * d - b * c) * up}/u = ${Math.abs(a * d - b * c)} ⇒ u = ${up}, v = ${down}
          [Speed in still water|शांत जल में चाल] = (${up} + ${down}) ÷ 2 = ${formatSpeed(boat)}`,
      };
    },
  },
  {
    id: 'times-after-meeting',
    level: 'advanced',
    generate(random) {
      const [p, q] = random.shuffle(drawCoprimes(random, 2, 2, 6));
      const [unit, scale] = [random.integer(10, 24), drawMultiple(random, 5, 10, 30)];
      const [speed, otherSpeed, minutes, otherMinutes] = [
        p * unit,
        q * unit,
        q * q * scale,
        p * p * scale,
      ];
      const distance = (speed * minutes + otherSpeed * otherMinutes) / 60;
      if (Math.min(speed, otherSpeed) < 36 || Math.max(speed, otherSpeed) > 110) return undefined;
      return {
        parameters: { speed, minutes, otherMinutes },
        ...buildChoices(
          random,
          distance,
          [(speed * (minutes + otherMinutes)) / 60, (otherSpeed * otherMinutes) / 60],
          formatKilometres,
        ),
        stem: {
          en: formatEn`Trains X and Y leave stations P and Q at the same time and run towards each other. After they meet, X takes ${minutes} minutes to reach Q and Y takes ${otherMinutes} minutes to reach P. If X runs at ${speed} km/h, how far apart are P and Q?`,
          hi: formatHi`रेलगाड़ियाँ X और Y एक ही समय पर क्रमशः स्टेशन P और Q से एक-दूसरे की ओर चलती हैं। मिलने के बाद X को Q तक पहुँचने में ${minutes} मिनट और Y को P तक पहुँचने में ${otherMinutes} मिनट लगते हैं। यदि X की चाल ${speed} किमी/घंटा है, तो P और Q के बीच की दूरी कितनी है?`,
        },
        solution: formatSteps`
          [Speed of X : speed of Y|X की चाल : Y की चाल] = √${otherMinutes} : √${minutes} = ${p} : ${q}
          [Speed of Y|Y की चाल] = ${speed} × ${q}/${p} = ${formatSpeed(otherSpeed)}
          PQ = ${speed} × ${minutes}/60 + ${otherSpeed} × ${otherMinutes}/60 = ${formatKilometres(distance)}`,
      };
    },
  },
  {
    id: 'engine-fault',
    level: 'advanced',
    generate(random) {
      const parts = random.integer(3, 5);
      const [speed, before] = [drawMultiple(random, 6, 48, 96), drawMultiple(random, 10, 40, 120)];
      const [saved, ratio] = [drawMultiple(random, 5, 10, 20), random.integer(2, 5)];
      const delay = saved * ratio;
      const further = (speed * saved * parts) / 60;
      const distance = before + further * ratio;
      if (!isExact(further)) return undefined;
      return {
        parameters: {
          before,
          numerator: parts,
          denominator: parts + 1,
          delay,
          further,
          laterDelay: delay - saved,
        },
        ...buildChoices(
          random,
          distance,
          [distance - before, distance + further],
          formatKilometres,
          { min: before + further },
        ),
        stem: {
          en: formatEn`After ${before} km, a train develops a fault, continues at ${parts}/${parts + 1} of its usual speed and arrives ${delay} minutes late. Had the fault occurred ${further} km further on, it would have been only ${delay - saved} minutes late. How long is the whole journey?`,
          hi: formatHi`${before} किमी चलने के बाद एक रेलगाड़ी में खराबी आ जाती है। वह अपनी सामान्य चाल की ${parts}/${parts + 1} चाल से चलकर ${delay} मिनट देर से पहुँचती है। यदि खराबी ${further} किमी और आगे आती, तो वह केवल ${delay - saved} मिनट देर से पहुँचती। यात्रा की कुल दूरी कितनी है?`,
        },
        solution: formatSteps`
          [The delay is proportional to the distance run at the lower speed.|देरी, कम चाल से तय की गई दूरी के समानुपाती है।]
          [Delay over ${further} km|${further} किमी में देरी] = ${delay} − ${delay - saved} = ${formatMinutes(saved)}
          [Distance after the fault|खराबी के बाद की दूरी] = ${further} × ${delay}/${saved} = ${formatKilometres(further * ratio)}
          [Whole journey|कुल दूरी] = ${before} + ${further * ratio} = ${formatKilometres(distance)}`,
      };
    },
  },
];

const title = { en: 'Speed, Time and Distance', hi: 'चाल, समय और दूरी' };

export default {
  id: 'speed-and-distance',
  subjectId: 'maths',
  title,
  topics: [{ id: 'speed-and-distance', title }],
  problemTypes,
} satisfies ChapterGenerator;
