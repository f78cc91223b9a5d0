import { router } from 'expo-router';

import { useShowToast } from '@/contexts/toast-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { mergeProducts } from '@/services/database/repositories/product-merge';

export type NamedProduct = { id: string; name: string };

export const MERGE_EFFECT_MESSAGE =
  "Merging makes them one product, with one price history. This can't be undone.";

/** Returns the function that merges `source` into `target`, then shows `target`. */
export function useMergeProducts(): (source: NamedProduct, target: NamedProduct) => void {
  const showToast = useShowToast();
  const runMergeProducts = useDatabaseMutation(mergeProducts);
  return (source, target) =>
    runMergeProducts(
      { sourceId: source.id, targetId: target.id },
      {
        onSuccess() {
          router.dismissTo(`/products/${target.id}`);
          showToast({ message: `Merged into “${target.name}”` });
        },
      },
    );
}
