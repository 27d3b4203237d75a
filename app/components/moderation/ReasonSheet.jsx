import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import ReasonChips from '../common/ReasonChips';
import Sheet from '../common/Sheet';

/** Asks for the reason before a `decision` against a member. `saving` is the mutation that sends it. */
export default function ReasonSheet({ decision, suggested = null, saving, onConfirm, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const [reason, setReason] = useState(suggested);
  return (
    <Sheet
      title={t(`decisions.${decision}.title`)}
      subtitle={t('reasonShown')}
      onClose={onClose}
      footer={
        <>
          <FieldError>{saving.error && errorText(saving.error)}</FieldError>
          <Button
            variant="danger"
            label={t(`decisions.${decision}.label`)}
            disabled={!reason}
            busy={saving.isPending}
            onPress={() => onConfirm(reason)}
          />
        </>
      }>
      <ReasonChips value={reason} onChange={setReason} />
    </Sheet>
  );
}
