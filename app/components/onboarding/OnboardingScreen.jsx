import { profileSchema } from '@adult-dating-chat/rules/schemas/profile';
import { useMutation } from '@tanstack/react-query';

import BirthStep from './BirthStep';
import LocationStep from './LocationStep';
import PhotosStep from './PhotosStep';
import StepPage from './StepPage';
import { isAnswered, stepAskingFor, STEPS } from './steps';
import { turnAwayMinor } from '../../caching/account';
import { saveProfile } from '../../caching/me';
import {
  discardDraft,
  editDraft,
  goToStep,
  useOnboardingDraft,
} from '../../stores/onboardingDraft';
import SafetyRules from '../common/SafetyRules';
import CharacterFields from '../common/profile/CharacterFields';
import IdentityFields from '../common/profile/IdentityFields';

const IdentityStep = ({ page, ...form }) => (
  <StepPage {...page}>
    <IdentityFields {...form} />
  </StepPage>
);

const CharacterStep = ({ page, ...form }) => (
  <StepPage {...page}>
    <CharacterFields {...form} />
  </StepPage>
);

const RulesStep = ({ page }) => (
  <StepPage {...page} actionKey="onboarding.rules.accept">
    <SafetyRules />
  </StepPage>
);

const VIEWS = {
  birth: BirthStep,
  identity: IdentityStep,
  character: CharacterStep,
  photos: PhotosStep,
  location: LocationStep,
  rules: RulesStep,
};

export default function OnboardingScreen() {
  const { step, profile } = useOnboardingDraft();

  const saving = useMutation({
    mutationFn: async () =>
      saveProfile(await profileSchema.validate({ ...profile, acceptsSafetyRules: true })),
    onSuccess: discardDraft,
    onError({ code, field, path }) {
      if (code === 'underage') return turnAwayMinor(profile.birthDate);
      const faulty = stepAskingFor(code === 'photo_unusable' ? 'photos' : (field ?? path));
      if (faulty >= 0) goToStep(faulty);
    },
  });

  function moveTo(next) {
    saving.reset();
    goToStep(next);
  }

  const Step = VIEWS[STEPS[step].name];
  const page = {
    step,
    ready: isAnswered(STEPS[step], profile),
    busy: saving.isPending,
    error: saving.error,
    onBack: () => moveTo(step - 1),
    onContinue: () => (step === STEPS.length - 1 ? saving.mutate() : moveTo(step + 1)),
  };

  return <Step page={page} profile={profile} onChange={editDraft} />;
}
