import { hasPermission, type Permission } from '@wimpel/domain/accounts/permissions';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', labelKey: 'tables.title', icon: 'restaurant', permission: 'takeOrders' },
  { name: 'counter', labelKey: 'counter.title', icon: 'receipt', permission: 'serveOrders' },
  { name: 'cash', labelKey: 'cash.title', icon: 'wallet', permission: 'takeCash' },
  { name: 'reports', labelKey: 'reports.title', icon: 'bar-chart', permission: 'administer' },
  { name: 'admin', labelKey: 'admin.title', icon: 'options', permission: 'administer' },
] as const satisfies { name: string; labelKey: string; icon: IconName; permission: Permission }[];

export function RoleTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const roles = useFestivalView((view) => view.roles);
  const hasSeveralTabs = TABS.filter((tab) => hasPermission(roles, tab.permission)).length > 1;

  return (
    <Tabs
      tabBar={hasSeveralTabs ? undefined : () => null}
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: hasSeveralTabs ? TAB_BAR_HEIGHT + insets.bottom : 0 },
      }}
    >
      {TABS.map(({ name, labelKey, icon, permission }) => (
        <Tabs.Protected key={name} guard={hasPermission(roles, permission)}>
          <Tabs.Screen
            name={name}
            options={{
              tabBarAccessibilityLabel: t(labelKey),
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'blue' : 'muted'} />
              ),
              tabBarLabel: ({ focused, position }) => (
                <Text
                  variant="badge"
                  color={focused ? 'blue' : 'muted'}
                  maxScale={1}
                  style={position === 'beside-icon' && styles.labelBesideIcon}
                >
                  {t(labelKey)}
                </Text>
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  labelBesideIcon: { marginLeft: SPACING.sm },
});
