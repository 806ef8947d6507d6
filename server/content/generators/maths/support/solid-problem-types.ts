import { formatNumber } from '../../number-format.js';
import type { ProblemType } from '../../problem-type.js';
import {
  formatCubicCentimetres,
  formatMinutes,
  formatSquareCentimetres,
} from '../../support/unit-formats.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';
import { drawPythagoreanTriple } from './pythagorean-triples.js';

export const SOLID_TOPIC_ID = 'volume-and-surface-area';
export const PI = 22 / 7;
export const PI_NOTE = { en: '(Take π = 22/7.)', hi: '(π = 22/7 लीजिए।)' };

const problemTypes: ProblemType[] = [
  {
    id: 'cuboid-volume',
    level: 'easy',
    generate(random) {
      const [l, b, h] = [random.integer(10, 20), random.integer(5, 9), random.integer(3, 8)];
      return createNumericProblem(random, {
        parameters: { l, b, h },
        stem: {
          en: `A cuboidal box is ${l} cm long, ${b} cm wide and ${h} cm high. Find its volume.`,
          hi: `एक घनाभाकार डिब्बा ${l} सेमी लंबा, ${b} सेमी चौड़ा और ${h} सेमी ऊँचा है। इसका आयतन ज्ञात कीजिए।`,
        },
        answer: l * b * h,
        mistakes: [2 * (l * b + b * h + h * l), 2 * h * (l + b), l * b * (h + 1)],
        format: formatCubicCentimetres,
        steps: [
          { en: 'Volume = length × breadth × height', hi: 'आयतन = लंबाई × चौड़ाई × ऊँचाई' },
          `= ${l} × ${b} × ${h} = ${l * b * h}`,
        ],
      });
    },
  },
  {
    id: 'cube-surface',
    level: 'easy',
    generate(random) {
      const edge = random.integer(3, 18);
      return createNumericProblem(random, {
        parameters: { volume: edge ** 3 },
        stem: {
          en: `The volume of a cube is ${edge ** 3} cm³. Find its total surface area.`,
          hi: `एक घन का आयतन ${edge ** 3} सेमी³ है। इसका संपूर्ण पृष्ठीय क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer: 6 * edge ** 2,
        mistakes: [4 * edge ** 2, 6 * (edge + 1) ** 2, 6 * (edge - 1) ** 2, 8 * edge ** 2],
        format: formatSquareCentimetres,
        steps: [
          labelStep('Edge', 'भुजा', `∛${edge ** 3} = ${edge}`),
          labelStep('Total surface area', 'संपूर्ण पृष्ठीय क्षेत्रफल', `6 × ${edge}² = ${6 * edge ** 2}`),
        ],
      });
    },
  },
  {
    id: 'cylinder-volume',
    level: 'medium',
    generate(random) {
      const [radius, height] = [random.integer(3, 14), random.integer(5, 28)];
      if ((radius * height) % 7 !== 0) return undefined;
      const curvedArea = (44 * radius * height) / 7;
      const answer = (curvedArea * radius) / 2;
      return createNumericProblem(random, {
        parameters: { curvedArea, height },
        stem: {
          en: `A right circular cylinder has a curved surface area of ${curvedArea} cm² and a height of ${height} cm. Find its volume. ${PI_NOTE.en}`,
          hi: `एक लंब वृत्तीय बेलन का वक्र पृष्ठीय क्षेत्रफल ${curvedArea} सेमी² और ऊँचाई ${height} सेमी है। इसका आयतन ज्ञात कीजिए। ${PI_NOTE.hi}`,
        },
        answer,
        mistakes: [2 * answer, answer / 3, answer / 2, (curvedArea * height) / 2],
        format: formatCubicCentimetres,
        steps: [
          `2πrh = 2 × 22/7 × r × ${height} = ${curvedArea} ⇒ r = ${radius}`,
          labelStep('Volume', 'आयतन', `πr²h = 22/7 × ${radius}² × ${height} = ${answer}`),
        ],
      });
    },
  },
  {
    id: 'cone-surface',
    level: 'medium',
    generate(random) {
      const [radius, height, slant] = drawPythagoreanTriple(random, 90);
      const isTotal = random.bool();
      const [curvedArea, baseArea] = [PI * radius * slant, PI * radius ** 2];
      const answer = isTotal ? curvedArea + baseArea : curvedArea;
      const [en, hi] = isTotal ? ['total', 'संपूर्ण'] : ['curved', 'वक्र'];
      const working = isTotal
        ? `πr(l + r) = 22/7 × ${radius} × ${slant + radius}`
        : `πrl = 22/7 × ${radius} × ${slant}`;
      return createNumericProblem(random, {
        parameters: { radius, height, isTotal },
        stem: {
          en: `A solid right circular cone has a base radius of ${radius} cm and a height of ${height} cm. Find its ${en} surface area. ${PI_NOTE.en}`,
          hi: `एक ठोस लंब वृत्तीय शंकु के आधार की त्रिज्या ${radius} सेमी और ऊँचाई ${height} सेमी है। इसका ${hi} पृष्ठीय क्षेत्रफल ज्ञात कीजिए। ${PI_NOTE.hi}`,
        },
        answer,
        mistakes: [curvedArea, curvedArea + baseArea, PI * radius * height, 2 * curvedArea],
        format: formatSquareCentimetres,
        steps: [
          labelStep('Slant height l', 'तिर्यक ऊँचाई l', `√(${radius}² + ${height}²) = ${slant}`),
          `${working} = ${formatNumber(answer)}`,
        ],
      });
    },
  },
  {
    id: 'recast-sphere',
    level: 'hard',
    generate(random) {
      const [sphereRadius, radius, height] = [
        random.integer(6, 15),
        random.integer(2, 5),
        random.integer(3, 9),
      ];
      const answer = (4 * sphereRadius ** 3) / (radius ** 2 * height);
      return createNumericProblem(random, {
        parameters: { sphereRadius, diameter: 2 * radius, height },
        stem: {
          en: `A solid metal sphere of radius ${sphereRadius} cm is melted and recast, without waste, into solid cones of base diameter ${2 * radius} cm and height ${height} cm. How many cones are made?`,
          hi: `${sphereRadius} सेमी त्रिज्या वाले धातु के एक ठोस गोले को पिघलाकर, बिना किसी बर्बादी के, ${2 * radius} सेमी आधार-व्यास और ${height} सेमी ऊँचाई वाले ठोस शंकु बनाए जाते हैं। कितने शंकु बनेंगे?`,
        },
        answer,
        mistakes: [answer / 4, answer / 3, 2 * answer, (3 * answer) / 2],
        steps: [
          labelStep('Volume of the sphere', 'गोले का आयतन', `4/3 × π × ${sphereRadius}³`),
          labelStep('Volume of a cone', 'एक शंकु का आयतन', `1/3 × π × ${radius}² × ${height}`),
          labelStep(
            'Number of cones',
            'शंकुओं की संख्या',
            `${4 * sphereRadius ** 3} ÷ ${radius ** 2 * height} = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'pyramid-surface',
    level: 'hard',
    generate(random) {
      const [halfSide, height, slant] = drawPythagoreanTriple(random, 30);
      const side = 2 * halfSide;
      const answer = 2 * side * slant + side ** 2;
      return createNumericProblem(random, {
        parameters: { side, height },
        stem: {
          en: `A right pyramid of height ${height} cm stands on a square base of side ${side} cm. Find its total surface area.`,
          hi: `${height} सेमी ऊँचे एक लंब पिरामिड का आधार ${side} सेमी भुजा वाला वर्ग है। इसका संपूर्ण पृष्ठीय क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer,
        mistakes: [
          2 * side * slant,
          2 * side * height + side ** 2,
          4 * side * slant + side ** 2,
          answer + side ** 2,
        ],
        format: formatSquareCentimetres,
        steps: [
          labelStep('Slant height', 'तिर्यक ऊँचाई', `√(${height}² + ${halfSide}²) = ${slant}`),
          labelStep(
            'Lateral surface area',
            'पार्श्व पृष्ठीय क्षेत्रफल',
            `1/2 × ${4 * side} × ${slant} = ${2 * side * slant}`,
          ),
          labelStep(
            'Total surface area',
            'संपूर्ण पृष्ठीय क्षेत्रफल',
            `${2 * side * slant} + ${side}² = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'frustum-volume',
    level: 'advanced',
    generate(random) {
      const [offset, height, slant] = drawPythagoreanTriple(random, 35);
      const small = random.integer(4, 16);
      const large = small + offset;
      const radiusTerm = large ** 2 + large * small + small ** 2;
      const answer = (PI * height * radiusTerm) / 3;
      return createNumericProblem(random, {
        parameters: { small, large, slant },
        stem: {
          en: `A bucket is a frustum of a cone with end radii ${large} cm and ${small} cm and a slant height of ${slant} cm. Find its capacity. ${PI_NOTE.en}`,
          hi: `शंकु के छिन्नक के आकार की एक बाल्टी के सिरों की त्रिज्याएँ ${large} सेमी और ${small} सेमी तथा तिर्यक ऊँचाई ${slant} सेमी है। इसकी धारिता ज्ञात कीजिए। ${PI_NOTE.hi}`,
        },
        answer,
        mistakes: [
          (answer * slant) / height,
          (PI * height * (large ** 2 + small ** 2)) / 3,
          (PI * height * (large + small) ** 2) / 3,
        ],
        format: formatCubicCentimetres,
        steps: [
          `h = √(${slant}² − (${large} − ${small})²) = ${height}`,
          `R² + Rr + r² = ${large ** 2} + ${large * small} + ${small ** 2} = ${radiusTerm}`,
          labelStep(
            'Capacity',
            'धारिता',
            `1/3 × 22/7 × ${height} × ${radiusTerm} = ${formatNumber(answer)}`,
          ),
        ],
      });
    },
  },
  {
    id: 'pipe-flow',
    level: 'advanced',
    generate(random) {
      const [pipeDiameter, speed] = [random.pick([10, 20, 40]), random.integer(2, 6)];
      const [tankDiameter, depth] = [2 * random.integer(2, 6), random.integer(2, 5)];
      const pipeRadius = pipeDiameter / 200;
      const columnLength = Math.round((tankDiameter / 2 / pipeRadius) ** 2 * depth);
      const answer = (60 * columnLength) / (1000 * speed);
      if (answer < 15) return undefined;
      return createNumericProblem(random, {
        parameters: { pipeDiameter, speed, tankDiameter, depth },
        stem: {
          en: `Water flows at ${speed} km/h through a pipe of internal diameter ${pipeDiameter} cm into an empty cylindrical tank of diameter ${tankDiameter} m and depth ${depth} m. How long does the tank take to fill?`,
          hi: `${pipeDiameter} सेमी आंतरिक व्यास वाले पाइप से ${speed} किमी/घंटा की चाल से पानी ${tankDiameter} मीटर व्यास और ${depth} मीटर गहराई वाली एक खाली बेलनाकार टंकी में गिरता है। टंकी कितने समय में भरेगी?`,
        },
        answer,
        upperBound: 600,
        mistakes: [answer / 4, 2 * answer, answer / 2],
        format: formatMinutes,
        steps: [
          {
            en: 'Let a column of water L metres long in the pipe fill the tank.',
            hi: 'माना पाइप में L मीटर लंबा जल-स्तंभ टंकी को भर देता है।',
          },
          `π × ${pipeRadius}² × L = π × ${tankDiameter / 2}² × ${depth} ⇒ L = ${columnLength}`,
          labelStep(
            'Time in minutes',
            'समय (मिनट में)',
            `${columnLength} ÷ ${1000 * speed} × 60 = ${answer}`,
          ),
        ],
      });
    },
  },
  {
    id: 'composite-solid',
    level: 'advanced',
    generate(random) {
      const [radius, coneHeight, slant] = drawPythagoreanTriple(random, 35);
      const cylinderHeight = random.integer(8, 30);
      const totalHeight = radius + cylinderHeight + coneHeight;
      const lengthTerm = slant + 2 * cylinderHeight + 2 * radius;
      const answer = PI * radius * lengthTerm;
      return createNumericProblem(random, {
        parameters: { radius, cylinderHeight, totalHeight },
        stem: {
          en: `A solid is a cylinder ${cylinderHeight} cm long with a hemisphere on one end and a cone on the other, all of radius ${radius} cm. Its total length is ${totalHeight} cm. Find its surface area. ${PI_NOTE.en}`,
          hi: `एक ठोस ${cylinderHeight} सेमी लंबे बेलन से बना है, जिसके एक सिरे पर अर्धगोला और दूसरे पर शंकु है। तीनों की त्रिज्या ${radius} सेमी और ठोस की कुल लंबाई ${totalHeight} सेमी है। इसका पृष्ठीय क्षेत्रफल ज्ञात कीजिए। ${PI_NOTE.hi}`,
        },
        answer,
        mistakes: [radius, coneHeight - slant, 2 * radius, -radius].map(
          (error) => PI * radius * (lengthTerm + error),
        ),
        format: formatSquareCentimetres,
        steps: [
          labelStep(
            'Height of the cone',
            'शंकु की ऊँचाई',
            `${totalHeight} − ${cylinderHeight} − ${radius} = ${coneHeight}`,
          ),
          labelStep('Slant height l', 'तिर्यक ऊँचाई l', `√(${radius}² + ${coneHeight}²) = ${slant}`),
          labelStep('Surface area', 'पृष्ठीय क्षेत्रफल', 'πrl + 2πrh + 2πr²'),
          `= 22/7 × ${radius} × (${slant} + ${2 * cylinderHeight} + ${2 * radius}) = ${formatNumber(answer)}`,
        ],
      });
    },
  },
];

export const SOLID_PROBLEM_TYPES = problemTypes.map((type) => ({
  ...type,
  topicId: SOLID_TOPIC_ID,
}));
