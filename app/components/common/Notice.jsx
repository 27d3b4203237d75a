import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { colors, radius, space } from '../../utils/theme';

/** A centred icon, `title` and `message`, with `children` as its actions. */
export default function Notice({ icon, iconColor = 'accent', title, message, style, children }) {
  return (
    <View style={[styles.notice, style]}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={28} color={iconColor} />
        </View>
      )}
      <Text role="heading" variant="subheading" growth="headline" centered>
        {title}
      </Text>
      {message && (
        <Text variant="small" color="muted" centered>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  disc: {
    width: 60,
    height: 60,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentWash,
  },
  actions: { gap: space.sm, marginTop: space.md },
});
