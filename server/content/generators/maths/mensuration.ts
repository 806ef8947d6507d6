import { formatNumber, formatPercent, formatRupees } from '../number-format.js';
import type { ChapterGenerator, ProblemType } from '../problem-type.js';
import {
  formatCentimetres,
  formatSquareCentimetres,
  formatSquareMetres,
} from '../support/unit-formats.js';
import { createNumericProblem, labelStep } from '../support/worked-problem.js';
import { drawPythagoreanTriple } from './support/pythagorean-triples.js';
import { PI, PI_NOTE, SOLID_PROBLEM_TYPES, SOLID_TOPIC_ID } from './support/solid-problem-types.js';

const problemTypes: ProblemType[] = [
  {
    id: 'rectangle-area',
    level: 'easy',
    generate(random) {
      const breadth = random.integer(6, 20);
      const length = breadth + random.integer(3, 15);
      const perimeter = 2 * (length + breadth);
      return createNumericProblem(random, {
        parameters: { perimeter, length },
        stem: {
          en: `A rectangular field has a perimeter of ${perimeter} m and a length of ${length} m. Find its area.`,
          hi: `एक आयताकार खेत का परिमाप ${perimeter} मीटर और लंबाई ${length} मीटर है। इसका क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer: length * breadth,
        mistakes: [2 * length * breadth, length * (perimeter - length), length ** 2, breadth ** 2],
        format: formatSquareMetres,
        steps: [
          labelStep('Breadth', 'चौड़ाई', `${perimeter} ÷ 2 − ${length} = ${breadth}`),
          labelStep('Area', 'क्षेत्रफल', `${length} × ${breadth} = ${length * breadth}`),
        ],
      });
    },
  },
  {
    id: 'circle-circumference',
    level: 'easy',
    generate(random) {
      const [radius, isDiameter] = [3.5 * random.integer(2, 14), random.bool()];
      const given = isDiameter ? 2 * radius : radius;
      const answer = 2 * PI * radius;
      return createNumericProblem(random, {
        parameters: { given, isDiameter },
        stem: {
          en: `The ${isDiameter ? 'diameter' : 'radius'} of a wheel is ${given} cm. What distance does it cover in one revolution? ${PI_NOTE.en}`,
          hi: `एक पहिए ${isDiameter ? 'का व्यास' : 'की त्रिज्या'} ${given} सेमी है। एक चक्कर में यह कितनी दूरी तय करेगा? ${PI_NOTE.hi}`,
        },
        answer,
        mistakes: [
          isDiameter ? 2 * answer : answer / 2,
          answer + 22,
          answer - 22,
          answer + 44,
          answer - 44,
        ],
        format: formatCentimetres,
        steps: [
          labelStep('Distance in one revolution', 'एक चक्कर में तय दूरी', isDiameter ? 'πd' : '2πr'),
          `= ${isDiameter ? '' : '2 × '}22/7 × ${given} = ${formatNumber(answer)}`,
        ],
      });
    },
  },
  {
    id: 'rhombus-area',
    level: 'medium',
    generate(random) {
      const [p, q, side] = drawPythagoreanTriple(random, 41);
      return createNumericProblem(random, {
        parameters: { perimeter: 4 * side, diagonal: 2 * p },
        stem: {
          en: `The perimeter of a rhombus is ${4 * side} cm and one diagonal is ${2 * p} cm. Find its area.`,
          hi: `एक समचतुर्भुज का परिमाप ${4 * side} सेमी और एक विकर्ण ${2 * p} सेमी है। इसका क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer: 2 * p * q,
        mistakes: [4 * p * q, p * q, 2 * p * side, p * side],
        format: formatSquareCentimetres,
        steps: [
          labelStep('Side', 'भुजा', `${4 * side} ÷ 4 = ${side}`),
          labelStep('Other diagonal', 'दूसरा विकर्ण', `2 × √(${side}² − ${p}²) = ${2 * q}`),
          labelStep('Area', 'क्षेत्रफल', `1/2 × ${2 * p} × ${2 * q} = ${2 * p * q}`),
        ],
      });
    },
  },
  {
    id: 'path-cost',
    level: 'medium',
    generate(random) {
      const [breadth, width, rate] = [
        5 * random.integer(4, 9),
        random.integer(2, 4),
        5 * random.integer(2, 8),
      ];
      const length = breadth + 5 * random.integer(1, 6);
      const getPathArea = (margin: number): number =>
        (length + margin) * (breadth + margin) - length * breadth;
      const area = getPathArea(2 * width);
      return createNumericProblem(random, {
        parameters: { length, breadth, width, rate },
        stem: {
          en: `A path ${width} m wide runs all around the outside of a rectangular park measuring ${length} m × ${breadth} m. Find the cost of paving the path at ₹${rate} per m².`,
          hi: `${length} मीटर × ${breadth} मीटर के एक आयताकार पार्क के बाहर चारों ओर ${width} मीटर चौड़ा रास्ता है। ₹${rate} प्रति वर्ग मीटर की दर से रास्ते को पक्का कराने का खर्च ज्ञात कीजिए।`,
        },
        answer: area * rate,
        mistakes: [
          -getPathArea(-2 * width),
          area + 4 * width ** 2,
          area - 4 * width ** 2,
          getPathArea(3 * width),
        ].map((value) => value * rate),
        format: formatRupees,
        steps: [
          labelStep(
            'Area of the path',
            'रास्ते का क्षेत्रफल',
            `${length + 2 * width} × ${breadth + 2 * width} − ${length} × ${breadth} = ${area}`,
          ),
          labelStep('Cost', 'खर्च', `${area} × ${rate} = ${formatRupees(area * rate)}`),
        ],
      });
    },
  },
  {
    id: 'triangle-altitude',
    level: 'hard',
    generate(random) {
      const sides = [0, 1, 2].map(() => random.integer(9, 45)).sort((p, q) => p - q);
      const [a, b, c] = sides;
      const s = (a + b + c) / 2;
      const area = Math.sqrt(s * (s - a) * (s - b) * (s - c));
      if (!Number.isInteger(area) || b === c || a * a + b * b === c * c) return undefined;
      const answer = (2 * area) / c;
      return createNumericProblem(random, {
        parameters: { sides },
        stem: {
          en: `The sides of a triangle are ${a} cm, ${b} cm and ${c} cm. Find the length of the altitude to its longest side.`,
          hi: `एक त्रिभुज की भुजाएँ ${a} सेमी, ${b} सेमी और ${c} सेमी हैं। इसकी सबसे बड़ी भुजा पर डाले गए शीर्षलंब की लंबाई ज्ञात कीजिए।`,
        },
        answer,
        decimalCount: 1,
        mistakes: [answer / 2, (2 * area) / b, (2 * area) / a],
        format: formatCentimetres,
        steps: [
          `s = (${a} + ${b} + ${c}) ÷ 2 = ${s}`,
          labelStep(
            'Area by Heron’s formula',
            'हीरोन के सूत्र से क्षेत्रफल',
            `√(${s} × ${s - a} × ${s - b} × ${s - c}) = ${area}`,
          ),
          labelStep('Altitude', 'शीर्षलंब', `2 × ${area} ÷ ${c} = ${formatNumber(answer)}`),
        ],
      });
    },
  },
  {
    id: 'volume-change',
    level: 'hard',
    topicId: SOLID_TOPIC_ID,
    generate(random) {
      const [increase, decrease] = [10 * random.integer(1, 6), 5 * random.integer(1, 8)];
      const solid = random.pick([
        { en: 'cylinder', hi: 'बेलन' },
        { en: 'cone', hi: 'शंकु' },
      ]);
      const [radiusFactor, heightFactor] = [1 + increase / 100, 1 - decrease / 100];
      const newVolume = 100 * radiusFactor ** 2 * heightFactor;
      return createNumericProblem(random, {
        parameters: { increase, decrease },
        stem: {
          en: `The radius of a right circular ${solid.en} is increased by ${increase}% and its height is decreased by ${decrease}%. By what percentage does its volume increase?`,
          hi: `एक लंब वृत्तीय ${solid.hi} की त्रिज्या ${increase}% बढ़ा दी जाती है और ऊँचाई ${decrease}% घटा दी जाती है। इसके आयतन में कितने प्रतिशत की वृद्धि होगी?`,
        },
        answer: newVolume - 100,
        decimalCount: 1,
        mistakes: [
          100 * radiusFactor * heightFactor - 100,
          100 * radiusFactor ** 2 - 100 - decrease,
        ],
        format: formatPercent,
        steps: [
          {
            en: 'The volume is proportional to r²h. Let the original volume be 100.',
            hi: 'आयतन r²h के समानुपाती होता है। माना प्रारंभिक आयतन 100 है।',
          },
          labelStep(
            'New volume',
            'नया आयतन',
            `100 × ${formatNumber(radiusFactor)}² × ${formatNumber(heightFactor)} = ${formatNumber(newVolume)}`,
          ),
          labelStep('Increase', 'वृद्धि', formatPercent(newVolume - 100)),
        ],
      });
    },
  },
  {
    id: 'trapezium-from-sides',
    level: 'advanced',
    generate(random) {
      const [firstOffset, height, firstLeg] = drawPythagoreanTriple(random, 30);
      const [secondOffset, secondHeight, secondLeg] = drawPythagoreanTriple(random, 37);
      if (height !== secondHeight || firstLeg === secondLeg) return undefined;
      const [top, base] = [random.integer(8, 24), firstOffset + secondOffset];
      const [bottom, triangleArea] = [top + base, (base * height) / 2];
      const s = (base + firstLeg + secondLeg) / 2;
      const answer = ((top + bottom) * height) / 2;
      return createNumericProblem(random, {
        parameters: { top, bottom, firstLeg, secondLeg },
        stem: {
          en: `The parallel sides of a trapezium are ${top} cm and ${bottom} cm, and its other sides are ${firstLeg} cm and ${secondLeg} cm. Find its area.`,
          hi: `एक समलंब की समांतर भुजाएँ ${top} सेमी और ${bottom} सेमी हैं तथा अन्य भुजाएँ ${firstLeg} सेमी और ${secondLeg} सेमी हैं। इसका क्षेत्रफल ज्ञात कीजिए।`,
        },
        answer,
        mistakes: [
          ((top + bottom) * firstLeg) / 2,
          bottom * height,
          top * height,
          answer - triangleArea / 2,
        ],
        format: formatSquareCentimetres,
        steps: [
          {
            en: `A line parallel to one slant side cuts off a triangle with sides ${firstLeg}, ${secondLeg} and ${bottom} − ${top} = ${base}.`,
            hi: `एक तिरछी भुजा के समांतर रेखा खींचने पर ${firstLeg}, ${secondLeg} और ${bottom} − ${top} = ${base} भुजाओं वाला त्रिभुज बनता है।`,
          },
          labelStep(
            'Its area',
            'इसका क्षेत्रफल',
            `√(${s} × ${s - firstLeg} × ${s - secondLeg} × ${s - base}) = ${triangleArea}`,
          ),
          labelStep('Height', 'ऊँचाई', `2 × ${triangleArea} ÷ ${base} = ${height}`),
          labelStep(
            'Area of the trapezium',
            'समलंब का क्षेत्रफल',
            `1/2 × (${top} + ${bottom}) × ${height} = ${answer}`,
          ),
        ],
      });
    },
  },
];

export default {
  id: 'mensuration',
  subjectId: 'maths',
  title: { en: 'Mensuration', hi: 'क्षेत्रमिति' },
  topics: [
    { id: 'area-and-perimeter', title: { en: 'Area and perimeter', hi: 'क्षेत्रफल और परिमाप' } },
    { id: SOLID_TOPIC_ID, title: { en: 'Volume and surface area', hi: 'आयतन और पृष्ठीय क्षेत्रफल' } },
  ],
  problemTypes: [...problemTypes, ...SOLID_PROBLEM_TYPES],
} satisfies ChapterGenerator;
