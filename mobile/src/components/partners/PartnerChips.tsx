import type { Partner } from '@dinkbook/core';
import { StyleSheet } from 'react-native';

import { Avatar, type AvatarPerson } from '../ui/Avatar';
import { Chip } from '../ui/Chip';

interface PersonChipProps {
  person: AvatarPerson;
  isSelected: boolean;
  onPress: () => void;
}

export function PersonChip({ person, isSelected, onPress }: PersonChipProps) {
  return (
    <Chip
      label={person.name}
      isSelected={isSelected}
      leading={<Avatar person={person} size={30} isChecked={isSelected} />}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

export interface PartnerSelection {
  selectedIds: readonly string[];
  onChange: (partnerIds: string[]) => void;
}

export function PartnerChips({
  partners,
  selectedIds,
  onChange,
}: PartnerSelection & { partners: readonly Partner[] }) {
  return partners.map((partner) => {
    const otherIds = selectedIds.filter((id) => id !== partner.id);
    const isSelected = otherIds.length < selectedIds.length;
    return (
      <PersonChip
        key={partner.id}
        person={partner}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherIds : [...otherIds, partner.id])}
      />
    );
  });
}

const styles = StyleSheet.create({
  chip: { paddingLeft: 6 },
});
