import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { LinkThreat } from '../../services/links/linkThreat';
import type { Palette } from '../../theme/palette';
import AppText from '../AppText';

type Props = { threat: LinkThreat };

/** The whole host, never shortened, with its deceptive characters highlighted and underlined. */
export default function MarkedHost({
  threat: { displayHost, markedIndexes },
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const characters = [...displayHost];
  const spokenText = t('links.warning.markedHost', {
    host: displayHost,
    characters: markedIndexes.map((index) => characters[index]).join(', '),
  });
  return (
    <AppText variant="heading" aria-label={markedIndexes.length > 0 ? spokenText : displayHost}>
      {characters.map((character, index) =>
        markedIndexes.includes(index) ? (
          <Text key={index} style={styles.marked}>
            {character}
          </Text>
        ) : (
          character
        ),
      )}
    </AppText>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    marked: {
      color: palette.tones.dangerous.text,
      backgroundColor: palette.tones.dangerous.tint,
      textDecorationLine: 'underline',
    },
  });
