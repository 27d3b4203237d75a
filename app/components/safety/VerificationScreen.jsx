import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SelfieFrame from './SelfieFrame';
import { submitSelfie } from '../../caching/account';
import { takeSelfie } from '../../device/camera';
import { useSession } from '../../stores/session';
import { errorText } from '../../utils/errors';
import BackHeader from '../common/BackHeader';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Headline from '../common/Headline';
import HintBox from '../common/HintBox';
import OpenSettingsButton from '../common/OpenSettingsButton';
import Screen from '../common/Screen';

export default function VerificationScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.verification' });
  const state = useSession(({ user }) => user?.verification);
  const [selfie, setSelfie] = useState(null);
  const sending = useMutation({ mutationFn: submitSelfie, onSuccess: () => setSelfie(null) });
  const shooting = useMutation({
    mutationFn: takeSelfie,
    onMutate: () => sending.reset(),
    onSuccess: (taken) => taken && setSelfie(taken),
  });

  // Straight after onboarding there is no screen beneath this one.
  const [isFirstScreen] = useState(() => !navigation.canGoBack());
  const leave = () => (isFirstScreen ? navigation.replace('Tabs') : navigation.goBack());
  const wantsSelfie = state === 'none' || state === 'rejected';
  const error = shooting.error ?? sending.error;
  const cameraDenied = error?.code === 'camera_denied';
  const shoot = () => shooting.mutate();

  const selfieActions = (
    <>
      <FieldError>{error && !cameraDenied && errorText(error)}</FieldError>
      {cameraDenied && <OpenSettingsButton />}
      {selfie ? (
        <>
          <Button
            label={t('send')}
            busy={sending.isPending}
            onPress={() => sending.mutate(selfie)}
          />
          <Button
            variant="plain"
            label={t('retake')}
            disabled={sending.isPending}
            onPress={shoot}
          />
        </>
      ) : (
        <>
          <Button icon="camera-outline" label={t('take')} onPress={shoot} />
          {isFirstScreen && <Button variant="plain" label={t('later')} onPress={leave} />}
        </>
      )}
    </>
  );

  return (
    <Screen
      scroll
      header={<BackHeader title={t('header')} onBack={leave} />}
      footer={
        wantsSelfie ? (
          selfieActions
        ) : (
          <Button label={t(isFirstScreen ? 'browse' : 'done')} onPress={leave} />
        )
      }>
      <FieldError>{cameraDenied && errorText(error)}</FieldError>
      <Headline centered title={t(`${state}.title`)} lead={t(`${state}.lead`)} />
      <SelfieFrame state={state} selfie={selfie} />
      {state !== 'approved' && <HintBox icon="lock-closed-outline">{t('privacy')}</HintBox>}
    </Screen>
  );
}
