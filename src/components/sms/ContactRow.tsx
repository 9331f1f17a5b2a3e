import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSenderLockoutMs } from '../../hooks/useSenderLockoutMs';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatPhoneNumber } from '../../services/sms/phoneNumber';
import type { TrustedContact } from '../../services/sms/trustedContact';
import { normalizeTypedText } from '../../services/sms/typedText';
import type { Palette } from '../../theme/palette';
import AppText from '../AppText';
import Badge from '../Badge';
import ListRow from '../ListRow';

type Props = { contact: TrustedContact; onPress: () => void };

const AVATAR_SIZE = 42;
const STATUS_TONES = { tested: 'safe', notTested: 'neutral', lockedOut: 'unknown' } as const;

export default function ContactRow({ contact, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isLockedOut = useSenderLockoutMs(contact.id) > 0;
  const testStatus = contact.testedAtMs === null ? 'notTested' : 'tested';
  const status = isLockedOut ? 'lockedOut' : testStatus;
  const [initial] = normalizeTypedText(contact.label).toUpperCase();
  return (
    <ListRow
      title={contact.label}
      subtitle={formatPhoneNumber(contact.phoneE164)}
      leading={
        <View aria-hidden style={styles.avatar}>
          <AppText variant="rowTitle" tone="information" allowFontScaling={false}>
            {initial}
          </AppText>
        </View>
      }
      trailing={<Badge label={t(`sms.contacts.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={onPress}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: AVATAR_SIZE / 2,
      backgroundColor: palette.tones.information.tint,
    },
  });
