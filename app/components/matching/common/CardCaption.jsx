import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fonts, space } from '../../../utils/theme';
import Icon from '../../common/Icon';
import Tag from '../../common/Tag';
import Text from '../../common/Text';
import { factsOf } from '../../common/cardWords';

// The caption shares a fixed height with the photo; the details give it all at any size.
const OVER_PHOTO = { color: 'onAccent', growth: 'tight' };

/** Name, age, intention and distance, in white for the foot of a photo. `whole` cuts no name short. */
export default function CardCaption({ card, whole }) {
  const { t } = useTranslation();
  const age = (
    <Text variant="title" style={styles.age} {...OVER_PHOTO}>
      {card.age}
    </Text>
  );
  return (
    <View style={styles.caption}>
      {card.isSample && (
        <Tag tone="lavender" label={t('matching.card.sample')} style={styles.sample} />
      )}
      <View style={styles.nameRow}>
        <Text
          variant="title"
          numberOfLines={whole ? undefined : 1}
          style={styles.name}
          {...OVER_PHOTO}>
          {card.displayName}
          {whole && <> {age}</>}
        </Text>
        {!whole && age}
        {card.verified && (
          <View accessible role="img" aria-label={t('matching.card.verified')}>
            <Icon name="shield-checkmark" size={20} color="onAccent" />
          </View>
        )}
      </View>
      <Text variant="smallLabel" {...OVER_PHOTO}>
        {factsOf(card).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2 },
  sample: { alignSelf: 'flex-start', marginBottom: 2, paddingVertical: 3 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  age: { fontFamily: fonts.regular },
});
