import { sum } from 'es-toolkit';
import type { Random } from 'random-js';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import { drawLabels } from './alphabet.js';

export const SIGNS = ['<', '≤', '=', '≥', '>'] as const;
export type Sign = (typeof SIGNS)[number];

/** `signs[index]` relates `labels[index]` to `labels[index + 1]`. */
export interface Chain {
  labels: string[];
  signs: Sign[];
}

function reverseChain({ labels, signs }: Chain): Chain {
  return {
    labels: labels.toReversed(),
    signs: signs.map((sign) => SIGNS[SIGNS.length - 1 - SIGNS.indexOf(sign)]).reverse(),
  };
}

export function formatChain({ labels, signs }: { labels: string[]; signs: string[] }): string {
  return labels
    .flatMap((label, index) => [label, signs[index]])
    .slice(0, -1)
    .join(' ');
}

/** The relation between the ends of a chain; undefined when its signs point both ways. */
export function combineSigns(signs: Sign[]): Sign | undefined {
  const descending = (['>', '≥'] as const).find((sign) => signs.includes(sign));
  const ascending = (['<', '≤'] as const).find((sign) => signs.includes(sign));
  return descending && ascending ? undefined : (descending ?? ascending ?? '=');
}

/** Chains that form a tree: each later chain shares one label with an earlier one. */
export function drawChains(random: Random, linkCounts: number[]): Chain[] {
  const unusedLabels = drawLabels(random, sum(linkCounts) + 1);
  const usedLabels = unusedLabels.splice(0, 1);
  return linkCounts.map((linkCount) => {
    const labels = [random.pick(usedLabels), ...unusedLabels.splice(0, linkCount)];
    usedLabels.push(...labels.slice(1));
    const signs = labels
      .slice(1)
      .map(() => random.pick<Sign>(['>', '>', '≥', '≥', '=', '=', '<', '≤']));
    const chain = { labels, signs };
    return random.bool() ? chain : reverseChain(chain);
  });
}

/** The path from each label to each other label. */
export function listPaths(chains: Chain[]): Chain[] {
  const links = [...chains, ...chains.map(reverseChain)].flatMap(({ labels, signs }) =>
    signs.map((sign, index) => ({ from: labels[index], sign, to: labels[index + 1] })),
  );
  const extendPath = ({ labels, signs }: Chain): Chain[] =>
    links
      .filter(({ from, to }) => from === labels.at(-1) && !labels.includes(to))
      .map(({ sign, to }) => ({ labels: [...labels, to], signs: [...signs, sign] }))
      .flatMap((path) => [path, ...extendPath(path)]);
  return [...new Set(links.map(({ from }) => from))].flatMap((label) =>
    extendPath({ labels: [label], signs: [] }),
  );
}

/** Relates the two ends of `path` by `sign`. */
export function formatEnds({ labels }: Chain, sign: string): string {
  return `${labels[0]} ${sign} ${labels.at(-1)}`;
}

export function explainPath(path: Chain): BilingualText {
  const sign = combineSigns(path.signs);
  const chain = formatChain(path);
  if (sign) {
    const result = formatEnds(path, sign);
    return { en: `${chain} gives ${result}.`, hi: `${chain} से ${result} मिलता है।` };
  }
  const [first, last] = [path.labels[0], path.labels.at(-1)];
  return {
    en: `${chain} has opposite signs, so ${first} and ${last} cannot be compared.`,
    hi: `${chain} में विपरीत चिह्न हैं, इसलिए ${first} और ${last} का संबंध तय नहीं होता।`,
  };
}
