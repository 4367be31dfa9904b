import { listPeople, listPlayedCourts, type PlayHistory } from '@dinkbook/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount } from '../../format/text';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';

interface FilterChoice {
  key: string;
  label: string;
}

export interface HistoryFilterChoices {
  person?: FilterChoice;
  court?: FilterChoice;
}

function listPersonOptions(history: PlayHistory): SheetOption<string>[] {
  return listPeople(history).map(({ person, sessionCount }) => ({
    value: person.key,
    label: person.name,
    description: formatCount(sessionCount, 'session'),
    leading: <Avatar person={person} />,
  }));
}

function listCourtOptions(history: PlayHistory): SheetOption<string>[] {
  return listPlayedCourts(history).map(({ key, name, sessionCount }) => ({
    value: key,
    label: name,
    description: formatCount(sessionCount, 'session'),
  }));
}

interface FilterChipProps {
  title: string;
  unfilteredLabel: string;
  choice: FilterChoice | undefined;
  /** Called only while the sheet is open, because it walks the whole history. */
  listOptions: (history: PlayHistory) => SheetOption<string>[];
  onChange: (choice: FilterChoice | undefined) => void;
}

function FilterChip({ title, unfilteredLabel, choice, listOptions, onChange }: FilterChipProps) {
  const history = usePlayHistory();
  const [isOpen, setIsOpen] = useState(false);
  const options = isOpen ? listOptions(history) : [];
  const label = choice?.label ?? unfilteredLabel;

  function selectOption(key: string | null) {
    const option = options.find(({ value }) => value === key);
    onChange(option && { key: option.value, label: option.label });
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected={choice !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: unfilteredLabel }, ...options]}
          selectedValue={choice?.key ?? null}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface HistoryFiltersProps {
  choices: HistoryFilterChoices;
  onChange: (choices: HistoryFilterChoices) => void;
}

export function HistoryFilters({ choices, onChange }: HistoryFiltersProps) {
  return (
    <View style={styles.filters}>
      <FilterChip
        title="Filter by partner"
        unfilteredLabel="All partners"
        choice={choices.person}
        listOptions={listPersonOptions}
        onChange={(person) => onChange({ ...choices, person })}
      />
      <FilterChip
        title="Filter by court"
        unfilteredLabel="All courts"
        choice={choices.court}
        listOptions={listCourtOptions}
        onChange={(court) => onChange({ ...choices, court })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    ...layout.wrap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
});
