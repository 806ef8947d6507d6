import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Dialog, DialogActions } from '@/src/lib/components/dialog';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { IconTile } from '@/src/lib/components/icon';
import { ListRow } from '@/src/lib/components/list';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useProfileUpdate } from './use-profile-update';

const MAX_NAME_LENGTH = 60;

export function ProfileRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeDialog = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        leading={<IconTile name="account-outline" />}
        title={profile.displayName || t('settings.addName')}
        subtitle={profile.email}
        accessory="pencil-outline"
        onPress={() => setIsEditing(true)}
      />
      <Dialog visible={isEditing} title={t('settings.editName')} onClose={closeDialog}>
        <NameForm profile={profile} onClose={closeDialog} />
      </Dialog>
    </>
  );
}

function NameForm({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, isSaving, error } = useProfileUpdate(profile);
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: profile.displayName },
  });
  const submit = handleSubmit(async (values) => {
    if ((await saveChanges(values)) === undefined) onClose();
  });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.name')}
        isLabelHidden
        hint={t('settings.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      {error !== undefined && <Banner tone="danger" message={getErrorMessage(t, error)} />}
      <DialogActions>
        <Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button fill label={t('settings.save')} loading={isSaving} onPress={() => void submit()} />
      </DialogActions>
    </>
  );
}
