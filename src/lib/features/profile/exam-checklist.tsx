import type { ReactElement } from 'react';
import type { Exam } from '@/src/lib/api/api';
import { ListGroup, SelectionRow } from '@/src/lib/components/list';
import { useLanguage } from '@/src/lib/i18n/use-language';

interface ExamChecklistProps {
  exams: Exam[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ExamChecklist({ exams, selectedIds, onChange }: ExamChecklistProps): ReactElement {
  const language = useLanguage();
  return (
    <ListGroup>
      {exams.map((exam) => {
        const isSelected = selectedIds.includes(exam.id);
        return (
          <SelectionRow
            key={exam.id}
            role="checkbox"
            title={exam.name}
            subtitle={exam.conductingBody[language]}
            selected={isSelected}
            onPress={() =>
              onChange(
                isSelected ? selectedIds.filter((id) => id !== exam.id) : [...selectedIds, exam.id],
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
