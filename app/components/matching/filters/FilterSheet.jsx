import { AGE_RANGE, DISTANCE_KM } from '@adult-dating-chat/rules/limits';
import { useTranslation } from 'react-i18next';

import PeopleCount from './PeopleCount';
import ValueSlider from './ValueSlider';
import VipFilters from './VipFilters';
import { useSavePreferences } from '../../../caching/preferences';
import { closeFilters, editFilters, useFilters } from '../../../stores/filters';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import FieldError from '../../common/FieldError';
import Sheet from '../../common/Sheet';

const SLIDERS = [
  { name: 'maxKm', range: DISTANCE_KM, unit: 'km' },
  { name: 'ageMin', range: AGE_RANGE, unit: 'years' },
  { name: 'ageMax', range: AGE_RANGE, unit: 'years' },
];

export default function FilterSheet() {
  const draft = useFilters((filters) => filters.draft);
  return draft && <OpenFilterSheet draft={draft} />;
}

function OpenFilterSheet({ draft }) {
  const { t } = useTranslation();
  const saving = useSavePreferences();

  return (
    <Sheet
      title={t('matching.filters.title')}
      onClose={closeFilters}
      footer={
        <>
          <PeopleCount draft={draft} />
          <FieldError>{saving.error && errorText(saving.error)}</FieldError>
          <Button
            label={t('matching.filters.apply')}
            busy={saving.isPending}
            onPress={() => saving.mutate(draft, { onSuccess: closeFilters })}
          />
        </>
      }>
      {SLIDERS.map(({ name, range, unit }) => (
        <ValueSlider
          key={name}
          label={t(`matching.filters.${name}`)}
          shown={t(`matching.filters.${unit}`, { value: draft[name] })}
          range={range}
          value={draft[name]}
          onChange={(value) => editFilters({ [name]: value })}
        />
      ))}
      <VipFilters filters={draft.vipFilters} />
    </Sheet>
  );
}
