import {
  useUpdateProfileMutation,
  type Profile,
  type UpdateProfileRequest,
} from '@/src/lib/api/api';

interface ProfileUpdate {
  /** Resolves to the error, or to undefined once the changes are saved. */
  saveChanges: (changes: Partial<UpdateProfileRequest>) => Promise<unknown>;
  isSaving: boolean;
  error: unknown;
}

/** Changes some fields of `profile`; the API requires the exams and the language in every update. */
export function useProfileUpdate({ targetExamIds, language }: Profile): ProfileUpdate {
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  return {
    saveChanges: async (changes) =>
      (await updateProfile({ targetExamIds, language, ...changes })).error,
    isSaving: isLoading,
    error,
  };
}
