import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHECK_ICONS } from './describeCheck';
import { useRingsSize } from './useRingsSize';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAvailableCheckKinds } from '../../store/scan/scanSlice';
import { startFullScan, startScan } from '../../store/scan/scanThunks';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Logo from '../Logo';
import Rings from '../Rings';
import SectionLabel from '../SectionLabel';

const LOGO_RATIO = 0.36;

export default function ScanIntro(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kinds = useAppSelector(selectAvailableCheckKinds);
  const ringsSize = useRingsSize();
  return (
    <>
      <Card>
        <Rings size={ringsSize} satelliteIcons={kinds.map((kind) => CHECK_ICONS[kind])}>
          <Logo size={ringsSize * LOGO_RATIO} />
        </Rings>
        <View style={styles.texts}>
          <AppText variant="heading" isCentered>
            {t('scan.intro.title')}
          </AppText>
          <AppText variant="caption" isMuted isCentered>
            {t(kinds.includes('apps') ? 'scan.intro.withApps' : 'scan.intro.withoutApps')}
          </AppText>
        </View>
        <Button
          icon="scan-outline"
          label={t('scan.fullScan')}
          onPress={() => dispatch(startFullScan())}
        />
      </Card>
      <SectionLabel label={t('scan.intro.singleChecks')} />
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={CHECK_ICONS[kind]}
            title={t(`scan.checks.${kind}.name`)}
            subtitle={t(`scan.checks.${kind}.purpose`)}
            onPress={() => dispatch(startScan([kind]))}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.tiny },
});
