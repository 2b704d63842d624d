import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions, useProfile } from '../../hooks/useAccount';
import { usePickFiles } from '../../hooks/usePickFiles';
import { useRunWithToast } from '../../hooks/useRunWithToast';
import { MenuSheet, useOverlay } from '../ui';
import { SettingsRow } from './SettingsRow';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** Adds, replaces or removes the user's photo. */
export function PhotoRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'photo' });
  const { pickPhotos } = usePickFiles();
  const { openSheet } = useOverlay();
  const { avatarUrl } = useProfile();
  const { uploadPhoto, removePhoto } = useAccountActions();
  const runWithToast = useRunWithToast();
  const [isSaving, setIsSaving] = useState(false);

  async function trackSave(request, message) {
    setIsSaving(true);
    await request.finally(() => setIsSaving(false));
    return message;
  }

  async function choosePhoto() {
    const [photo] = await pickPhotos({ limit: 1, isSquare: true });
    if (!photo) return;
    if (photo.sizeBytes > MAX_PHOTO_BYTES) return t('tooLarge');
    return trackSave(uploadPhoto(photo), t('saved'));
  }

  const handleChoose = () => runWithToast(choosePhoto);
  const handleRemove = () => runWithToast(() => trackSave(removePhoto(), t('removed')));
  const options = [
    { icon: 'image', title: t('choose'), onPress: handleChoose },
    { icon: 'trash-2', title: t('remove'), isDestructive: true, onPress: handleRemove },
  ];
  const openMenu = () => openSheet(<MenuSheet title={t('title')} options={options} />);

  return (
    <SettingsRow
      needsConnection
      icon="camera"
      title={t('title')}
      subtitle={t(avatarUrl ? 'change' : 'add')}
      isLoading={isSaving}
      onPress={avatarUrl ? openMenu : handleChoose}
    />
  );
}
