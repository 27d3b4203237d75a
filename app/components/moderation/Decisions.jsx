import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { decideCase } from '../../caching/moderation';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/errors';
import { space } from '../../utils/theme';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import ReasonChips from '../common/ReasonChips';
import Sheet from '../common/Sheet';

const FOR_REPORTS = ['warn', 'suspend', 'ban', 'dismiss'];
const FOR_PICTURES = ['reject', 'ban', 'approve'];
const IN_MEMBERS_FAVOUR = ['approve', 'dismiss'];
const CLOSED_ELSEWHERE = ['already_decided', 'not_found'];

/** What a moderator can do with `item`. Whatever goes against the member asks for a reason first. */
export default function Decisions({ queue, item, onClosed }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const [asking, setAsking] = useState(null);
  const [reason, setReason] = useState(item.reason ?? null);
  const deciding = useMutation({ mutationFn: (verdict) => decideCase(queue, item.id, verdict) });

  function closeCase(message) {
    setAsking(null);
    showToast(message);
    onClosed();
  }

  const decide = (verdict) =>
    deciding.mutate(verdict, {
      onSuccess: () => closeCase(t(`decisions.${verdict.decision}.done`)),
      onError: (error) => CLOSED_ELSEWHERE.includes(error.code) && closeCase(errorText(error)),
    });

  const failure = <FieldError>{deciding.error && errorText(deciding.error)}</FieldError>;

  return (
    <>
      {!asking && failure}
      <View style={styles.buttons}>
        {(queue === 'reports' ? FOR_REPORTS : FOR_PICTURES).map((decision) => (
          <Button
            key={decision}
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            label={t(`decisions.${decision}.label`)}
            disabled={deciding.isPending}
            onPress={() =>
              IN_MEMBERS_FAVOUR.includes(decision) ? decide({ decision }) : setAsking(decision)
            }
            style={styles.button}
          />
        ))}
      </View>
      {asking && (
        <Sheet
          title={t(`decisions.${asking}.title`)}
          subtitle={t('reasonShown')}
          onClose={() => setAsking(null)}
          footer={
            <>
              {failure}
              <Button
                variant="danger"
                label={t(`decisions.${asking}.label`)}
                disabled={!reason}
                busy={deciding.isPending}
                onPress={() => decide({ decision: asking, reason })}
              />
            </>
          }>
          <ReasonChips value={reason} onChange={setReason} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
});
