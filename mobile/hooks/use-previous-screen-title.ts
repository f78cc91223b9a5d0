import { useNavigation } from 'expo-router';
import { useState } from 'react';

/** Keyed by route name: the path of the route's file under app/. */
const SCREEN_TITLES: Record<string, string> = {
  index: 'Lists',
  recipes: 'Recipes',
  trip: 'Trip',
  history: 'History',
  'lists/[id]': 'List',
  'recipes/[id]': 'Recipe',
  'trips/[id]': 'Trip',
  'products/index': 'Price book',
  'products/[id]': 'Product',
  'settings/index': 'Settings',
};

/** The title of the screen below the calling one, which is the top of the stack when it mounts. */
export function usePreviousScreenTitle(): string | undefined {
  const navigation = useNavigation();
  const [routeName] = useState(() => {
    const route = navigation.getState()?.routes.at(-2);
    if (route && route.name !== '(tabs)') return route.name;
    return route?.state?.routes[route.state.index ?? 0]?.name ?? 'index';
  });
  return SCREEN_TITLES[routeName];
}
