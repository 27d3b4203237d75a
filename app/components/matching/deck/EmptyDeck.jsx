import { useTranslation } from 'react-i18next';

import { useDeckStore } from '../../../caching/deckStore';
import { useSavePreferences } from '../../../caching/preferences';
import { useSession } from '../../../stores/session';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import FieldError from '../../common/FieldError';

export default function EmptyDeck({ onEditFilters }) {
  const { t } = useTranslation();
  const km = useDeckStore((deck) => deck.nearestKm);
  const saving = useSavePreferences();
  const widen = () => saving.mutate({ ...useSession.getState().user.preferences, maxKm: km });

  return (
    <EmptyState
      icon="compass-outline"
      title={t('matching.deck.empty')}
      message={t(km ? 'matching.deck.nearest' : 'matching.deck.nobodyFurther', { km })}>
      <FieldError>{saving.error && errorText(saving.error)}</FieldError>
      {km && (
        <Button label={t('matching.deck.widen', { km })} busy={saving.isPending} onPress={widen} />
      )}
      <Button
        variant={km ? 'plain' : 'primary'}
        label={t('matching.deck.changeFilters')}
        onPress={onEditFilters}
      />
    </EmptyState>
  );
}
