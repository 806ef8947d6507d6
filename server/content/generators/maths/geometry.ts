import { formatDegrees } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import {
  ORIGIN,
  constructTriangleByAngles,
  constructTriangleBySides,
  drawDiagram,
  findIntersection,
} from '../support/geometry-diagram.js';
import { getPolarPoint, interpolatePoint, type Point } from '../support/svg.js';
import { formatCentimetres, formatSquareCentimetres } from '../support/unit-formats.js';
import { createNumericProblem, labelStep } from '../support/worked-problem.js';
import { CIRCLE_PROBLEM_TYPES, CIRCLE_TOPIC_ID } from './support/circle-problem-types.js';
import { drawPythagoreanTriple } from './support/pythagorean-triples.js';

const problemTypes: ProblemType[] = [
  {
    id: 'exterior-angle',
    level: 'easy',
    generate(random) {
      const [a, b] = [random.integer(48, 80), random.integer(42, 70)];
      return createNumericProblem(random, {
        parameters: { a, b },
        stimulus: drawDiagram({
          points: { ...constructTriangleByAngles(b, 180 - a - b), D: [1.45, 0] },
          polylines: ['ABCA', 'CD'],
          angles: { BAC: `${a}°`, ABC: `${b}°`, ACD: 'x' },
        }),
        stem: {
          en: `Side BC of △ABC is produced to D. If ∠A = ${a}° and ∠B = ${b}°, find ∠ACD.`,
          hi: `△ABC की भुजा BC को D तक बढ़ाया गया है। यदि ∠A = ${a}° और ∠B = ${b}° है, तो ∠ACD ज्ञात कीजिए।`,
        },
        answer: a + b,
        upperBound: 180,
        mistakes: [180 - a, 180 - b, 180 - a - b, a + b + 10],
        format: formatDegrees,
        steps: [
          {
            en: 'An exterior angle equals the sum of the two opposite interior angles.',
            hi: 'बहिष्कोण दोनों सम्मुख अंतःकोणों के योग के बराबर होता है।',
          },
          `∠ACD = ${a}° + ${b}° = ${a + b}°`,
        ],
      });
    },
  },
  {
    id: 'right-triangle-side',
    level: 'easy',
    generate(random) {
      const [p, q, hypotenuse] = drawPythagoreanTriple(random, 40);
      const [ab, bc] = [Math.min(p, q), Math.max(p, q)];
      const isLegAsked = random.bool();
      const [givenName, given, target] = isLegAsked ? ['AC', hypotenuse, 'BC'] : ['BC', bc, 'AC'];
      const answer = isLegAsked ? bc : hypotenuse;
      const sign = isLegAsked ? '−' : '+';
      return createNumericProblem(random, {
        parameters: { ab, [givenName.toLowerCase()]: given },
        stimulus: drawDiagram({
          points: constructTriangleBySides(bc, hypotenuse, ab),
          polylines: ['ABCA'],
          angles: { ABC: '90°' },
        }),
        stem: {
          en: `In △ABC, ∠B = 90°, AB = ${ab} cm and ${givenName} = ${given} cm. Find ${target}.`,
          hi: `△ABC में ∠B = 90°, AB = ${ab} सेमी और ${givenName} = ${given} सेमी है। ${target} ज्ञात कीजिए।`,
        },
        answer,
        mistakes: [isLegAsked ? given - ab : given + ab],
        format: formatCentimetres,
        steps: [
          {
            en: `By Pythagoras’ theorem, ${target}² = ${givenName}² ${sign} AB²`,
            hi: `पाइथागोरस प्रमेय से, ${target}² = ${givenName}² ${sign} AB²`,
          },
          `${target} = √(${given ** 2} ${sign} ${ab ** 2}) = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'parallel-lines',
    level: 'easy',
    generate(random) {
      const angle = random.integer(42, 78);
      const P = getPolarPoint(ORIGIN, 1, angle);
      return createNumericProblem(random, {
        parameters: { angle },
        stimulus: drawDiagram({
          points: {
            A: [-1, P[1]],
            B: [1.6, P[1]],
            C: [-1, 0],
            D: [1.6, 0],
            P,
            Q: ORIGIN,
            E: interpolatePoint(ORIGIN, P, 1.55),
            F: interpolatePoint(ORIGIN, P, -0.4),
          },
          polylines: ['APB', 'CQD', 'EPQF'],
          angles: { EPB: `${angle}°`, PQC: 'x' },
        }),
        stem: {
          en: `In the figure, AB ∥ CD and the transversal EF meets them at P and Q. If ∠EPB = ${angle}°, find ∠PQC.`,
          hi: `आकृति में AB ∥ CD है और तिर्यक रेखा EF इन्हें P और Q पर काटती है। यदि ∠EPB = ${angle}° है, तो ∠PQC ज्ञात कीजिए।`,
        },
        answer: 180 - angle,
        upperBound: 180,
        mistakes: [90 + angle, 2 * angle, angle, 190 - angle],
        format: formatDegrees,
        steps: [
          {
            en: `∠PQD = ∠EPB = ${angle}° (corresponding angles)`,
            hi: `∠PQD = ∠EPB = ${angle}° (संगत कोण)`,
          },
          {
            en: `∠PQC = 180° − ${angle}° = ${180 - angle}° (linear pair)`,
            hi: `∠PQC = 180° − ${angle}° = ${180 - angle}° (रैखिक युग्म)`,
          },
        ],
      });
    },
  },
  {
    id: 'parallel-segment',
    level: 'medium',
    generate(random) {
      const [ad, db] = random.sample([3, 4, 5, 6, 8, 9, 10], 2);
      const bc = random.integer(10, 28);
      const [ab, share] = [ad + db, ad / (ad + db)];
      if (bc === ab || bc > 1.6 * ab || bc < 0.7 * ab) return undefined;
      const { A, B, C } = constructTriangleBySides(bc, 1.1 * ab, ab);
      return createNumericProblem(random, {
        parameters: { ad, db, bc },
        stimulus: drawDiagram({
          points: { A, B, C, D: interpolatePoint(A, B, share), E: interpolatePoint(A, C, share) },
          polylines: ['ADBCEA', 'DE'],
        }),
        stem: {
          en: `In △ABC, D is on AB, E is on AC and DE ∥ BC. If AD = ${ad} cm, DB = ${db} cm and BC = ${bc} cm, find DE.`,
          hi: `△ABC में D भुजा AB पर और E भुजा AC पर है तथा DE ∥ BC है। यदि AD = ${ad} सेमी, DB = ${db} सेमी और BC = ${bc} सेमी है, तो DE ज्ञात कीजिए।`,
        },
        answer: bc * share,
        upperBound: bc,
        mistakes: [(bc * ad) / db, bc * (1 - share), bc / 2],
        format: formatCentimetres,
        steps: [
          '△ADE ∼ △ABC ⇒ DE/BC = AD/AB',
          `AB = ${ad} + ${db} = ${ab}`,
          `DE = ${bc} × ${ad}/${ab} = ${(bc * ad) / ab}`,
        ],
      });
    },
  },
  {
    id: 'polygon-diagonals',
    level: 'medium',
    generate(random) {
      const sideCount = random.pick([5, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30]);
      const exterior = 360 / sideCount;
      const excess = 180 - 2 * exterior;
      const isExcessGiven = random.bool();
      const answer = (sideCount * (sideCount - 3)) / 2;
      return createNumericProblem(random, {
        parameters: isExcessGiven ? { excess } : { interior: 180 - exterior },
        stem: {
          en: `Each interior angle of a regular polygon is ${isExcessGiven ? `${excess}° more than its exterior angle` : `${180 - exterior}°`}. How many diagonals does it have?`,
          hi: `एक सम बहुभुज का प्रत्येक अंतःकोण ${isExcessGiven ? `उसके बहिष्कोण से ${excess}° अधिक` : `${180 - exterior}°`} है। इसके विकर्णों की संख्या कितनी है?`,
        },
        answer,
        mistakes: [answer + sideCount, answer - sideCount + 2, 2 * answer, answer + sideCount - 1],
        steps: [
          labelStep(
            'Exterior angle',
            'बहिष्कोण',
            isExcessGiven
              ? `(180° − ${excess}°) ÷ 2 = ${exterior}°`
              : `180° − ${180 - exterior}° = ${exterior}°`,
          ),
          labelStep('Number of sides n', 'भुजाओं की संख्या n', `360 ÷ ${exterior} = ${sideCount}`),
          labelStep(
            'Number of diagonals',
            'विकर्णों की संख्या',
            `n(n − 3)/2 = ${sideCount} × ${sideCount - 3} ÷ 2 = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'incentre-angle',
    level: 'hard',
    generate(random) {
      const a = 2 * random.integer(22, 42);
      const [b, angle] = [98 - a / 2, 90 + a / 2];
      const c = 180 - a - b;
      return createNumericProblem(random, {
        parameters: { angle },
        stimulus: drawDiagram({
          points: {
            ...constructTriangleByAngles(b, c),
            I: constructTriangleByAngles(b / 2, c / 2).A,
          },
          polylines: ['ABCA', 'BIC'],
          angles: { BIC: `${angle}°`, BAC: 'x' },
        }),
        stem: {
          en: `In △ABC, the bisectors of ∠B and ∠C meet at I. If ∠BIC = ${angle}°, find ∠BAC.`,
          hi: `△ABC में ∠B और ∠C के समद्विभाजक I पर मिलते हैं। यदि ∠BIC = ${angle}° है, तो ∠BAC ज्ञात कीजिए।`,
        },
        answer: a,
        mistakes: [180 - angle, angle / 2, a / 2],
        format: formatDegrees,
        steps: [
          { en: 'At the incentre, ∠BIC = 90° + ∠A/2', hi: 'अंतःकेंद्र पर ∠BIC = 90° + ∠A/2' },
          `∠A = 2 × (${angle}° − 90°) = ${a}°`,
        ],
      });
    },
  },
  {
    id: 'angle-bisector',
    level: 'hard',
    generate(random) {
      const [ab, ac, bc] = [random.integer(8, 21), random.integer(8, 24), random.integer(12, 28)];
      if (ab === ac || bc > 0.8 * (ab + ac) || Math.abs(ab - ac) > bc / 2) return undefined;
      const answer = (bc * ab) / (ab + ac);
      return createNumericProblem(random, {
        parameters: { ab, ac, bc },
        stimulus: drawDiagram({
          points: { ...constructTriangleBySides(bc, ac, ab), D: [answer, 0] },
          polylines: ['ABDCA', 'AD'],
        }),
        stem: {
          en: `In △ABC, the bisector of ∠A meets BC at D. If AB = ${ab} cm, AC = ${ac} cm and BC = ${bc} cm, find BD.`,
          hi: `△ABC में ∠A का समद्विभाजक BC से D पर मिलता है। यदि AB = ${ab} सेमी, AC = ${ac} सेमी और BC = ${bc} सेमी है, तो BD ज्ञात कीजिए।`,
        },
        answer,
        decimalCount: 1,
        mistakes: [bc - answer, bc / 2, (bc * ab) / ac],
        format: formatCentimetres,
        steps: [
          {
            en: `By the angle bisector theorem, BD : DC = AB : AC = ${ab} : ${ac}`,
            hi: `कोण समद्विभाजक प्रमेय से, BD : DC = AB : AC = ${ab} : ${ac}`,
          },
          `BD = ${bc} × ${ab}/${ab + ac} = ${answer}`,
        ],
      });
    },
  },
  {
    id: 'median-length',
    level: 'advanced',
    generate(random) {
      const [ab, ac, half] = [random.integer(7, 25), random.integer(7, 25), random.integer(4, 15)];
      const square = (ab ** 2 + ac ** 2) / 2 - half ** 2;
      const median = Math.sqrt(square);
      if (!Number.isInteger(median) || median % 3 !== 0 || ab === ac) return undefined;
      if (median < 0.7 * half || Math.abs(ab - ac) > 1.3 * half || median > 3 * half)
        return undefined;
      const [{ A, B, C }, D] = [constructTriangleBySides(2 * half, ac, ab), [half, 0] as Point];
      return createNumericProblem(random, {
        parameters: { ab, ac, bc: 2 * half },
        stimulus: drawDiagram({
          points: { A, B, C, D, G: interpolatePoint(A, D, 2 / 3) },
          polylines: ['ABDCA', 'AGD'],
        }),
        stem: {
          en: `In △ABC, AB = ${ab} cm, AC = ${ac} cm and BC = ${2 * half} cm. AD is a median and G is the centroid. Find AG.`,
          hi: `△ABC में AB = ${ab} सेमी, AC = ${ac} सेमी और BC = ${2 * half} सेमी है। AD एक माध्यिका और G केंद्रक है। AG ज्ञात कीजिए।`,
        },
        answer: (2 * median) / 3,
        mistakes: [median, median / 3, median / 2],
        format: formatCentimetres,
        steps: [
          {
            en: 'By Apollonius’ theorem, AB² + AC² = 2(AD² + BD²)',
            hi: 'अपोलोनियस प्रमेय से, AB² + AC² = 2(AD² + BD²)',
          },
          `AD² = (${ab ** 2} + ${ac ** 2}) ÷ 2 − ${half ** 2} = ${square} ⇒ AD = ${median}`,
          `AG : GD = 2 : 1 ⇒ AG = 2/3 × ${median} = ${(2 * median) / 3}`,
        ],
      });
    },
  },
  {
    id: 'trapezium-diagonals',
    level: 'advanced',
    generate(random) {
      const [p, q] = random.pick([
        [2, 1],
        [3, 2],
        [4, 3],
        [5, 2],
        [5, 3],
      ]);
      const unit = random.integer(2, 9);
      const [lowerArea, upperArea, sideArea] = [p * p * unit, q * q * unit, p * q * unit];
      const [A, B, C, D]: Point[] = [
        ORIGIN,
        [p, 0],
        [(p + q) / 2 - 0.2, -0.65 * p],
        [(p - q) / 2 - 0.2, -0.65 * p],
      ];
      const answer = (p + q) ** 2 * unit;
      return createNumericProblem(random, {
        parameters: { lowerArea, upperArea },
        stimulus: drawDiagram({
          points: { A, B, C, D, O: findIntersection(A, C, B, D) },
          polylines: ['ABCDA', 'AOC', 'BOD'],
        }),
        stem: {
          en: `In trapezium ABCD, AB ∥ DC and the diagonals meet at O. The areas of △AOB and △COD are ${lowerArea} cm² and ${upperArea} cm² respectively. Find the area of the trapezium.`,
          hi: `समलंब ABCD में AB ∥ DC है और विकर्ण O पर मिलते हैं। △AOB और △COD के क्षेत्रफल क्रमशः ${lowerArea} सेमी² और ${upperArea} सेमी² हैं। समलंब का क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer,
        mistakes: [2 * (lowerArea + upperArea), answer - sideArea, answer + sideArea],
        format: formatSquareCentimetres,
        steps: [
          `△AOB ∼ △COD ⇒ AO : OC = √${lowerArea} : √${upperArea} = ${p} : ${q}`,
          labelStep(
            'Area of △BOC = area of △AOD',
            '△BOC का क्षेत्रफल = △AOD का क्षेत्रफल',
            `${lowerArea} × ${q}/${p} = ${sideArea}`,
          ),
          labelStep(
            'Area of the trapezium',
            'समलंब का क्षेत्रफल',
            `${lowerArea} + ${upperArea} + 2 × ${sideArea} = ${answer}`,
          ),
        ],
      });
    },
  },
];

export default {
  id: 'geometry',
  subjectId: 'maths',
  title: { en: 'Geometry', hi: 'ज्यामिति' },
  topics: [
    {
      id: 'triangles-and-polygons',
      title: { en: 'Lines, triangles and polygons', hi: 'रेखाएँ, त्रिभुज और बहुभुज' },
    },
    { id: CIRCLE_TOPIC_ID, title: { en: 'Circles', hi: 'वृत्त' } },
  ],
  problemTypes: [...problemTypes, ...CIRCLE_PROBLEM_TYPES],
} satisfies ChapterGenerator;
