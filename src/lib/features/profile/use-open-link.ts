import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/src/lib/components/snackbar';

/** Returns a function that opens `url` in the browser, or names `site` when there is none. */
export function useOpenLink(): (url: string, site?: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url, site = url) => {
    openURL(url).catch(() => showSnackbar({ message: t('profile.linkFailed', { site }) }));
  };
}
