import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { space } from '../../utils/theme';

/** A screen's `title`, and the `lead` sentence under it. */
export default function Headline({ title, lead }) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{lead}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.sm, marginBottom: space.sm },
});
