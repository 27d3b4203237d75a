import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { blockMember } from '../../caching/safety';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import ConfirmSheet from '../common/ConfirmSheet';

export default function BlockOffer({ userId, name, onBlocked, onClose }) {
  const { t } = useTranslation();
  const blocking = useMutation({
    mutationFn: () => blockMember(userId),
    onSuccess: () => showToast(t('safety.block.done', { name })),
  });
  return (
    <ConfirmSheet
      destructive
      title={t('safety.block.title', { name })}
      message={t('safety.block.message')}
      confirmLabel={t('safety.block.confirm')}
      cancelLabel={t('safety.block.cancel')}
      busy={blocking.isPending}
      error={blocking.error && errorText(blocking.error)}
      onConfirm={() => blocking.mutate(undefined, { onSuccess: onBlocked })}
      onClose={onClose}
    />
  );
}
