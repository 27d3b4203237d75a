import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { space } from '../../utils/theme';

/** The sentence beside a field or button that says what went wrong; nothing without one. */
export default function FieldError({ children }) {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  if (!children) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="small" color="danger" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
