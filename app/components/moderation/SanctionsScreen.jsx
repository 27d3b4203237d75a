import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AddressSearch from './AddressSearch';
import SanctionRow from './SanctionRow';
import { useRuling } from './useRuling';
import { liftSanction, useSanctions } from '../../caching/moderation';
import { errorText } from '../../utils/errors';
import { space } from '../../utils/theme';
import BackHeader from '../common/BackHeader';
import ConfirmSheet from '../common/ConfirmSheet';
import PagedList from '../common/PagedList';
import Screen from '../common/Screen';

export default function SanctionsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation.sanctions' });
  const [address, setAddress] = useState(null);
  const [chosen, setChosen] = useState(null);
  const none = address ? 'noneFound' : 'none';

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <View style={styles.search}>
        <AddressSearch onSearch={setAddress} />
      </View>
      <PagedList
        query={useSanctions(address)}
        keyboardShouldPersistTaps="handled"
        empty={{ icon: 'ban-outline', title: t(`${none}.title`), message: t(`${none}.message`) }}
        renderItem={({ item }) => (
          <SanctionRow item={item} onLift={(name) => setChosen({ ...item, name })} />
        )}
      />
      {chosen && <LiftSheet sanction={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

function LiftSheet({ sanction: { id, name, suspendedUntil }, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const lifting = useRuling(() => liftSanction(id), onClose);
  const kind = suspendedUntil ? 'suspension' : 'ban';
  return (
    <ConfirmSheet
      title={t(`sanctions.${kind}.title`)}
      subtitle={name}
      message={t(`sanctions.${kind}.message`)}
      confirmLabel={t('decisions.lift.label')}
      busy={lifting.isPending}
      error={lifting.error && errorText(lifting.error)}
      onConfirm={() => lifting.rule({ decision: 'lift' })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
