import { range } from 'es-toolkit';
import type { Random } from 'random-js';
import type { Problem } from '../../problem-type.js';
import { drawDiagram } from '../../support/geometry-diagram.js';
import type { Point } from '../../support/svg.js';
import { createNumericProblem, labelStep } from '../../support/worked-problem.js';

const POINTS: Record<string, Point> = {
  A: [0, 0],
  B: [4, 0],
  C: [4, 4],
  D: [0, 4],
  E: [2, 0],
  F: [4, 2],
  G: [2, 4],
  H: [0, 2],
  P: [1, 1],
  Q: [3, 1],
  R: [3, 3],
  S: [1, 3],
  O: [2, 2],
};
const BORDER_LINES = ['AEB', 'BFC', 'CGD', 'DHA'];
const INNER_LINES = ['APORC', 'BQOSD', 'EOG', 'HOF', 'HPE', 'EQF', 'FRG', 'GSH'];

function listTriangles(lines: string[], vertices: string[]): string[] {
  const areCollinear = (...names: string[]): boolean =>
    lines.some((line) => names.every((name) => line.includes(name)));
  return vertices.flatMap((a, index) => {
    const neighbours = vertices.slice(index + 1).filter((name) => areCollinear(a, name));
    return neighbours.flatMap((b, neighbourIndex) =>
      neighbours
        .slice(neighbourIndex + 1)
        .filter((c) => areCollinear(b, c) && !areCollinear(a, b, c))
        .map((c) => a + b + c),
    );
  });
}

export function generateTriangleCount(
  random: Random,
  minCount: number,
  maxCount: number,
): Problem | undefined {
  const fullLines = [...BORDER_LINES, ...INNER_LINES.filter(() => random.bool(0.6))];
  const vertices = Object.keys(POINTS)
    .filter((name) => fullLines.filter((line) => line.includes(name)).length > 1)
    .sort();
  const lines = fullLines.map((line) =>
    line
      .split('')
      .filter((name) => vertices.includes(name))
      .join(''),
  );
  const triangles = listTriangles(lines, vertices);
  if (triangles.length < minCount || triangles.length > maxCount) return undefined;
  return createNumericProblem(random, {
    parameters: { segments: lines.map((line) => [POINTS[line[0]], POINTS[line[line.length - 1]]]) },
    stimulus: drawDiagram({
      points: Object.fromEntries(vertices.map((name) => [name, POINTS[name]])),
      polylines: lines,
    }),
    stem: { en: 'How many triangles are there in the figure?', hi: 'दी गई आकृति में कितने त्रिभुज हैं?' },
    answer: triangles.length,
    mistakes: random.shuffle(range(-2, 3)).map((error) => triangles.length + error),
    steps: [
      {
        en: 'Take the vertices in alphabetical order, and list the triangles that start at each, including those made of smaller parts.',
        hi: 'शीर्षों को वर्णानुक्रम में लेकर प्रत्येक से शुरू होने वाले त्रिभुज लिखिए; छोटे भागों से मिलकर बने त्रिभुज भी गिनिए।',
      },
      ...vertices
        .map((vertex) => triangles.filter((name) => name.startsWith(vertex)))
        .filter((names) => names.length > 0)
        .map((names) => `${names.join(', ')} (${names.length})`),
      labelStep('Total', 'कुल', triangles.length),
    ],
  });
}
