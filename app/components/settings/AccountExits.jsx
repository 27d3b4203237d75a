import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, signOut } from '../../caching/account';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import ConfirmSheet from '../common/ConfirmSheet';

/** Signing out and deleting the account, each after a question. */
export default function AccountExits() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('settings.deletion.done')),
  });

  function close() {
    setAsking(null);
    deleting.reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('common.signOut')}
        onPress={() => setAsking('signOut')}
      />
      <Button
        variant="warning"
        label={t('settings.deletion.action')}
        onPress={() => setAsking('deletion')}
      />
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onClose={close}
      />
      <ConfirmSheet
        destructive
        visible={asking === 'deletion'}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        busy={deleting.isPending}
        error={deleting.error && errorText(deleting.error)}
        onConfirm={() => deleting.mutate()}
        onClose={close}
      />
    </>
  );
}
