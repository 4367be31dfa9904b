import { compareNames } from '@dinkbook/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddPartnerSheet } from '../components/partners/AddPartnerSheet';
import { PartnerRow } from '../components/partners/PartnerRow';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { StackHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/TextField';
import { showToast } from '../components/ui/toast';
import { spacing } from '../constants/theme';
import { filterByName } from '../format/search';
import { usePartners } from '../hooks/useAccountSelector';

const MAX_PARTNERS_WITHOUT_SEARCH = 8;

export function PartnersScreen() {
  const partners = usePartners();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const sortedPartners = useMemo(
    () => [...partners].sort((left, right) => compareNames(left.name, right.name)),
    [partners],
  );

  function handlePartnerAdded() {
    setQuery('');
    showToast('Partner added');
  }

  const emptyState =
    partners.length === 0 ? (
      <EmptyState
        icon="people"
        tone="violet"
        title="No partners yet"
        message="Add someone once, and they’re a tap away every time you play."
      />
    ) : (
      <EmptyState
        icon="search"
        tone="violet"
        title="No partner by that name"
        message="Check the spelling, or add them below."
      />
    );

  return (
    <Screen
      header={<StackHeader title="Partners" />}
      footer={<Button label="New partner" icon="person-add" onPress={() => setIsAdding(true)} />}
    >
      {(partners.length > MAX_PARTNERS_WITHOUT_SEARCH || query !== '') && (
        <View style={styles.item}>
          <SearchField label="Search partners" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlashList
        data={filterByName(sortedPartners, query, (partner) => partner.name)}
        keyExtractor={(partner) => partner.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PartnerRow partner={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
      />
      {isAdding && (
        <AddPartnerSheet
          initialName={query}
          onAdded={handlePartnerAdded}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny },
});
