import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WholePhoto from './WholePhoto';
import { queuePhoto } from '../../caching/chat/outbox';
import { choosePhotos } from '../../device/photoPicker';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';

/** Picks a photo and shows it first, since a sent one cannot be taken back. */
export default function PhotoButton({ matchId, disabled }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(null);
  const close = () => setPicked(null);
  const queuing = useMutation({ mutationFn: () => queuePhoto(matchId, picked), onSuccess: close });

  function choose() {
    queuing.reset();
    choosePhotos(1).then(
      ([photo = null]) => setPicked(photo),
      (error) => showToast(errorText(error))
    );
  }

  const footer = (
    <>
      <FieldError>{queuing.isError && t('chat.notSaved')}</FieldError>
      <Button
        label={t('chat.sendPhoto')}
        busy={queuing.isPending}
        onPress={() => queuing.mutate()}
      />
    </>
  );
  return (
    <>
      <IconButton
        icon="image-outline"
        color="accent"
        label={t('chat.addPhoto')}
        disabled={disabled}
        onPress={choose}
      />
      {picked && (
        <Sheet title={t('chat.confirmPhoto')} footer={footer} onClose={close}>
          <WholePhoto source={{ uri: picked.uri }} share={0.5} />
        </Sheet>
      )}
    </>
  );
}
