import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { PageTitle } from '@/components/ui/page-title';
import { QueryView } from '@/components/ui/query-view';
import { RadioRow } from '@/components/ui/radio-row';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { BackBar, goBack } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { VirtualList } from '@/components/ui/virtual-list';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useHasStoredAmounts } from '@/hooks/use-stored-amounts';
import { getGroupEdges } from '@/lib/aisles';
import { getCurrencyChangeRefusal, searchCurrencies, type Currency } from '@/lib/currencies';
import { formatMoney, getCurrencyDecimalCount } from '@/lib/money';
import { setCurrency } from '@/services/database/repositories/settings';

const EXAMPLE_AMOUNT = 25;

function formatExample(currencyCode: string, locale: string): string {
  const cents = EXAMPLE_AMOUNT * 10 ** getCurrencyDecimalCount(currencyCode);
  return formatMoney(cents, { locale, currencyCode });
}

type Props = { queryText: string; hasStoredAmounts: boolean };

function CurrencyList({ queryText, hasStoredAmounts }: Props): ReactElement {
  const { locale, currencyCode } = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const runSetCurrency = useDatabaseMutation(setCurrency);
  const matches = sortBy(searchCurrencies(queryText), ({ code }) => code !== currencyCode);

  function selectCurrency({ code, name }: Currency): void {
    if (code === currencyCode) return goBack();
    const refusal = hasStoredAmounts && getCurrencyChangeRefusal(currencyCode, code);
    const onPress = (): void => runSetCurrency(code, { onSuccess: goBack });
    const effect = hasStoredAmounts
      ? `A saved ${formatExample(currencyCode, locale)} will read ${formatExample(code, locale)}.`
      : `Amounts will look like ${formatExample(code, locale)}.`;
    openOverlay(
      refusal ? (
        <Dialog title={`Can't switch to ${name}`} message={refusal} actions={[]} cancelLabel="OK" />
      ) : (
        <Dialog
          title={`Switch to ${name}?`}
          message={`Nothing is converted. ${effect}`}
          actions={[{ label: `Use ${code}`, onPress }]}
        />
      ),
    );
  }

  if (matches.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="search-outline" />}
        title="No match"
        message="Try the currency's name, its three-letter code or a country."
      />
    );
  }
  return (
    <VirtualList
      data={matches}
      keyExtractor={(currency) => currency.code}
      renderItem={({ item: currency, index }) => (
        <CardSegment {...getGroupEdges(index, matches.length)}>
          <RadioRow
            isSelected={currency.code === currencyCode}
            title={currency.name}
            subtitle={currency.code}
            onPress={() => selectCurrency(currency)}
          />
        </CardSegment>
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

export function CurrencyScreen(): ReactElement {
  const [queryText, setQueryText] = useState('');
  const storedAmountsQuery = useHasStoredAmounts();
  return (
    <Screen>
      <BackBar />
      <PageTitle eyebrow="Settings" title="Currency" />
      <View style={styles.search}>
        <SearchField
          label="Search currencies"
          placeholder="Name or country"
          value={queryText}
          onChangeText={setQueryText}
        />
      </View>
      <QueryView query={storedAmountsQuery}>
        {/* The key returns the list to its top for each search. */}
        {(hasStoredAmounts) => (
          <CurrencyList key={queryText} queryText={queryText} hasStoredAmounts={hasStoredAmounts} />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.md },
});
