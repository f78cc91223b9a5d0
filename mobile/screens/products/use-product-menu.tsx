import { router } from 'expo-router';

import { CategorySheet } from '@/components/category-picker';
import { NameSheet } from '@/components/name-sheet';
import { Dialog } from '@/components/ui/dialog';
import { MenuSheet, type MenuAction } from '@/components/ui/menu-sheet';
import { goBack } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { UNIT_NAMES } from '@/lib/units';
import { DefaultUnitSheet } from '@/screens/products/default-unit-sheet';
import { UsageLinks } from '@/screens/products/usage-links';
import { MERGE_EFFECT_MESSAGE, useMergeProducts } from '@/screens/products/use-merge-products';
import {
  deleteProduct,
  renameProduct,
  setProductAtHome,
  type ProductDetail,
  type ProductReference,
} from '@/services/database/repositories/product-detail';
import { setProductCategory } from '@/services/database/repositories/products';

/** Returns the function that opens a product's options. */
export function useProductMenu(): (product: ProductDetail) => void {
  const openOverlay = useOpenOverlay();
  const mergeProducts = useMergeProducts();
  const runRenameProduct = useDatabaseMutation(renameProduct);
  const runSetCategory = useDatabaseMutation(setProductCategory);
  const runSetAtHome = useDatabaseMutation(setProductAtHome);
  const runDeleteProduct = useDatabaseMutation(deleteProduct);

  function offerMerge(product: ProductDetail, conflict: ProductReference): void {
    const subject = conflict.isArchived ? 'An archived product' : 'Another product';
    openOverlay(
      <Dialog
        title={`Merge into “${conflict.name}”?`}
        message={`${subject} already has that name. ${MERGE_EFFECT_MESSAGE}`}
        actions={[{ label: 'Merge', onPress: () => mergeProducts(product, conflict) }]}
      />,
    );
  }

  function openRenameSheet(product: ProductDetail): void {
    openOverlay(
      <NameSheet
        title="Rename product"
        initialName={product.name}
        submitLabel="Save"
        onSubmit={(name, onSaved) =>
          runRenameProduct(
            { productId: product.id, name },
            { onSuccess: (conflict) => (conflict ? offerMerge(product, conflict) : onSaved()) },
          )
        }
      />,
    );
  }

  function showUsages({ name, usages }: ProductDetail): void {
    openOverlay(
      <Sheet title="Still in use">
        <Text color="textSecondary">{`To delete “${name}”, first remove it from:`}</Text>
        <UsageLinks usages={usages} />
      </Sheet>,
    );
  }

  function confirmDelete({ id, name, purchaseCount }: ProductDetail): void {
    const onPress = (): void => runDeleteProduct(id, { onSuccess: goBack });
    const isInHistory = purchaseCount > 0;
    openOverlay(
      <Dialog
        title={isInHistory ? 'Archive this product?' : 'Delete this product?'}
        message={
          isInHistory
            ? `“${name}” stays in your past trips and is hidden everywhere else. Add it again to bring its prices back.`
            : `“${name}” will be deleted.`
        }
        actions={[{ label: isInHistory ? 'Archive' : 'Delete', variant: 'danger', onPress }]}
      />,
    );
  }

  return (product) => {
    const productId = product.id;
    const actions: MenuAction[] = [
      { label: 'Rename', icon: 'pencil-outline', onPress: () => openRenameSheet(product) },
      {
        label: 'Default unit',
        description: UNIT_NAMES[product.defaultUnit],
        icon: 'scale-outline',
        onPress: () => openOverlay(<DefaultUnitSheet product={product} />),
      },
      {
        label: 'Aisle',
        description: CATEGORY_LABELS[product.category],
        icon: 'storefront-outline',
        onPress: () =>
          openOverlay(
            <CategorySheet
              category={product.category}
              onChange={(category) => runSetCategory({ productId, category })}
            />,
          ),
      },
      {
        label: product.atHome ? 'Mark as not at home' : 'Mark as at home',
        description: 'Recipes leave out what you have at home',
        icon: 'home-outline',
        onPress: () => runSetAtHome({ productId, atHome: !product.atHome }),
      },
      {
        label: 'Merge with another product',
        icon: 'git-merge-outline',
        onPress: () => router.push({ pathname: '/products/merge', params: { productId } }),
      },
    ];
    if (!product.isArchived) {
      actions.push({
        label: 'Delete product',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => (product.usages.length > 0 ? showUsages(product) : confirmDelete(product)),
      });
    }
    openOverlay(<MenuSheet title={product.name} actions={actions} />);
  };
}
