import { useTranslation } from 'react-i18next';

import Button from './Button';
import FieldError from './FieldError';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before acting. `error` is a sentence, shown when the action failed. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  error,
  onConfirm,
  ...sheet
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <FieldError>{error}</FieldError>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
