import { useState } from 'react';
import type { TestFormat, TestVariant } from '@/src/lib/api/api';
import type { Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';

/** The choices that precede the start of a mock or a live exam. */
export interface TestSetup {
  language: Language;
  /** Option ids by choice id. A choice that is absent takes its default option. */
  sectionChoices: Record<string, string>;
}

export function useTestSetup(): [TestSetup, (setup: TestSetup) => void] {
  return useState<TestSetup>({ language: useLanguage(), sectionChoices: {} });
}

/** Returns the first variant of `format` that has every option chosen in `setup`. */
export function findVariant(format: TestFormat, setup: TestSetup): TestVariant | undefined {
  return format.variants.find(({ sectionChoices }) =>
    Object.entries(setup.sectionChoices).every(
      ([choiceId, optionId]) => sectionChoices[choiceId] === optionId,
    ),
  );
}
