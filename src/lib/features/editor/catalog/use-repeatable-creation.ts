import { useRef } from 'react';
import { api, type Catalog, type CatalogEntry, type TitleInput } from '@/src/lib/api/api';
import { getErrorCode, isConnectivityError } from '@/src/lib/i18n/error-message';
import { LANGUAGES } from '@/src/lib/i18n/language';
import { useAppDispatch } from '@/src/lib/store/hooks';

type CreateEntry = (title: TitleInput) => Promise<CatalogEntry>;

/** The server trims a title and stores it as NFC. */
function hasTitle(entry: CatalogEntry, title: TitleInput): boolean {
  return LANGUAGES.every(
    (language) => entry.title[language] === title[language].trim().normalize('NFC'),
  );
}

function listChildren({ subjects }: Catalog, parentId: string): CatalogEntry[] {
  return (
    subjects.find(({ id }) => id === parentId)?.chapters ??
    subjects.flatMap(({ chapters }) => chapters).find(({ id }) => id === parentId)?.topics ??
    []
  );
}

/**
 * Wraps `createEntry` for the subject or chapter `parentId`. After a lost response, a repeat that
 * fails with `duplicate_title` resolves with the entry that the first request created.
 */
export function useRepeatableCreation(parentId: string, createEntry: CreateEntry): CreateEntry {
  const dispatch = useAppDispatch();
  const hasUnconfirmedRequest = useRef(false);

  const findCreatedEntry = async (title: TitleInput): Promise<CatalogEntry | undefined> => {
    const catalog = await dispatch(
      api.endpoints.getCatalog.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    return listChildren(catalog, parentId).find((entry) => hasTitle(entry, title));
  };

  return async (title) => {
    const entry = await createEntry(title).catch(async (error: unknown) => {
      if (isConnectivityError(error)) hasUnconfirmedRequest.current = true;
      const isRepeat = hasUnconfirmedRequest.current && getErrorCode(error) === 'duplicate_title';
      const createdEntry = isRepeat ? await findCreatedEntry(title) : undefined;
      if (!createdEntry) throw error;
      return createdEntry;
    });
    hasUnconfirmedRequest.current = false;
    return entry;
  };
}
