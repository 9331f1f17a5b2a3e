import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { usePalette } from '../hooks/usePalette';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius } from '../theme/spacing';
import { fontFamilies } from '../theme/typography';

const TABS = [
  { routeName: 'Home', labelKey: 'home', icon: 'home' },
  { routeName: 'AntiTheft', labelKey: 'antiTheft', icon: 'shield-half' },
  { routeName: 'Privacy', labelKey: 'privacy', icon: 'lock-closed' },
  { routeName: 'Scan', labelKey: 'scan', icon: 'scan-circle' },
  { routeName: 'More', labelKey: 'more', icon: 'grid' },
] as const;

/** Five labels must fit 320 dp without clipping. */
const MAX_LABEL_SCALE = 1.3;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? palette.text : palette.mutedText;
        const label = t(`shell.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              variant="caption"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={[styles.label, isSelected && styles.selectedLabel, { color }]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    tab: {
      flexGrow: 1,
      minWidth: '18%',
      minHeight: 58,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.chip,
    },
    label: { fontFamily: fontFamilies.semiBold, fontSize: 11 },
    selectedLabel: { fontFamily: fontFamilies.extraBold },
  });
