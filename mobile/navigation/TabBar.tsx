import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useContentWidthStyle } from '../hooks/useSizes';
import { colors, layout, radii } from '../theme';
import { SelectedTabContext } from './panes';
import { TABS } from './routes';
import { useRouter } from './useRouter';

export function TabBar() {
  const selectedName = use(SelectedTabContext);
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { openTab } = useRouter();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={[styles.tabs, useContentWidthStyle()]}>
        {TABS[role].map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'action' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => openTab(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} size={28} />
              <Text variant="label" color={color} isBold={isSelected} maxFontSizeMultiplier={1.25}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.track },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: layout.minTarget,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.small,
  },
});
