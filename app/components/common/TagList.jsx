import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Tag from './Tag';
import { labelOf } from '../../utils/vocabulary';

export const TAG_GAP = 6;

/** `tags` with those in `shared` first and highlighted. */
export default function TagList({ tags, shared, onTagLayout, style }) {
  const { t } = useTranslation();
  return (
    <View role="list" style={[styles.list, style]}>
      {shared.map((tag) => (
        <Tag
          key={tag}
          accessible
          role="listitem"
          aria-label={t('matching.card.sharedTag', { tag: labelOf(tag) })}
          label={labelOf(tag)}
          tone="accent"
          icon="checkmark"
          onLayout={onTagLayout}
        />
      ))}
      {tags
        .filter((tag) => !shared.includes(tag))
        .map((tag) => (
          <Tag key={tag} role="listitem" label={labelOf(tag)} onLayout={onTagLayout} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: TAG_GAP },
});
