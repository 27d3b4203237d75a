import { REFUSALS } from '@adult-dating-chat/rules/refusals';

import auth from './auth';
import chat from './chat';
import common from './common';
import failures from './failures';
import matching from './matching';
import onboarding from './onboarding';
import profileForm from './profileForm';
import safetyRules from './safetyRules';
import vip from './vip';
import vocabulary from './vocabulary';

const refusals = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, { message }]) => [code, message])
);

export default {
  auth,
  chat,
  common,
  failures,
  matching,
  onboarding,
  profileForm,
  refusals,
  safetyRules,
  vip,
  vocabulary,
};
