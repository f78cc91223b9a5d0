import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Switch, View } from 'react-native';

import appConfig from '@/app.json';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { BackBar, ScreenTitle } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { CATEGORY_LABELS } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat, useSettings } from '@/contexts/settings-context';
import { useColors } from '@/contexts/theme-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { getCurrencyName } from '@/lib/currencies';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { StorageStatement } from '@/screens/settings/storage-statement';
import { ToleranceSheet } from '@/screens/settings/tolerance-sheet';
import { updateSettings } from '@/services/database/repositories/settings';
import { THEME_PREFERENCES, type ThemePreference } from '@/types/domain';

const THEME_CHIPS: Record<ThemePreference, { label: string; icon: IconName }> = {
  system: { label: 'System', icon: 'contrast-outline' },
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
};

type LinkRowProps = { icon: IconName; title: string; subtitle: string; onPress: () => void };

function RowIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.icon}>
      <Icon name={name} size={22} />
    </View>
  );
}

function LinkRow({ icon, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <Row
      leading={<RowIcon name={icon} />}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
      {...rowProps}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const colors = useColors();
  const format = useMoneyFormat();
  const { currencyCode, matchToleranceCents, suggestionsEnabled, theme, aisleOrder } =
    useSettings();
  const openOverlay = useOpenOverlay();
  const runUpdateSettings = useDatabaseMutation(updateSettings, { isRepeatable: true });
  const firstAisles = aisleOrder.slice(0, 2).map((category) => CATEGORY_LABELS[category]);

  return (
    <Screen>
      <BackBar />
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        <ScreenTitle eyebrow="Tillcast" title="Settings" />
        <SectionHeader title="Shopping" />
        <RowGroup>
          <LinkRow
            icon="cash-outline"
            title="Currency"
            subtitle={joinDetails(getCurrencyName(currencyCode), currencyCode)}
            onPress={() => router.push('/settings/currency')}
          />
          <LinkRow
            icon="checkmark-done"
            title="Match tolerance"
            subtitle={
              matchToleranceCents === 0
                ? 'Only an exact match confirms prices'
                : `Within ${formatMoney(matchToleranceCents, format)} confirms prices`
            }
            onPress={() => openOverlay(<ToleranceSheet />)}
          />
          <LinkRow
            icon="storefront-outline"
            title="Aisle order"
            subtitle={firstAisles.join(', then ')}
            onPress={() => router.push('/settings/aisles')}
          />
          <Row
            title="Suggestions"
            subtitle="Offer what you usually buy"
            leading={<RowIcon name="sparkles-outline" />}
            trailing={
              <Switch
                accessibilityLabel="Suggestions"
                value={suggestionsEnabled}
                onValueChange={(isOn) => runUpdateSettings({ suggestionsEnabled: isOn })}
                trackColor={{ false: colors.switchTrack, true: colors.accent }}
                ios_backgroundColor={colors.switchTrack}
                thumbColor={colors.switchThumb}
              />
            }
          />
        </RowGroup>
        <SectionHeader title="Theme" />
        <ChipGroup>
          {THEME_PREFERENCES.map((option) => (
            <Chip
              key={option}
              {...THEME_CHIPS[option]}
              isSelected={option === theme}
              onPress={() => runUpdateSettings({ theme: option })}
            />
          ))}
        </ChipGroup>
        <SectionHeader title="Your data" />
        <RowGroup>
          <LinkRow
            icon="cloud-upload-outline"
            title="Backup"
            subtitle="Back up, export or restore"
            onPress={() => router.push('/settings/backup')}
          />
        </RowGroup>
        <SectionHeader title="What is stored where" />
        <StorageStatement />
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {`Tillcast ${appConfig.expo.version}`}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 28, alignItems: 'center' },
  version: { marginTop: SPACING.lg, textAlign: 'center' },
});
