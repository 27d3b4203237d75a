import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';

/**
 * A mutation of `{decision, …}`. Once the matter is settled, by this moderator or before them, it
 * says so and calls `onClosed`. Any other failure stays as its `error`.
 */
export function useRuling(mutationFn, onClosed) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const ruling = useMutation({ mutationFn });

  function close(message) {
    showToast(message);
    onClosed();
  }

  const rule = (verdict) =>
    ruling.mutate(verdict, {
      onSuccess: () => close(t(`decisions.${verdict.decision}.done`)),
      onError(error) {
        if (error.code === 'already_decided') close(errorText(error));
        if (error.code === 'not_found') close(t('gone'));
      },
    });

  return { ...ruling, rule };
}
