import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PeoplePage from './PeoplePage';
import { unblockMember, useBlocks } from '../../caching/safety';
import { errorText } from '../../utils/errors';
import ConfirmSheet from '../common/ConfirmSheet';

export default function BlockedScreen() {
  const [chosen, setChosen] = useState(null);
  return (
    <PeoplePage
      page="blocked"
      icon="ban-outline"
      query={useBlocks()}
      dateField="createdAt"
      onAction={setChosen}>
      {chosen && <UnblockSheet {...chosen} onClose={() => setChosen(null)} />}
    </PeoplePage>
  );
}

function UnblockSheet({ userId, displayName, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.blocked' });
  const unblocking = useMutation({ mutationFn: unblockMember, onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('confirmTitle', { name: displayName })}
      message={t('confirmMessage')}
      confirmLabel={t('action')}
      busy={unblocking.isPending}
      error={unblocking.error && errorText(unblocking.error)}
      onConfirm={() => unblocking.mutate(userId)}
      onClose={onClose}
    />
  );
}
