import { MAX_COURT_TEXT_LENGTH } from '@dinkbook/core';
import { useState } from 'react';
import { View } from 'react-native';

import { CourtSearchContent } from '../components/courts/CourtSearchContent';
import { LocationNotice, NearMeChip } from '../components/courts/NearMeControl';
import { useNearMe } from '../components/courts/useNearMe';
import { Chip } from '../components/ui/Chip';
import { TabHeader } from '../components/ui/Header';
import { Icon } from '../components/ui/Icon';
import { layout } from '../components/ui/layout';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { SearchField } from '../components/ui/TextField';
import { useAppNavigation } from '../navigation/routes';

export function CourtsScreen() {
  const navigation = useAppNavigation();
  const nearMe = useNearMe();
  const [searchText, setSearchText] = useState('');
  const isSearchingWithoutLocation = nearMe.state.status === 'denied' && searchText !== '';
  return (
    <Screen header={<TabHeader title="Courts" />}>
      <ScrollBody keyboardDismissMode="on-drag">
        <View style={layout.stack}>
          <SearchField
            label="Search by town or court"
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_COURT_TEXT_LENGTH}
          />
          <View style={layout.wrap}>
            <NearMeChip {...nearMe} />
            <Chip
              role="button"
              label="Suggest a court"
              leading={<Icon name="add" size={18} color="primary" />}
              onPress={() => navigation.navigate('SuggestCourt')}
            />
          </View>
        </View>
        {!isSearchingWithoutLocation && <LocationNotice {...nearMe} />}
        <CourtSearchContent
          searchText={searchText}
          onSearchTextChange={setSearchText}
          nearMe={nearMe}
        />
      </ScrollBody>
    </Screen>
  );
}
