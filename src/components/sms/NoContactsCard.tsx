import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';

type Props = { onAdd: () => void };

export default function NoContactsCard({ onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="people-outline" tone="information" size={52} />
        <AppText variant="rowTitle" isCentered>
          {t('sms.contacts.emptyTitle')}
        </AppText>
        <AppText variant="smallBody" isMuted isCentered>
          {t('sms.contacts.emptyMessage')}
        </AppText>
      </View>
      <Button icon="add" label={t('sms.contacts.addFirst')} onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
  summary: { alignItems: 'center', gap: spacing.small },
});
