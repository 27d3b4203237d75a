import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { memberTabs } from './features';
import Icon from '../components/common/Icon';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { colors, radius, sizes, space } from '../utils/theme';

const BADGE_LIMIT = 99;
const useNoBadge = () => 0;

export default function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {memberTabs.map((tab, position) => (
        <Tab
          key={tab.name}
          {...tab}
          active={position === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

function Tab({ icon, labelKey, useBadge = useNoBadge, active, onPress }) {
  const { t } = useTranslation();
  const count = useBadge();
  const label = t(labelKey);
  const ink = active ? 'text' : 'idleIcon';

  return (
    <Touchable
      role="tab"
      label={count ? t('common.tabWithNews', { label, count }) : label}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={active ? icon : `${icon}-outline`} size={28} color={ink} />
      <Text variant="caption" color={ink} growth="tight" numberOfLines={1}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onAccent" growth="none" centered>
            {count > BADGE_LIMIT ? `${BADGE_LIMIT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.page },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xs,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
