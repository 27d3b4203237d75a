import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StepPage from './StepPage';
import { saveLocation } from '../../caching/me';
import { openAppSettings } from '../../device/appSettings';
import { currentPosition } from '../../device/position';
import { useSession } from '../../stores/session';
import { errorText } from '../../utils/errors';
import { colors, radius, shadows, space } from '../../utils/theme';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Notice from '../common/Notice';

function describe(location, t) {
  if (!location) {
    return {
      title: t('onboarding.location.unset'),
      message: t('onboarding.location.unsetMessage'),
    };
  }
  return location.cityName
    ? { title: location.cityName, message: t('onboarding.location.cityMessage') }
    : { title: t('onboarding.location.device'), message: t('onboarding.location.deviceMessage') };
}

export default function LocationStep({ page }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useSession(({ user }) => user?.location);
  const prefersCity = useRef(false);

  const locating = useMutation({
    async mutationFn() {
      prefersCity.current = false;
      const position = await currentPosition();
      // A slow fix must not replace a city chosen in the meantime.
      if (!prefersCity.current) await saveLocation(position);
    },
  });

  function chooseCity() {
    prefersCity.current = true;
    locating.reset();
    navigation.navigate('CityPicker');
  }

  const denied = locating.error?.code === 'location_denied';
  const usesDevice = location && !location.cityName;

  return (
    <StepPage {...page} ready={Boolean(location)}>
      <FieldError>{locating.error && errorText(locating.error)}</FieldError>
      <Notice
        icon={location ? 'checkmark' : 'location-outline'}
        {...describe(location, t)}
        style={styles.card}>
        {!usesDevice && (
          <Button
            variant={location || locating.isError ? 'secondary' : 'primary'}
            icon="navigate-outline"
            label={t(`onboarding.location.${locating.isPending ? 'locating' : 'useDevice'}`)}
            busy={locating.isPending}
            onPress={() => locating.mutate()}
          />
        )}
        <Button
          variant={!location && locating.isError ? 'primary' : 'secondary'}
          icon="search-outline"
          label={t('onboarding.location.chooseCity')}
          onPress={chooseCity}
        />
        {denied && openAppSettings && (
          <Button
            variant="plain"
            label={t('onboarding.location.openSettings')}
            onPress={openAppSettings}
          />
        )}
      </Notice>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
