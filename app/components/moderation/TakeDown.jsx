import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ReasonSheet from './ReasonSheet';
import { useRuling } from './useRuling';
import { takeDownPhoto } from '../../caching/moderation';
import Button from '../common/Button';
import Text from '../common/Text';

/** Goes under one `photo`, `{storageKey, label}`, of the member in a `report`. */
export default function TakeDown({ report, photo: { storageKey, label } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const [asking, setAsking] = useState(false);
  const saving = useRuling(
    ({ reason }) => takeDownPhoto(report.id, { storageKey, reason }),
    () => setAsking(false)
  );

  if (saving.isSuccess || !report.member?.photos.includes(storageKey)) {
    return (
      <Text variant="small" color="muted" centered>
        {t('offProfile')}
      </Text>
    );
  }

  const action = t('decisions.takeDown.label');
  return (
    <>
      <Button
        variant="plain"
        label={action}
        aria-label={`${action}: ${label}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonSheet
          decision="takeDown"
          suggested={report.reason}
          saving={saving}
          onConfirm={(reason) => saving.rule({ decision: 'takeDown', reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
