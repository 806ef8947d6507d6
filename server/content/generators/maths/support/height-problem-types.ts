import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { ProblemType } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import { formatMetres } from '../../support/unit-formats.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';

export const HEIGHT_TOPIC_ID = 'heights-and-distances';

/** The Hindi nouns are feminine. */
const STRUCTURES = [
  { en: 'tower', hi: 'मीनार' },
  { en: 'building', hi: 'इमारत' },
  { en: 'chimney', hi: 'चिमनी' },
];

function formatSurdMetres(coefficient: number, radicand = 3): BilingualText {
  return { en: `${coefficient}√${radicand} m`, hi: `${coefficient}√${radicand} मीटर` };
}

const problemTypes: ProblemType[] = [
  {
    id: 'ladder-foot',
    level: 'easy',
    generate(random) {
      const [distance, isLengthGiven] = [random.integer(4, 14) / 2, random.bool()];
      const length = 2 * distance;
      return createNumericProblem(random, {
        parameters: isLengthGiven ? { length } : { distance },
        stem: isLengthGiven
          ? {
              en: `A ladder ${length} m long leans against a wall at 60° to the ground. How far is its foot from the wall?`,
              hi: `${length} मीटर लंबी एक सीढ़ी दीवार के सहारे भूमि से 60° का कोण बनाते हुए टिकी है। इसका पाद दीवार से कितनी दूर है?`,
            }
          : {
              en: `A ladder leans against a wall at 60° to the ground, with its foot ${distance} m from the wall. How long is the ladder?`,
              hi: `एक सीढ़ी दीवार के सहारे भूमि से 60° का कोण बनाते हुए टिकी है और इसका पाद दीवार से ${distance} मीटर दूर है। सीढ़ी की लंबाई कितनी है?`,
            },
        answer: isLengthGiven ? distance : length,
        decimalCount: 1,
        mistakes: isLengthGiven
          ? [2 * length, length / 3, length / 4]
          : [distance / 2, 3 * distance],
        format: formatMetres,
        steps: [
          {
            en: 'cos 60° = distance from the wall ÷ length of the ladder = 1/2',
            hi: 'cos 60° = दीवार से दूरी ÷ सीढ़ी की लंबाई = 1/2',
          },
          isLengthGiven
            ? labelStep('Distance', 'दूरी', `${length} ÷ 2 = ${distance}`)
            : labelStep('Length', 'लंबाई', `${distance} × 2 = ${length}`),
        ],
      });
    },
  },
  {
    id: 'single-elevation',
    level: 'medium',
    generate(random) {
      const [unit, angle, structure] = [
        random.integer(4, 20),
        random.pick([30, 60]),
        random.pick(STRUCTURES),
      ];
      const distance = 3 * unit;
      const coefficient = angle === 30 ? unit : distance;
      return {
        parameters: { distance, angle },
        stem: {
          en: `From a point on level ground ${distance} m from the foot of a ${structure.en}, the angle of elevation of its top is ${angle}°. Find its height.`,
          hi: `समतल भूमि पर एक ${structure.hi} के पाद से ${distance} मीटर दूर स्थित बिंदु से उसके शिखर का उन्नयन कोण ${angle}° है। उसकी ऊँचाई ज्ञात कीजिए।`,
        },
        answer: formatSurdMetres(coefficient),
        distractors: [
          formatSurdMetres(4 * unit - coefficient),
          ...random.shuffle([
            formatSurdMetres(2 * coefficient),
            formatSurdMetres(coefficient, 2),
            formatMetres(2 * coefficient),
          ]),
        ],
        solution: joinLines(
          `tan ${angle}° = h/${distance}`,
          `h = ${distance} × ${angle === 30 ? '1/√3' : '√3'} = ${coefficient}√3`,
        ),
      };
    },
  },
  {
    id: 'two-elevations',
    level: 'hard',
    generate(random) {
      const [distance, structure] = [4 * random.integer(5, 30), random.pick(STRUCTURES)];
      const isOpposite = random.bool();
      const coefficient = distance / (isOpposite ? 4 : 2);
      return {
        parameters: { distance, isOpposite },
        stem: {
          en: `Two points on level ground are ${distance} m apart, in line with the foot of a ${structure.en} and on ${isOpposite ? 'opposite sides' : 'the same side'} of it. The angles of elevation of its top from them are 30° and 60°. Find its height.`,
          hi: `समतल भूमि पर दो बिंदु एक ${structure.hi} के पाद की सीध में, उसके ${isOpposite ? 'विपरीत ओर' : 'एक ही ओर'}, परस्पर ${distance} मीटर की दूरी पर हैं। इनसे उसके शिखर के उन्नयन कोण 30° और 60° हैं। उसकी ऊँचाई ज्ञात कीजिए।`,
        },
        answer: formatSurdMetres(coefficient),
        distractors: [
          formatSurdMetres(distance / (isOpposite ? 2 : 4)),
          ...random.shuffle([
            formatSurdMetres(distance),
            formatMetres(coefficient),
            formatSurdMetres(coefficient, 2),
          ]),
        ],
        solution: joinLines(
          {
            en: 'For height h, the points are h√3 and h/√3 from the foot.',
            hi: 'ऊँचाई h होने पर बिंदु पाद से h√3 और h/√3 दूरी पर हैं।',
          },
          `h√3 ${isOpposite ? '+' : '−'} h/√3 = ${distance}`,
          `${isOpposite ? 4 : 2}h/√3 = ${distance} ⇒ h = ${coefficient}√3`,
        ),
      };
    },
  },
  {
    id: 'cloud-reflection',
    level: 'advanced',
    generate(random) {
      const height = 10 * random.integer(4, 25);
      return createNumericProblem(random, {
        parameters: { height },
        stem: {
          en: `From a point ${height} m above a lake, the angle of elevation of a cloud is 30° and the angle of depression of its reflection in the lake is 60°. How high is the cloud above the lake?`,
          hi: `झील से ${height} मीटर ऊपर स्थित एक बिंदु से बादल का उन्नयन कोण 30° और झील में उसके प्रतिबिंब का अवनमन कोण 60° है। बादल झील से कितनी ऊँचाई पर है?`,
        },
        answer: 2 * height,
        mistakes: [3 * height, 1.5 * height, 4 * height, height],
        format: formatMetres,
        steps: [
          {
            en: 'Let the cloud be H above the lake, at a horizontal distance d. Its reflection is H below the surface.',
            hi: 'माना बादल झील से H ऊँचाई और d क्षैतिज दूरी पर है। उसका प्रतिबिंब सतह से H नीचे होगा।',
          },
          `H − ${height} = d tan 30°, H + ${height} = d tan 60°`,
          `H + ${height} = 3(H − ${height}) ⇒ H = ${2 * height}`,
        ],
      });
    },
  },
];

export const HEIGHT_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: HEIGHT_TOPIC_ID,
}));
