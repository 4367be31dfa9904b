import type { Court } from '@dinkbook/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookButton } from '../components/courts/BookButton';
import { formatDistance, SETTING_LABELS } from '../components/courts/courtLabels';
import { CourtMapCard } from '../components/courts/CourtMapCard';
import { CourtSessions } from '../components/courts/CourtSessions';
import { DataCredit } from '../components/courts/DataCredit';
import { Badge } from '../components/ui/Badge';
import { Button, ButtonRow } from '../components/ui/Button';
import { FigureRow } from '../components/ui/FigureRow';
import { HeroScreen, HeroTitle } from '../components/ui/HeroScreen';
import { Icon } from '../components/ui/Icon';
import { layout } from '../components/ui/layout';
import { Notice } from '../components/ui/Notice';
import { useAdapters } from '../context/appContexts';
import type { ScreenProps } from '../navigation/routes';
import type { Region } from '../platform/region';

function listKnownFigures({ courtsCount, distanceKm }: Court, { distanceUnit }: Region) {
  const figures = [];
  if (courtsCount !== null) {
    figures.push({ value: String(courtsCount), label: courtsCount === 1 ? 'court' : 'courts' });
  }
  if (distanceKm !== null) {
    figures.push({ value: formatDistance(distanceKm, distanceUnit), label: 'away' });
  }
  return figures;
}

export function CourtDetailScreen({ navigation, route }: ScreenProps<'CourtDetail'>) {
  const { court } = route.params;
  const { region } = useAdapters();
  const mapCourts = useMemo(() => [court], [court]);
  const figures = listKnownFigures(court, region);
  const isPending = court.status === 'pending';

  function logSession() {
    navigation.navigate('LogSession', { court: { courtId: court.id, courtText: court.name } });
  }

  return (
    <HeroScreen
      title={court.name}
      hero={
        <>
          <HeroTitle
            emblem={<Icon name="location" size={48} color="onHero" />}
            title={court.name}
            subtitle={court.address}
          />
          {court.indoor !== 'unknown' && (
            <View style={styles.setting}>
              <Badge label={SETTING_LABELS[court.indoor]} tone="primary" />
            </View>
          )}
          {figures.length > 0 && <FigureRow figures={figures} isOnHero />}
        </>
      }
      footer={
        <ButtonRow>
          <BookButton court={court} />
          <Button label="Log session here" onPress={logSession} style={layout.fill} />
        </ButtonRow>
      }
    >
      {isPending && (
        <Notice
          icon="hourglass-outline"
          title="Pending review"
          message="Only you can find this court until it’s approved. You can already log sessions here."
        />
      )}
      <CourtMapCard courts={mapCourts} />
      <CourtSessions courtId={court.id} />
      {!isPending && <DataCredit />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  setting: { alignItems: 'center' },
});
