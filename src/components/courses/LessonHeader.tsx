import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import IconButton from '../IconButton';

type Props = { icon: 'arrow-back' | 'close'; title: string; onBack: () => void };

/** More compact than `ScreenHeader`: course and lesson titles are long, and it does not scroll. */
export default function LessonHeader({ icon, title, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={icon}
        label={t(icon === 'close' ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
