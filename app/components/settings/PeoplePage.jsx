import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dayText } from '../../utils/dates';
import { panel, panelRow } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';
import Text from '../common/Text';
import useStacked from '../common/useStacked';

/**
 * The people of `query`, each with the day in their `dateField` and a button that calls
 * `onAction({userId, displayName})`. `page` names its words under `settings`.
 */
export default function PeoplePage({ page, icon, query, dateField, onAction, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const stacked = useStacked();
  const action = t(`${page}.action`);

  function renderPerson({ item }) {
    const displayName = item.displayName ?? t('deletedAccount');
    return (
      <View style={stacked ? panel : panelRow}>
        <View style={[styles.words, !stacked && styles.beside]}>
          <Text variant="label">{displayName}</Text>
          <Text variant="small" color="muted">
            {t(`${page}.since`, { day: dayText(item[dateField]) })}
          </Text>
        </View>
        <Button
          variant="plain"
          label={action}
          aria-label={`${action} ${displayName}`}
          onPress={() => onAction({ userId: item.userId, displayName })}
        />
      </View>
    );
  }

  return (
    <Screen header={<BackHeader title={t(`${page}.title`)} />}>
      <PagedList
        query={query}
        empty={{ icon, title: t(`${page}.emptyTitle`), message: t(`${page}.emptyMessage`) }}
        keyExtractor={({ id, userId }) => id ?? userId}
        renderItem={renderPerson}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  beside: { flex: 1 },
});
