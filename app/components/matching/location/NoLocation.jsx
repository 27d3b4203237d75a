import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SettingsButton from './SettingsButton';
import { useLocateMe } from './devicePosition';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import FieldError from '../../common/FieldError';

export default function NoLocation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locating = useLocateMe();

  return (
    <EmptyState
      icon="location-outline"
      title={t('matching.location.missing')}
      message={t('matching.location.why')}>
      <FieldError>{locating.error && errorText(locating.error)}</FieldError>
      <Button
        label={t('matching.location.use')}
        busy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      <Button
        variant="secondary"
        label={t('matching.location.chooseCity')}
        onPress={() => navigation.navigate('CityPicker')}
      />
      <SettingsButton error={locating.error} />
    </EmptyState>
  );
}
