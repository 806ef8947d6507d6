import { usePreviewPatternQuery, type EditorExam, type PatternPreview } from '@/src/lib/api/api';
import { useDebouncedValue } from '@/src/lib/hooks/use-debounced-value';
import { getErrorDetails } from '../get-error-details';
import { createPattern, type PatternValues } from './pattern-form-values';

export interface PatternCheck {
  /** `unchecked` means that the request failed for a reason other than the values. */
  status: 'checking' | 'unchecked' | 'invalid' | 'valid';
  /** Undefined while the server cannot compute one. */
  preview: PatternPreview | undefined;
  /** Whether the server refused the field at the dotted `path`, or anything below it. */
  hasError: (path: string) => boolean;
}

/** Has the server check `values` whenever typing pauses. */
export function usePatternCheck(
  exam: EditorExam,
  values: PatternValues,
  saveError: unknown,
): PatternCheck {
  const { data, error, isFetching } = usePreviewPatternQuery({
    id: exam.id,
    previewPatternRequest: { pattern: createPattern(exam.pattern, useDebouncedValue(values)) },
  });
  const preview = error ? undefined : (data ?? exam.preview);
  const errorPaths = [
    ...getErrorDetails(error).keys(),
    // The preview is more recent than the save for every path in the pattern.
    ...[...getErrorDetails(saveError).keys()].filter((path) => !path.startsWith('pattern')),
    ...(preview?.defects.map((defect) => `pattern.${defect.path}`) ?? []),
  ];
  const getStatus = (): PatternCheck['status'] => {
    if (isFetching) return 'checking';
    if (errorPaths.length > 0) return 'invalid';
    return preview ? 'valid' : 'unchecked';
  };
  return {
    status: getStatus(),
    preview,
    hasError: (path) => errorPaths.some((errorPath) => `${errorPath}.`.startsWith(`${path}.`)),
  };
}
