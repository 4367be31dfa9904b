import { useState, type ReactNode } from 'react';

import { filterByName } from '../../format/search';
import { AppText } from './AppText';
import { CardList } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './useSheetState';
import { SearchField } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 30;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

function OptionList<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const matches = filterByName(options, query, (option) => option.label);
  const overflowCount = matches.length - MAX_VISIBLE_OPTIONS;
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <AppText color="muted" align="center">
          No matches. Check the spelling.
        </AppText>
      ) : (
        <CardList>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <ListRow
              key={String(option.value)}
              leading={option.leading}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === selectedValue}
              onPress={() => {
                closeSheet();
                onSelect(option.value);
              }}
            />
          ))}
        </CardList>
      )}
      {overflowCount > 0 && (
        <AppText variant="help" color="muted" align="center">
          Search to find {overflowCount} more.
        </AppText>
      )}
    </>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  message?: string;
  onClose: () => void;
}

/** A single-choice list, with search when it is long. */
export function OptionSheet<Value extends string | null>({
  title,
  message,
  onClose,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && <AppText color="muted">{message}</AppText>}
      <OptionList {...listProps} />
    </Sheet>
  );
}
