import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCitySearch } from '../../caching/cities';
import { saveLocation } from '../../caching/me';
import { errorText } from '../../utils/errors';
import { colors, space } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Icon from '../common/Icon';
import Loading from '../common/Loading';
import Screen from '../common/Screen';
import Text from '../common/Text';
import TextField from '../common/TextField';
import Touchable from '../common/Touchable';

export default function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useCitySearch(typed);
  const saving = useMutation({ mutationFn: (cityId) => saveLocation({ cityId }) });
  const blank = typed.trim() === '';

  function choose(cityId) {
    if (!saving.isPending) saving.mutate(cityId, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen scroll header={<BackHeader title={t('onboarding.city.title')} />}>
      <TextField
        label={t('onboarding.city.label')}
        hint={blank && t('onboarding.city.prompt')}
        error={saving.error && errorText(saving.error)}
        value={typed}
        onChangeText={setTyped}
        enterKeyHint="search"
        autoCorrect={false}
        autoFocus
      />
      {!blank && (
        <Results
          search={search}
          savingId={saving.isPending && saving.variables}
          onChoose={choose}
        />
      )}
    </Screen>
  );
}

function Results({ search, savingId, onChoose }) {
  const { t } = useTranslation();
  if (search.isError) return <ErrorState error={search.error} onRetry={search.refetch} />;
  if (!search.data) return <Loading />;
  if (search.data.length === 0) {
    return (
      <EmptyState title={t('onboarding.city.none')} message={t('onboarding.city.noneMessage')} />
    );
  }
  return (
    <View>
      {search.data.map(({ id, name, near, region, countryName }) => {
        const landmark = near && t('onboarding.city.near', { name: near });
        const area = [landmark, region, countryName].filter(Boolean).join(', ');
        return (
          <Touchable
            key={id}
            label={`${name}, ${area}`}
            onPress={() => onChoose(id)}
            style={styles.city}>
            <Icon name="location-outline" color="accent" />
            <View style={styles.names}>
              <Text variant="label">{name}</Text>
              <Text variant="small" color="muted">
                {area}
              </Text>
            </View>
            {id === savingId && <ActivityIndicator aria-hidden color={colors.accent} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  city: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  names: { flex: 1 },
});
