import { getNameKey, listPlayedCourts, MAX_COURT_TEXT_LENGTH } from '@dinkbook/core';
import { useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { filterByName } from '../../format/search';
import { useCourtSearch } from '../../hooks/useCourtSearch';
import { usePlayHistory } from '../../hooks/usePlayHistory';
import type { CourtChoice } from '../../navigation/routes';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/TextField';
import { NO_COURT } from './sessionTemplates';

const RECENT_OUTING_COUNT = 200;
const MAX_RECENT_COURTS = 6;
const MAX_SEARCH_RESULTS = 4;

interface CourtPickerProps {
  value: CourtChoice;
  onChange: (court: CourtChoice) => void;
  error?: string;
}

/** Recent courts, directory search and free text. Typed text is the court until another is picked. */
export function CourtPicker({ value, onChange, error }: CourtPickerProps) {
  const { outings } = usePlayHistory();
  const [typedText, setTypedText] = useState('');
  const query = value.courtId === null && value.courtText === typedText ? typedText : '';
  const search = useCourtSearch({ q: query });
  // The court that the form opens with comes first, so it is visible without scrolling.
  const [initialKey] = useState(() => getNameKey(value.courtText ?? ''));
  const recentCourts = useMemo(() => {
    const courts = listPlayedCourts({ outings: outings.slice(0, RECENT_OUTING_COUNT) });
    return [
      ...courts.filter(({ key }) => key === initialKey),
      ...courts.filter(({ key }) => key !== initialKey),
    ];
  }, [outings, initialKey]);

  const pickedName = query === '' ? value.courtText : null;
  const pickedKey = pickedName && getNameKey(pickedName);
  const chips = filterByName(recentCourts, query, (court) => court.name)
    .slice(0, MAX_RECENT_COURTS)
    .map(({ key, courtId, name }) => ({ courtId, name, isSelected: key === pickedKey }));
  if (pickedName && !chips.some((chip) => chip.isSelected)) {
    chips.unshift({ courtId: value.courtId, name: pickedName, isSelected: true });
  }

  function pickCourt(court: CourtChoice) {
    Keyboard.dismiss();
    setTypedText('');
    onChange(court);
  }

  function changeText(text: string) {
    setTypedText(text);
    onChange({ courtId: null, courtText: text || null });
  }

  return (
    <>
      {chips.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {chips.map(({ courtId, name, isSelected }) => (
            <Chip
              key={name}
              label={name}
              style={styles.chip}
              isSelected={isSelected}
              leading={
                <Icon
                  name={isSelected ? 'checkmark-sharp' : 'time-outline'}
                  size={16}
                  color={isSelected ? 'primary' : 'muted'}
                />
              }
              onPress={() => pickCourt(isSelected ? NO_COURT : { courtId, courtText: name })}
            />
          ))}
        </ScrollView>
      )}
      <SearchField
        label="Court"
        placeholder="Search courts or type a name"
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={MAX_COURT_TEXT_LENGTH}
        value={query}
        onChangeText={changeText}
        error={error}
      />
      {search.courts.length > 0 && (
        <CardList>
          {search.courts.slice(0, MAX_SEARCH_RESULTS).map((court) => (
            <ListRow
              key={court.id}
              leading={<Icon name="location" color="primary" />}
              title={court.name}
              subtitle={court.address}
              hasChevron={false}
              onPress={() => pickCourt({ courtId: court.id, courtText: court.name })}
            />
          ))}
        </CardList>
      )}
      {query.trim() !== '' && (
        <AppText variant="help" color="muted">
          {search.status === 'offline' && 'Offline – showing recent courts. '}
          The name is saved as you typed it, unless you pick a court.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.small, paddingHorizontal: spacing.gutter },
  chip: { maxWidth: 260 },
});
