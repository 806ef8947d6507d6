import { useState, type ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/src/lib/api/api';
import { ChoiceSheet, type Choice } from '@/src/lib/components/choice-sheet';
import type { IconName } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { preferencesChanged, selectPreferences } from '../profile/preferences-slice';
import { useTargetExams } from '../profile/use-target-exams';
import { useProfileUpdate } from './use-profile-update';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function TargetExamsRow(): ReactElement {
  const { t } = useTranslation();
  const { targetExams } = useTargetExams();
  return (
    <ListRow
      icon="bullseye-arrow"
      title={t('settings.targetExams')}
      subtitle={targetExams.map((exam) => exam.shortName).join(', ')}
      onPress={() => router.push('/settings/exams')}
    />
  );
}

export function LanguageRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { saveChanges, isSaving } = useProfileUpdate(profile);
  const saveLanguage = async (language: Language): Promise<void> => {
    const error = await saveChanges({ language });
    if (error !== undefined) showSnackbar({ message: getErrorMessage(t, error) });
  };
  return (
    <ChoiceRow
      icon="translate"
      title={t('common.language')}
      choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useLanguage()}
      isSaving={isSaving}
      onChange={(language) => void saveLanguage(language)}
    />
  );
}

export function ColorSchemeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChoiceRow
      icon="theme-light-dark"
      title={t('settings.colorScheme')}
      choices={COLOR_SCHEMES.map((value) => ({
        value,
        label: t(`settings.colorSchemes.${value}`),
      }))}
      value={useAppSelector(selectPreferences).colorScheme}
      onChange={(colorScheme) => dispatch(preferencesChanged({ colorScheme }))}
    />
  );
}

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  isSaving?: boolean;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>({
  icon,
  isSaving = false,
  ...props
}: ChoiceRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = props.choices.find((choice) => choice.value === props.value)?.label;
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        subtitle={isSaving ? t('settings.saving') : valueLabel}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
