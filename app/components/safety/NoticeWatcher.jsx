import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acknowledgeNotice } from '../../caching/account';
import { useMatchNews } from '../../caching/matchesUnseen';
import { useModals } from '../../stores/modals';
import { useSession } from '../../stores/session';
import Button from '../common/Button';
import ReasonGiven from '../common/ReasonGiven';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

/** Shows the moderators' unread notices, one after another, once no other modal is open or due. */
export default function NoticeWatcher() {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.notices' });
  const navigation = useNavigation();
  const [readIds, setReadIds] = useState([]);
  const notice = useSession(({ user }) => user?.notices.find(({ id }) => !readIds.includes(id)));
  const clear = useModals((modals) => modals.clear);
  const matchDue = useMatchNews(({ waiting, showing }) => showing || waiting.length > 0);
  const [shownId, setShownId] = useState(null);
  if (notice && notice.id !== shownId && clear && !matchDue) setShownId(notice.id);
  if (!notice || notice.id !== shownId) return null;

  function acknowledge() {
    setReadIds([...readIds, notice.id]);
    acknowledgeNotice(notice.id);
  }

  function retake() {
    acknowledge();
    navigation.navigate('Verification');
  }

  const footer =
    notice.kind === 'verification_rejected' ? (
      <Button label={t('retake')} onPress={retake} />
    ) : (
      <Button label={t('acknowledge')} onPress={acknowledge} />
    );

  return (
    <Sheet title={t(`${notice.kind}.title`)} footer={footer} onClose={acknowledge}>
      <Text color="muted">{t(`${notice.kind}.message`)}</Text>
      <ReasonGiven reason={notice.reason} />
    </Sheet>
  );
}
