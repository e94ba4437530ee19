import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import type { Product } from '@/domain/records/product';
import { joinCaption } from '@/strings/createFormatter';
import { getProductIcon } from '@/components/productCategories';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

interface ProductListProps {
  products: readonly Product[];
  onAdd: () => void;
}

export function ProductList({ products, onAdd }: ProductListProps) {
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset();
  return (
    <FlashList
      data={products}
      keyExtractor={(product) => product.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: product, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === products.length - 1}>
          <ListRow
            icon={getProductIcon(product.category)}
            title={product.name}
            caption={joinCaption(product.brand, product.category)}
            onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
          />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon="cube-outline"
            title="No products yet"
            message="Add your serums, devices and supplements to use them in sessions and routines."
            action={{ label: 'Add a product', onPress: onAdd }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
