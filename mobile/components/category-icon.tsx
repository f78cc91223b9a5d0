import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_COLORS, getTint } from '@/constants/theme';
import { useAppColorScheme } from '@/contexts/theme-context';
import type { Category } from '@/types/domain';

const CATEGORY_ICONS: Record<Category, keyof typeof MaterialCommunityIcons.glyphMap> = {
  produce: 'food-apple-outline',
  bakery: 'baguette',
  dairy: 'cheese',
  meat: 'food-drumstick-outline',
  fish: 'fish',
  pantry: 'pasta',
  snacks: 'cookie-outline',
  drinks: 'bottle-soda-classic-outline',
  frozen: 'snowflake',
  household: 'spray-bottle',
  personalCare: 'toothbrush-paste',
  baby: 'baby-bottle-outline',
  pets: 'paw',
  other: 'basket-outline',
};

type Props = { category: Category; size?: number };

export const CategoryIcon = memo(function CategoryIcon({
  category,
  size = 36,
}: Props): ReactElement {
  const color = CATEGORY_COLORS[category][useAppColorScheme()];
  const tileStyle = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, { backgroundColor: getTint(color) }]}>
      <MaterialCommunityIcons name={CATEGORY_ICONS[category]} size={size * 0.56} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
