import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Tag from './Tag';
import Text from './Text';
import Touchable from './Touchable';
import { panelRow } from '../../utils/theme';

/** A `question` and its `answer` in indigo, or a `placeholder`. `locked` marks it as VIP only. */
export default function QuestionRow({ question, answer, placeholder, locked, style, ...props }) {
  const { t } = useTranslation();
  const shown = answer || (placeholder ?? t('common.choose'));
  return (
    <Touchable
      label={`${question} ${locked ? t('common.vipOnly') : shown}`}
      style={[panelRow, style]}
      {...props}>
      <View style={styles.words}>
        <Text variant="label">{question}</Text>
        <Text variant="smallLabel" color={answer && !locked ? 'accent' : 'muted'} numberOfLines={3}>
          {shown}
        </Text>
      </View>
      {locked ? (
        <Tag tone="gold" icon="lock-closed" label={t('common.vip')} />
      ) : (
        <Icon name="chevron-forward" size={20} color="idleIcon" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
