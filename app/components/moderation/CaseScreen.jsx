import { useTranslation } from 'react-i18next';

import Decisions from './Decisions';
import ReportEvidence from './ReportEvidence';
import ReviewedProfile from './ReviewedProfile';
import BackHeader from '../common/BackHeader';
import Screen from '../common/Screen';

export default function CaseScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'moderation' });
  const { queue, item } = route.params;
  const subject = {
    verifications: { storageKey: item.selfieKey, label: t('selfie') },
    photos: { storageKey: item.storageKey, label: t('photo') },
  }[queue];

  return (
    <Screen
      scroll
      header={<BackHeader title={t(`cases.${queue}`)} />}
      footer={<Decisions queue={queue} item={item} onClosed={() => navigation.goBack()} />}>
      {subject ? (
        <ReviewedProfile title={t('profileNow')} profile={item.member} subject={subject} />
      ) : (
        <ReportEvidence report={item} />
      )}
    </Screen>
  );
}
