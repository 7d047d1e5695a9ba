import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BRAND, RADIUS } from '@/constants/theme';

/** The tile's count in the cart or, while that is 0, the icon of a cluster. */
export function TileIndicator({
  cartCount,
  isCluster,
}: {
  cartCount: number;
  isCluster: boolean;
}): ReactElement | null {
  if (cartCount === 0) return isCluster ? <Icon name="layers-outline" size={20} color="muted" /> : null;
  return (
    <View style={styles.badge}>
      <Text variant="strong" weight="bold" color="onPrimary" maxScale={1.4}>
        {cartCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND.primary,
  },
});
