import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { space } from '../../utils/theme';

/** `children` under a small `title`. */
export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="smallLabel" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
