import { formatDegrees } from '../../number-format.js';
import type { ProblemType } from '../../problem-type.js';
import { ORIGIN, drawDiagram, findIntersection } from '../../support/geometry-diagram.js';
import { getPolarPoint, type Point } from '../../support/svg.js';
import { formatCentimetres } from '../../support/unit-formats.js';
import { createNumericProblem } from '../../support/worked-problem.js';
import { drawPythagoreanTriple } from './pythagorean-triples.js';

export const CIRCLE_TOPIC_ID = 'circles';

const UNIT_CIRCLES = [{ centre: ORIGIN, radius: 1 }];

function getUnitPoint(degrees: number): Point {
  return getPolarPoint(ORIGIN, 1, degrees);
}

function getArccosDegrees(cosine: number): number {
  return (Math.acos(cosine) * 180) / Math.PI;
}

const problemTypes: ProblemType[] = [
  {
    id: 'central-angle',
    level: 'easy',
    generate(random) {
      const angle = random.integer(40, 68);
      return createNumericProblem(random, {
        parameters: { central: 2 * angle },
        stimulus: drawDiagram({
          points: {
            O: ORIGIN,
            A: getUnitPoint(100),
            B: getUnitPoint(270 - angle),
            C: getUnitPoint(270 + angle),
          },
          polylines: ['BAC', 'BOC'],
          circles: UNIT_CIRCLES,
          angles: { BOC: `${2 * angle}°`, BAC: 'x' },
        }),
        stem: {
          en: `O is the centre of the circle and A lies on the major arc BC. If ∠BOC = ${2 * angle}°, find ∠BAC.`,
          hi: `O वृत्त का केंद्र है और A दीर्घ चाप BC पर स्थित है। यदि ∠BOC = ${2 * angle}° है, तो ∠BAC ज्ञात कीजिए।`,
        },
        answer: angle,
        mistakes: [90 - angle, 180 - 2 * angle, 180 - angle],
        format: formatDegrees,
        steps: [
          {
            en: 'The angle that an arc subtends at the centre is twice the angle that it subtends on the rest of the circle.',
            hi: 'किसी चाप द्वारा केंद्र पर बना कोण, वृत्त के शेष भाग पर बने कोण का दुगुना होता है।',
          },
          `∠BAC = ${2 * angle}° ÷ 2 = ${angle}°`,
        ],
      });
    },
  },
  {
    id: 'chord-length',
    level: 'medium',
    generate(random) {
      const [half, distance, radius] = drawPythagoreanTriple(random, 40);
      return createNumericProblem(random, {
        parameters: { radius, distance },
        stimulus: drawDiagram({
          points: { O: ORIGIN, A: [-half, distance], B: [half, distance], M: [0, distance] },
          polylines: ['AMB', 'AOM'],
          circles: [{ centre: ORIGIN, radius }],
        }),
        stem: {
          en: `A circle with centre O has a radius of ${radius} cm. The perpendicular OM to the chord AB is ${distance} cm long. Find AB.`,
          hi: `केंद्र O वाले वृत्त की त्रिज्या ${radius} सेमी है। जीवा AB पर डाले गए लंब OM की लंबाई ${distance} सेमी है। AB ज्ञात कीजिए।`,
        },
        answer: 2 * half,
        upperBound: 2 * radius,
        mistakes: [half, 2 * (radius - distance), 2 * distance, radius + distance],
        format: formatCentimetres,
        steps: [
          {
            en: 'The perpendicular from the centre bisects the chord.',
            hi: 'केंद्र से डाला गया लंब जीवा को समद्विभाजित करता है।',
          },
          `AM = √(${radius}² − ${distance}²) = ${half}`,
          `AB = 2 × ${half} = ${2 * half}`,
        ],
      });
    },
  },
  {
    id: 'tangent-secant',
    level: 'hard',
    generate(random) {
      const [pa, ab] = [random.integer(3, 20), random.integer(5, 30)];
      const tangent = Math.sqrt(pa * (pa + ab));
      if (!Number.isInteger(tangent) || ab > 3 * pa) return undefined;
      const radius = 0.58 * ab;
      const depth = Math.sqrt(radius ** 2 - (ab / 2) ** 2);
      const P: Point = [-ab / 2 - pa, depth];
      const centreDistance = Math.hypot(...P);
      const direction =
        360 - getArccosDegrees(P[0] / centreDistance) - getArccosDegrees(radius / centreDistance);
      return createNumericProblem(random, {
        parameters: { pa, tangent },
        stimulus: drawDiagram({
          points: {
            P,
            A: [-ab / 2, depth],
            B: [ab / 2, depth],
            T: getPolarPoint(ORIGIN, radius, direction),
          },
          polylines: ['TPAB'],
          circles: [{ centre: ORIGIN, radius }],
        }),
        stem: {
          en: `PT is a tangent to the circle at T and PAB is a secant. If PT = ${tangent} cm and PA = ${pa} cm, find the chord AB.`,
          hi: `PT वृत्त की बिंदु T पर स्पर्श रेखा और PAB छेदक रेखा है। यदि PT = ${tangent} सेमी और PA = ${pa} सेमी है, तो जीवा AB ज्ञात कीजिए।`,
        },
        answer: ab,
        mistakes: [pa + ab, tangent - pa, 2 * (tangent - pa)],
        format: formatCentimetres,
        steps: [
          'PT² = PA × PB',
          `PB = ${tangent ** 2} ÷ ${pa} = ${pa + ab}`,
          `AB = PB − PA = ${pa + ab} − ${pa} = ${ab}`,
        ],
      });
    },
  },
  {
    id: 'cyclic-diameter',
    level: 'hard',
    generate(random) {
      const angle = random.integer(112, 142);
      const arc = 2 * (angle - 90);
      return createNumericProblem(random, {
        parameters: { angle },
        stimulus: drawDiagram({
          points: {
            A: getUnitPoint(180),
            B: getUnitPoint(0),
            C: getUnitPoint(arc),
            D: getUnitPoint(90 + arc / 2),
          },
          polylines: ['ABCDA', 'AC'],
          circles: UNIT_CIRCLES,
          angles: { BAC: 'x' },
        }),
        stem: {
          en: `ABCD is a cyclic quadrilateral and AB is a diameter of the circle. If ∠ADC = ${angle}°, find ∠BAC.`,
          hi: `ABCD एक चक्रीय चतुर्भुज है और AB वृत्त का व्यास है। यदि ∠ADC = ${angle}° है, तो ∠BAC ज्ञात कीजिए।`,
        },
        answer: angle - 90,
        mistakes: [180 - angle, (180 - angle) / 2, angle / 2],
        format: formatDegrees,
        steps: [
          {
            en: `∠ABC = 180° − ${angle}° = ${180 - angle}° (opposite angles of a cyclic quadrilateral)`,
            hi: `∠ABC = 180° − ${angle}° = ${180 - angle}° (चक्रीय चतुर्भुज के सम्मुख कोण)`,
          },
          { en: '∠ACB = 90° (angle in a semicircle)', hi: '∠ACB = 90° (अर्धवृत्त का कोण)' },
          `∠BAC = 90° − ${180 - angle}° = ${angle - 90}°`,
        ],
      });
    },
  },
  {
    id: 'transverse-tangent',
    level: 'advanced',
    generate(random) {
      const [radiusSum, tangent, distance] = drawPythagoreanTriple(random, 50);
      const small = random.integer(3, 14);
      const large = radiusSum - small;
      if (
        large <= small ||
        large > 2.5 * small ||
        radiusSum < 0.45 * distance ||
        radiusSum > 0.85 * distance
      )
        return undefined;
      const direction = getArccosDegrees(radiusSum / distance);
      const Q: Point = [distance, 0];
      return createNumericProblem(random, {
        parameters: { large, distance, tangent },
        stimulus: drawDiagram({
          points: {
            P: ORIGIN,
            Q,
            A: getPolarPoint(ORIGIN, large, direction),
            B: getPolarPoint(Q, small, direction + 180),
          },
          polylines: ['PABQP'],
          circles: [
            { centre: ORIGIN, radius: large },
            { centre: Q, radius: small },
          ],
        }),
        stem: {
          en: `The centres P and Q of two circles are ${distance} cm apart, and their transverse common tangent AB is ${tangent} cm long. If the radius PA is ${large} cm, find the radius QB.`,
          hi: `दो वृत्तों के केंद्रों P और Q के बीच की दूरी ${distance} सेमी है और उनकी अनुप्रस्थ उभयनिष्ठ स्पर्श रेखा AB की लंबाई ${tangent} सेमी है। यदि त्रिज्या PA = ${large} सेमी है, तो त्रिज्या QB ज्ञात कीजिए।`,
        },
        answer: small,
        mistakes: [distance - tangent, radiusSum / 2, tangent - large],
        format: formatCentimetres,
        steps: [
          'AB² = PQ² − (PA + QB)²',
          `PA + QB = √(${distance}² − ${tangent}²) = ${radiusSum}`,
          `QB = ${radiusSum} − ${large} = ${small}`,
        ],
      });
    },
  },
  {
    id: 'produced-cyclic-sides',
    level: 'advanced',
    generate(random) {
      const [p, q] = [random.integer(28, 44), random.integer(28, 44)];
      if (p === q || (p + q) % 2 !== 0) return undefined;
      const angle = (180 - p - q) / 2;
      // The arcs AB, BC and CD subtend 2q + angle, angle and angle at the centre.
      const start = 270 - q - angle / 2;
      const [A, B, C, D] = [0, 2 * q + angle, 2 * q + 2 * angle, 2 * q + 3 * angle].map((arc) =>
        getUnitPoint(start + arc),
      );
      return createNumericProblem(random, {
        parameters: { p, q },
        stimulus: drawDiagram({
          points: { A, B, C, D, P: findIntersection(A, B, D, C), Q: findIntersection(A, D, B, C) },
          polylines: ['ABPCDA', 'BCQD'],
          circles: UNIT_CIRCLES,
          angles: { BAD: 'x' },
        }),
        stem: {
          en: `In cyclic quadrilateral ABCD, AB and DC produced meet at P, and AD and BC produced meet at Q. If ∠APD = ${p}° and ∠AQB = ${q}°, find ∠BAD.`,
          hi: `चक्रीय चतुर्भुज ABCD में AB और DC बढ़ाने पर P पर तथा AD और BC बढ़ाने पर Q पर मिलती हैं। यदि ∠APD = ${p}° और ∠AQB = ${q}° है, तो ∠BAD ज्ञात कीजिए।`,
        },
        answer: angle,
        mistakes: [p + q, (p + q) / 2, 90 - p, 90 - q],
        format: formatDegrees,
        steps: [
          {
            en: `Let ∠BAD = x. In △APD, ∠ADC = ${180 - p}° − x`,
            hi: `माना ∠BAD = x। △APD में ∠ADC = ${180 - p}° − x`,
          },
          { en: `In △AQB, ∠ABC = ${180 - q}° − x`, hi: `△AQB में ∠ABC = ${180 - q}° − x` },
          `∠ADC + ∠ABC = 180° ⇒ ${360 - p - q}° − 2x = 180°`,
          `x = ${angle}°`,
        ],
      });
    },
  },
];

export const CIRCLE_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: CIRCLE_TOPIC_ID,
}));
