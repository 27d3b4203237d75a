import { NO_VIP_FILTERS } from '@adult-dating-chat/rules/limits';
import { useEffect } from 'react';

import { forgetAdmirers, keepLikesCurrent } from '../../caching/likes';
import { dismissLimitNotice } from '../../caching/swipeQueue';
import { useIsVip, watchExpiry } from '../../caching/vip';
import { editFilters } from '../../stores/filters';

export default function VipWatcher() {
  const isVip = useIsVip();
  useEffect(keepLikesCurrent, []);
  useEffect(() => {
    if (isVip) {
      dismissLimitNotice();
      return watchExpiry();
    }
    forgetAdmirers();
    editFilters({ vipFilters: NO_VIP_FILTERS });
  }, [isVip]);
  return null;
}
