import { REFUSALS } from '@adult-dating-chat/rules/refusals';

import auth from './auth';
import chat from './chat';
import common from './common';
import failures from './failures';
import matching from './matching';
import moderation from './moderation';
import onboarding from './onboarding';
import profile from './profile';
import profileForm from './profileForm';
import safety from './safety';
import safetyRules from './safetyRules';
import settings from './settings';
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
  moderation,
  onboarding,
  profile,
  profileForm,
  refusals,
  safety,
  safetyRules,
  settings,
  vip,
  vocabulary,
};
