import { rankPartners } from '@dinkbook/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterByName } from '../../format/search';
import { usePartners } from '../../hooks/useAccountSelector';
import { useNow } from '../../hooks/useNow';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { SearchField } from '../ui/TextField';
import { showToast } from '../ui/toast';
import { AddPartnerSheet } from './AddPartnerSheet';
import { PartnerChips, PersonChip, type PartnerSelection } from './PartnerChips';

const MAX_SUGGESTED_PARTNERS = 8;

/** Offers partners by recent and frequent play, with search for the rest and a way to add one. */
export function PartnerPicker({
  selectedIds,
  onChange,
  showsViewer = false,
}: PartnerSelection & { showsViewer?: boolean }) {
  const history = usePlayHistory();
  const partners = usePartners();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const rankedPartners = useMemo(
    () => rankPartners(history, partners, now),
    [history, partners, now],
  );
  // Two records can be one person, through a shared account or an alias.
  const getPersonKey = (partnerId: string) => history.directory.findKnownPerson(partnerId)?.key;
  const selectedKeys = [history.input.user.id, ...selectedIds.map(getPersonKey)];
  const selectablePartners = rankedPartners.filter(
    ({ id }) => selectedIds.includes(id) || !selectedKeys.includes(getPersonKey(id)),
  );
  const suggestions = filterByName(selectablePartners, query, (partner) => partner.name).slice(
    0,
    MAX_SUGGESTED_PARTNERS,
  );
  const visiblePartners = rankedPartners.filter(
    (partner) => suggestions.includes(partner) || selectedIds.includes(partner.id),
  );

  function changeSelection(partnerIds: string[]) {
    setQuery('');
    onChange(partnerIds);
  }

  return (
    <>
      {partners.length > MAX_SUGGESTED_PARTNERS && (
        <SearchField label="Search partners" value={query} onChangeText={setQuery} />
      )}
      <View role="group" aria-label="Partners" style={layout.wrap}>
        {showsViewer && (
          <PersonChip
            person={{ name: 'You', isViewer: true }}
            isSelected
            onPress={() => showToast('You always play in your own round robin')}
          />
        )}
        <PartnerChips
          partners={visiblePartners}
          selectedIds={selectedIds}
          onChange={changeSelection}
        />
        <Chip
          role="button"
          label="Add new"
          leading={<Icon name="add" color="primary" />}
          onPress={() => setIsAdding(true)}
          style={styles.addChip}
        />
      </View>
      {isAdding && (
        <AddPartnerSheet
          initialName={query}
          onAdded={(partnerId) => changeSelection([...selectedIds, partnerId])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addChip: { borderStyle: 'dashed' },
});
