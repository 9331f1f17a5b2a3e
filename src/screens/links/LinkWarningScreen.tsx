import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../components/Button';
import Hero from '../../components/Hero';
import IconTile from '../../components/IconTile';
import { describeLinkThreat } from '../../components/links/describeLinkThreat';
import LinkBlockCard from '../../components/links/LinkBlockCard';
import Screen from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { selectLinkWarning } from '../../store/links/linksSlice';
import { proceedToLink, rejectLink } from '../../store/links/warningThunks';
import { spacing } from '../../theme/spacing';

/** Below this height in dp, the rings have no room, but the warning still needs its sign. */
const MIN_HEIGHT_FOR_RINGS = 680;

/** Shows while the app is locked, so it offers nothing that changes a setting or the allowlist. */
export default function LinkWarningScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectLinkWarning);
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_FOR_RINGS;
  useBackHandler(() => warning && dispatch(rejectLink(warning)));
  if (warning === null) {
    return null;
  }

  const { title, reason, advice } = describeLinkThreat(warning.threat, t);
  return (
    <Screen
      footer={
        <>
          <Button label={t('links.warning.goBack')} onPress={() => dispatch(rejectLink(warning))} />
          <Button
            variant="text"
            label={t('links.warning.proceed')}
            onPress={() => dispatch(proceedToLink(warning))}
          />
        </>
      }
    >
      <View style={styles.content}>
        <Hero
          icon="warning-outline"
          illustration={
            isShortScreen && <IconTile icon="warning-outline" tone="dangerous" size={56} />
          }
          tone="dangerous"
          title={title}
          message={`${reason} ${advice}`}
        />
        <LinkBlockCard block={warning} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.large },
});
