import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorCode } from '@/src/lib/i18n/error-message';

interface Revisioned {
  revision: number;
}

interface RevisionedFormOptions<Stored, Values> {
  /** The latest record from the server; undefined for a new one. */
  stored: Stored;
  createValues: (record: Stored) => Values;
  /** Returns what a save sends. Two sets of values are equal when their inputs are. */
  createInput: (values: Values) => unknown;
  /** Resolves with the saved record, or with undefined when the form is about to close. */
  sendValues: (values: Values, revision: number) => Promise<Stored | undefined>;
  fetchStored?: () => Promise<Stored>;
}

interface RevisionedForm<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The newer of `stored` and the response to the last save. */
  latest: Stored;
  /** True when another editor has saved other content since the typed changes began. */
  isOutdated: boolean;
  isConflictVisible: boolean;
  dismissConflict: () => void;
  /** Rejects with any error but a conflict. `overwrite` replaces the other editor's revision. */
  saveValues: (values: Values, options?: { overwrite: boolean }) => Promise<void>;
}

/** Serializes `input` with sorted keys, and with text normalized as the server stores it. */
function createFingerprint(input: unknown): string {
  return JSON.stringify(input, (_key, value: unknown) => {
    if (typeof value === 'string') return value.trim().normalize('NFC');
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(
      Object.entries(value).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
    );
  });
}

function getRevision(record: Revisioned | undefined): number {
  return record?.revision ?? 0;
}

/**
 * Holds the form of a record that other editors can change, and never replaces unsaved input.
 * A newer revision is no conflict when its content is unchanged, as after a status change, or is
 * what this form sent in a request whose response was lost.
 */
export function useRevisionedForm<
  Stored extends Revisioned | undefined,
  Values extends FieldValues,
>({
  stored,
  createValues,
  createInput,
  sendValues,
  fetchStored,
}: RevisionedFormOptions<Stored, Values>): RevisionedForm<Stored, Values> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [saved, setSaved] = useState(stored);
  const [isConflictVisible, setIsConflictVisible] = useState(false);
  const unconfirmedFingerprints = useRef(new Set<string>());
  const form = useForm<Values>({
    mode: 'onChange',
    defaultValues: createValues(stored) as DefaultValues<Values>,
  });
  const { isDirty, isSubmitting, defaultValues } = form.formState;
  const latest = getRevision(stored) >= getRevision(saved) ? stored : saved;

  const getFingerprint = (values: Values): string => createFingerprint(createInput(values));
  const hasNewContent = (record: Stored): boolean =>
    record !== undefined &&
    getFingerprint(createValues(record)) !== getFingerprint(defaultValues as Values);
  const isOwnSave = (record: Stored): boolean =>
    unconfirmedFingerprints.current.has(getFingerprint(createValues(record)));
  const isConflict = (record: Stored): boolean => hasNewContent(record) && !isOwnSave(record);
  const isOutdated = hasNewContent(latest) && !isSubmitting;

  /** Resets the form to `record`, but keeps whatever was typed after `sentValues` were sent. */
  const confirmSave = (record: Stored, sentValues: Values): void => {
    const hasNewInput = getFingerprint(form.getValues()) !== getFingerprint(sentValues);
    unconfirmedFingerprints.current.clear();
    form.reset(createValues(record), { keepValues: hasNewInput, keepDirty: hasNewInput });
  };

  const applyRecord = useEffectEvent((record: Stored) => {
    if (isOwnSave(record)) {
      confirmSave(record, createValues(record));
      showSnackbar({ message: t('editor.saved') });
    } else if (!isDirty) {
      form.reset(createValues(record));
    }
  });
  useEffect(() => {
    if (isOutdated) applyRecord(latest);
  }, [isDirty, isOutdated, latest]);

  const replaceRecord = async (record: Stored, values: Values): Promise<void> => {
    unconfirmedFingerprints.current.add(getFingerprint(values));
    const response = await sendValues(values, getRevision(record));
    if (!response) return unconfirmedFingerprints.current.clear();
    setSaved(response);
    confirmSave(response, values);
  };

  return {
    form,
    latest,
    isOutdated: isOutdated && isDirty,
    isConflictVisible,
    dismissConflict: () => setIsConflictVisible(false),
    saveValues: async (values, options) => {
      const needsConfirmation = isConflict(latest) && !options?.overwrite;
      setIsConflictVisible(needsConfirmation);
      if (needsConfirmation) return;
      try {
        await replaceRecord(latest, values);
      } catch (error) {
        if (getErrorCode(error) !== 'edit_conflict' || !fetchStored) throw error;
        // The conflict is shown only after the fetch, because an overwrite needs the new revision.
        const record = await fetchStored();
        if (isConflict(record)) setIsConflictVisible(true);
        else await replaceRecord(record, values);
      }
    },
  };
}
