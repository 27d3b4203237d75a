import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { space } from '../../utils/theme';

/** A screen's `title`, and the `lead` sentence under it. Words of the title between asterisks are indigo. */
export default function Headline({ title, lead, centered }) {
  const accented = (words, place) => (
    <Text key={place} variant="title" color="accent">
      {words}
    </Text>
  );
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="title" centered={centered}>
        {title.split('*').map((words, place) => (place % 2 ? accented(words, place) : words))}
      </Text>
      <Text color="muted" centered={centered}>
        {lead}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.sm, marginBottom: space.sm },
});
