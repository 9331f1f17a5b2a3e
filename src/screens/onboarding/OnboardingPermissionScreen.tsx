import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Hero from '../../components/Hero';
import { EXPLAINED_PERMISSIONS } from '../../components/permissions/explainedPermissions';
import PermissionFacts from '../../components/permissions/PermissionFacts';
import RestrictedSettingsHelp from '../../components/permissions/RestrictedSettingsHelp';
import Screen from '../../components/Screen';
import StepHeader from '../../components/StepHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import { selectIsPermissionGranted } from '../../store/permissions/permissionsSlice';
import { requestPermission } from '../../store/permissions/permissionThunks';

type Props = StaticScreenProps<{ stepIndex: number }>;

export default function OnboardingPermissionScreen({ route }: Props): ReactElement {
  const { stepIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { handlers } = usePorts().permissions;
  const steps = EXPLAINED_PERMISSIONS.filter((step) => step.kind in handlers);
  const step = steps[stepIndex];
  if (step === undefined) {
    throw new RangeError(`stepIndex ${stepIndex} is outside the ${steps.length} permission steps`);
  }
  const { kind, icon } = step;
  const isGranted = useAppSelector((state) => selectIsPermissionGranted(state, kind));
  const [hasRequested, setHasRequested] = useState(false);

  function openNextStep(): void {
    if (stepIndex + 1 < steps.length) {
      navigation.dispatch(StackActions.push('OnboardingPermission', { stepIndex: stepIndex + 1 }));
    } else {
      navigation.navigate('OnboardingCredential');
    }
  }

  async function requestAccess(): Promise<void> {
    if (await dispatch(requestPermission(kind))) {
      openNextStep();
    }
    setHasRequested(true);
  }

  const footer = isGranted ? (
    <Button
      icon="checkmark-circle"
      label={t('onboarding.allowedContinue')}
      onPress={openNextStep}
    />
  ) : (
    <>
      <Button label={t(`onboarding.permissions.${kind}.action`)} onPress={requestAccess} />
      <Button variant="text" label={t('onboarding.skip')} onPress={openNextStep} />
    </>
  );
  return (
    <Screen
      header={
        <StepHeader
          stepNumber={stepIndex + 1}
          stepCount={steps.length}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <Hero
        icon={icon}
        title={t(`onboarding.permissions.${kind}.title`)}
        message={t(`onboarding.permissions.${kind}.message`)}
      />
      <PermissionFacts kind={kind} />
      {hasRequested && !isGranted && <RestrictedSettingsHelp kind={kind} />}
    </Screen>
  );
}
