import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Solution, SolutionList } from '@/src/lib/api/api';
import { Column } from '@/src/lib/components/layout';
import { Sheet } from '@/src/lib/components/sheet';
import { Heading } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { MarkerLegend } from '../questions/marker-legend';
import { markerAppearances, NumberCell, NumberGrid } from '../questions/number-grid';

const OUTCOMES = ['correct', 'wrong', 'skipped'] as const;

const appearances = {
  correct: markerAppearances.positive,
  wrong: markerAppearances.negative,
  skipped: markerAppearances.blank,
};

interface SolutionJumpSheetProps {
  sections: SolutionList['sections'];
  solutions: Solution[];
  currentSolution: Solution;
  onSelect: (solution: Solution) => void;
  onClose: () => void;
}

export function SolutionJumpSheet({
  sections,
  solutions,
  currentSolution,
  onSelect,
  onClose,
}: SolutionJumpSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const groups = sections
    .map((section, sectionIndex) => ({
      section,
      sectionIndex,
      items: solutions.filter((solution) => solution.sectionIndex === sectionIndex),
    }))
    .filter(({ items }) => items.length > 0);
  const legendEntries = OUTCOMES.map((outcome) => ({
    label: t(`common.${outcome}`),
    count: solutions.filter((solution) => solution.outcome === outcome).length,
    appearance: appearances[outcome],
  })).filter(({ count }) => count > 0);

  return (
    <Sheet visible title={t('results.jumpTitle')} onClose={onClose}>
      <MarkerLegend entries={legendEntries} />
      {groups.map(({ section, sectionIndex, items }) => (
        <Column key={sectionIndex} gap="xs">
          <Heading variant="small">{section.title[language]}</Heading>
          <NumberGrid>
            {items.map((solution) => (
              <NumberCell
                key={solution.questionIndex}
                number={solution.questionIndex + 1}
                appearance={appearances[solution.outcome]}
                label={`${t('questions.number', { number: solution.questionIndex + 1 })}, ${t(`common.${solution.outcome}`)}`}
                isCurrent={solution === currentSolution}
                onPress={() => {
                  onClose();
                  onSelect(solution);
                }}
              />
            ))}
          </NumberGrid>
        </Column>
      ))}
    </Sheet>
  );
}
