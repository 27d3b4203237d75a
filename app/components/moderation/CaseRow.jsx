import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ReportTags from './ReportTags';
import { momentText } from '../../utils/dates';
import { panelRow, radius, space } from '../../utils/theme';
import Icon from '../common/Icon';
import Photo from '../common/Photo';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function CaseRow({ queue, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, selfieKey, storageKey, createdAt, reason } = item;
  return (
    <Touchable onPress={() => navigation.navigate('Case', { queue, item })} style={panelRow}>
      <View aria-hidden>
        <Photo
          storageKey={selfieKey ?? storageKey ?? member?.photos[0]}
          compact
          style={styles.photo}
        />
      </View>
      <View style={styles.words}>
        <Text variant="strong">
          {member ? t('common.nameAndAge', member) : t('moderation.wiped')}
        </Text>
        {reason && <ReportTags reason={reason} />}
        <Text variant="caption" color="muted">
          {momentText(createdAt)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="idleIcon" />
    </Touchable>
  );
}

export default memo(CaseRow);

const styles = StyleSheet.create({
  photo: { width: 69, height: 69, borderRadius: radius.control },
  words: { flex: 1, gap: space.xs },
});
