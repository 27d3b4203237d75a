import { MODERATION_DECISIONS } from '@adult-dating-chat/rules/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReasonSheet from './ReasonSheet';
import { useRuling } from './useRuling';
import { decideCase } from '../../caching/moderation';
import { errorText } from '../../utils/errors';
import { space } from '../../utils/theme';
import Button from '../common/Button';
import FieldError from '../common/FieldError';

const inMembersFavour = (decision) => decision === 'approve' || decision === 'dismiss';

/** What a moderator can do with `item`. Whatever goes against the member asks for a reason first. */
export default function Decisions({ queue, item, onClosed }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const [asking, setAsking] = useState(null);
  const saving = useRuling(
    (verdict) => decideCase(queue, item.id, verdict),
    () => {
      setAsking(null);
      onClosed();
    }
  );
  const decisions = [...MODERATION_DECISIONS[queue]].sort(
    (one, other) => inMembersFavour(one) - inMembersFavour(other)
  );

  return (
    <>
      {!asking && <FieldError>{saving.error && errorText(saving.error)}</FieldError>}
      <View style={styles.buttons}>
        {decisions.map((decision) => (
          <Button
            key={decision}
            variant={decision === 'approve' ? 'primary' : 'secondary'}
            label={t(`decisions.${decision}.label`)}
            disabled={saving.isPending}
            onPress={() =>
              inMembersFavour(decision) ? saving.rule({ decision }) : setAsking(decision)
            }
            style={styles.button}
          />
        ))}
      </View>
      {asking && (
        <ReasonSheet
          decision={asking}
          suggested={item.reason}
          saving={saving}
          onConfirm={(reason) => saving.rule({ decision: asking, reason })}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm },
});
