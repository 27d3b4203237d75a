import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { blockMember } from '../../../caching/safety';
import { showToast } from '../../../stores/toast';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import ConfirmSheet from '../../common/ConfirmSheet';

export default function SafetyActions({ card, fromDiscover }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, displayName: name } = card;
  const [asking, setAsking] = useState(false);
  const blocking = useMutation({
    mutationFn: () => blockMember(userId),
    onSuccess: () => showToast(t('safety.block.done', { name })),
  });

  return (
    <View style={styles.actions}>
      <Button
        variant="plain"
        icon="flag-outline"
        label={t('matching.actions.report')}
        onPress={() => navigation.navigate('Report', { userId, displayName: name, fromDiscover })}
      />
      <Button
        variant="plain"
        icon="ban-outline"
        label={t('matching.actions.block')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        destructive
        title={t('matching.details.blockTitle', { name })}
        message={t('safety.block.message')}
        confirmLabel={t('matching.actions.block')}
        busy={blocking.isPending}
        error={blocking.error && errorText(blocking.error)}
        onConfirm={() => blocking.mutate(undefined, { onSuccess: () => navigation.popToTop() })}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
