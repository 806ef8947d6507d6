import { upperFirst } from 'es-toolkit';
import type { BilingualText } from '../../../../src/common/localized-text.js';
import type { Level, Stimulus } from '../../../../src/questions/question-content.js';
import { toBilingualText } from '../../generate-chapter.js';
import type { ProblemType } from '../../problem-type.js';
import { joinLines } from '../../support/bilingual-text.js';
import { drawBarChart, drawLineChart, drawPieChart } from '../../support/charts.js';
import { createFigure } from '../../support/svg.js';
import { drawDataQuestions } from './data-questions.js';
import {
  CATEGORIES,
  drawDataSet,
  formatColumn,
  getMeasureSuffix,
  getMeasureValue,
  nameMeasure,
  type DataSet,
  type Measure,
} from './data-set.js';

const CHART_KINDS = {
  bar: {
    draw: drawBarChart,
    seriesNames: [
      { en: 'Shaded bars', hi: 'छायांकित दंड' },
      { en: 'Unshaded bars', hi: 'खाली दंड' },
    ],
  },
  line: {
    draw: drawLineChart,
    seriesNames: [
      { en: 'Solid line', hi: 'सतत रेखा' },
      { en: 'Dashed line', hi: 'खंडित रेखा' },
    ],
  },
  pie: { draw: drawPieChart, seriesNames: [{ en: 'Pie chart', hi: 'पाई चार्ट' }] },
};

interface Chart {
  kind: keyof typeof CHART_KINDS;
  measures: Exclude<Measure, 'ratio'>[];
}

export interface DataLayout {
  id: string;
  level: Level;
  chart?: Chart;
  tableMeasures?: Measure[];
}

export function createDataProblemType({
  id,
  level,
  chart,
  tableMeasures = [],
}: DataLayout): ProblemType {
  return {
    id,
    level,
    generate(random) {
      const dataSet = drawDataSet(random, [...(chart?.measures ?? []), ...tableMeasures]);
      const problems = dataSet && drawDataQuestions(random, dataSet, level);
      if (!dataSet || !problems) return undefined;
      const stimulus: Stimulus = {
        passage: joinLines(...introduceData(dataSet), ...(chart ? listLegend(dataSet, chart) : [])),
        ...(chart && drawChart(dataSet, chart)),
        ...(tableMeasures.length > 0 && { table: createTable(dataSet, tableMeasures) }),
      };
      return { stimulus, problems };
    },
  };
}

function introduceData({ context, measures, grandTotal }: DataSet): BilingualText[] {
  const { categories, first, second, total } = context;
  const hasParts = measures.length > 1;
  const introduction = {
    en: `The data below is about the ${total.en} in five ${categories.en}, A to E.${hasParts ? ` They are either ${first.en} or ${second.en}.` : ''}`,
    hi: `नीचे पाँच ${categories.hi} (A से E) में ${total.hi} के आँकड़े दिए गए हैं।${hasParts ? ` इनमें केवल ${first.hi} और ${second.hi} को गिना गया है।` : ''}`,
  };
  const totalNote = {
    en: `There are ${grandTotal} ${total.en} in all.`,
    hi: `${total.hi} की कुल संख्या ${grandTotal} है।`,
  };
  return measures.includes('share') || measures.includes('angle')
    ? [introduction, totalNote]
    : [introduction];
}

function listLegend(dataSet: DataSet, { kind, measures }: Chart): BilingualText[] {
  return measures.map((measure, index) => {
    const [series, name] = [CHART_KINDS[kind].seriesNames[index], nameMeasure(dataSet, measure)];
    return { en: `${series.en}: ${name.en}`, hi: `${series.hi}: ${name.hi}` };
  });
}

function drawChart(dataSet: DataSet, chart: Chart): Stimulus {
  const { kind, measures } = chart;
  const series = measures.map((measure) =>
    CATEGORIES.map((_, index) => getMeasureValue(dataSet, measure, index)),
  );
  const drawing = CHART_KINDS[kind].draw(
    { categories: CATEGORIES, series },
    getMeasureSuffix(measures[0]),
  );
  const description = listLegend(dataSet, chart).flatMap((legend, seriesIndex) => [
    legend,
    formatColumn(dataSet, measures[seriesIndex])
      .map((text, index) => `${CATEGORIES[index]} ${text}`)
      .join(', '),
  ]);
  return createFigure(drawing, joinLines(...description));
}

function createTable(dataSet: DataSet, measures: Measure[]): BilingualText[][] {
  const header = [
    dataSet.context.category,
    ...measures.map((measure) => nameMeasure(dataSet, measure)),
  ];
  const columns = [CATEGORIES, ...measures.map((measure) => formatColumn(dataSet, measure))];
  return [
    header.map(({ en, hi }) => ({ en: upperFirst(en), hi })),
    ...CATEGORIES.map((_, index) => columns.map((column) => toBilingualText(column[index]))),
  ];
}
