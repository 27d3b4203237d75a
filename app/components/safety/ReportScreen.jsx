import { NOTE_LENGTH, textLength } from '@adult-dating-chat/rules/limits';
import { noteSchema } from '@adult-dating-chat/rules/schemas/safety';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BlockOffer from './BlockOffer';
import { reportMember } from '../../caching/safety';
import { showToast } from '../../stores/toast';
import { errorText, problemWith } from '../../utils/errors';
import Button from '../common/Button';
import DiscardSheet from '../common/DiscardSheet';
import FieldError from '../common/FieldError';
import ReasonChips from '../common/ReasonChips';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

/** A sheet over the screen that opened it. Once the report is sent, it offers to block. */
export default function ReportScreen({ navigation, route }) {
  const { userId, displayName: name, fromDiscover } = route.params;
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [leaving, setLeaving] = useState(false);
  const sending = useMutation({
    mutationFn: () => reportMember({ userId, reason, note }, { passCard: fromDiscover }),
    onSuccess: () => showToast(t('safety.report.sent')),
  });

  if (!focused) return null;
  const close = () => navigation.goBack();
  // The details or the chat beneath may show someone who is now passed or blocked.
  const returnToTabs = () => navigation.popToTop();

  if (sending.isSuccess) {
    return (
      <BlockOffer
        userId={userId}
        name={name}
        onBlocked={returnToTabs}
        onClose={fromDiscover ? returnToTabs : close}
      />
    );
  }

  const noteProblem = problemWith(noteSchema, note);
  const footer = (
    <>
      <FieldError>{sending.error && errorText(sending.error)}</FieldError>
      <Button
        label={t('safety.report.send')}
        disabled={!reason || Boolean(noteProblem)}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </>
  );

  return (
    <Sheet
      title={t('safety.report.title', { name })}
      subtitle={t('safety.report.subtitle')}
      footer={footer}
      onClose={note.trim() ? () => setLeaving(true) : close}>
      <ReasonChips value={reason} onChange={setReason} />
      <TextField
        multiline
        label={t('safety.report.note')}
        count={t('safety.report.noteCount', { count: textLength(note), ...NOTE_LENGTH })}
        error={noteProblem}
        value={note}
        onChangeText={setNote}
      />
      <DiscardSheet visible={leaving} onConfirm={close} onClose={() => setLeaving(false)} />
    </Sheet>
  );
}
