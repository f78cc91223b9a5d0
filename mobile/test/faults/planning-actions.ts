import * as listItems from '@/services/database/repositories/list-items';
import { createList, deleteList } from '@/services/database/repositories/lists';
import { deleteProduct, renameProduct } from '@/services/database/repositories/product-detail';
import { mergeProducts } from '@/services/database/repositories/product-merge';
import {
  activateRecipe,
  deactivateRecipe,
} from '@/services/database/repositories/recipe-activation';
import { deleteRecipe, saveRecipe } from '@/services/database/repositories/recipe-editing';
import type { Action, ActionContext } from '@/test/faults/action-context';

async function getListItemReference({ phone, row }: ActionContext) {
  const items = await phone.database.read((connection) =>
    listItems.getListItems(connection, row.list_id),
  );
  return { listId: row.list_id, item: items.find(({ id }) => id === row.id) };
}

/** The actions on lists, recipes and products. */
export const PLANNING_ACTIONS: Record<string, Action> = {
  createList: { fields: ['name', 'items'], run: ({ write }, input) => write(createList, input) },
  deleteList: { source: 'list', run: ({ write, row }) => write(deleteList, row.id) },
  addListItems: {
    source: 'list',
    fields: ['items'],
    run: ({ write, row }, { items }) => write(listItems.addListItems, { listId: row.id, items }),
  },
  updateListItem: {
    source: 'listItem',
    fields: ['quantity', 'unit'],
    async run(context, amount) {
      const reference = await getListItemReference(context);
      await context.write(listItems.updateListItem, { ...reference, ...amount, category: 'pets' });
    },
  },
  deleteListItem: {
    source: 'listItem',
    async run(context) {
      const reference = await getListItemReference(context);
      await context.write(listItems.deleteListItem, reference);
      context.model.undoDeletion = () => context.write(listItems.restoreListItem, reference);
    },
  },
  createRecipe: {
    fields: ['name', 'servings', 'items'],
    run: ({ write }, { name, servings, items }) =>
      write(saveRecipe, { id: null, name, baseServings: servings, ingredients: items }),
  },
  updateRecipe: {
    source: 'recipe',
    fields: ['name', 'servings', 'items'],
    run: ({ write, row }, { name, servings, items }) =>
      write(saveRecipe, { id: row.id, name, baseServings: servings, ingredients: items }),
  },
  activateRecipe: {
    source: 'recipe',
    fields: ['servings', 'flag'],
    weight: 3,
    run({ write, row, phone }, { servings, flag }) {
      const atHomeProductIds = flag
        ? []
        : phone
            .dumpData()
            .products.slice(0, 1)
            .map(({ id }) => id);
      return write(activateRecipe, { recipeId: row.id, servings, atHomeProductIds });
    },
  },
  deactivateRecipe: { source: 'recipe', run: ({ write, row }) => write(deactivateRecipe, row.id) },
  deleteRecipe: { source: 'recipe', run: ({ write, row }) => write(deleteRecipe, row.id) },
  renameProduct: {
    source: 'product',
    fields: ['name'],
    run: ({ write, row }, { name }) => write(renameProduct, { productId: row.id, name }),
  },
  deleteOrArchiveProduct: {
    source: 'product',
    weight: 2,
    run: ({ write, row }) => write(deleteProduct, row.id),
  },
  mergeProducts: {
    source: 'product',
    fields: ['otherIndex'],
    weight: 2,
    async run({ write, row, phone }, { otherIndex }) {
      const otherProducts = phone.dumpData().products.filter(({ id }) => id !== row.id);
      const target = otherProducts[otherIndex % otherProducts.length];
      if (target) await write(mergeProducts, { sourceId: row.id, targetId: target.id });
    },
  },
};
