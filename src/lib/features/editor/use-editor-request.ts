import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';

type RunRequest = <Data>(
  request: { unwrap: () => Promise<Data> },
  successMessage?: string,
) => Promise<{ data: Data } | undefined>;

/** Returns a function that awaits a mutation and shows its outcome. It gives undefined on failure. */
export function useEditorRequest(): RunRequest {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return async (request, successMessage) => {
    try {
      const data = await request.unwrap();
      if (successMessage) showSnackbar({ message: successMessage });
      return { data };
    } catch (error) {
      showSnackbar({ message: getErrorMessage(t, error) });
      return undefined;
    }
  };
}
