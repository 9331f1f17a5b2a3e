import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ForegroundOnlyBanner from './ForegroundOnlyBanner';
import MutedAlarmBanner from './MutedAlarmBanner';
import { SECOND_MS } from '../../constants/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/usePalette';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { selectCountdown } from '../../store/alarms/alarmSelectors';
import { modeDisarmed } from '../../store/alarms/alarmsSlice';
import { COUNTDOWN_MS } from '../../store/alarms/armingThunks';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import Hero from '../Hero';
import PermissionNeeded from '../permissions/PermissionNeeded';
import ProgressRing from '../ProgressRing';

export default function CountdownSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const countdown = useAppSelector(selectCountdown);
  const seconds = useRemainingSeconds((now) =>
    countdown ? countdown.endsAtElapsedMs - now.elapsedMs : 0,
  );
  if (countdown === null) {
    return null;
  }

  const cancelCountdown = (): void => {
    dispatch(modeDisarmed(countdown.mode));
  };
  const ring = (
    <ProgressRing
      size={168}
      progress={(seconds * SECOND_MS) / COUNTDOWN_MS}
      color={palette.primary}
      label={t('common.duration.seconds', { count: seconds })}
    >
      <AppText variant="display" isLatin style={styles.seconds}>
        {seconds}
      </AppText>
      <AppText variant="caption" isMuted>
        {t('alarms.countdown.unit', { count: seconds })}
      </AppText>
    </ProgressRing>
  );
  return (
    // Only the button cancels: a touch on the scrim while pocketing the phone must not disarm it.
    <BottomSheet isVisible onDismiss={() => undefined}>
      <Hero
        illustration={ring}
        title={t(`alarms.countdown.titles.${countdown.mode}`)}
        message={t('alarms.countdown.message')}
      />
      <MutedAlarmBanner />
      <ForegroundOnlyBanner />
      {/* The mode must not arm while the owner holds the phone to answer the system's dialog. */}
      <PermissionNeeded kinds={['batteryExemption']} onRequest={cancelCountdown} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelCountdown} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  seconds: { fontSize: 60, lineHeight: 66 },
});
