import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../hooks/useTheme';
import { useOpenNewRoundRobin } from '../roundRobin/useOpenNewRoundRobin';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function ActionTiles() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openNewRoundRobin = useOpenNewRoundRobin();
  return (
    <ButtonRow>
      <Card onPress={() => navigation.navigate('LogSession')} style={[styles.tile, styles.logTile]}>
        <Icon name="add-circle" size={30} color="onPrimary" />
        <AppText variant="row" color="onPrimary">
          Log session
        </AppText>
      </Card>
      <Card onPress={openNewRoundRobin} style={[styles.tile, styles.roundRobinTile]}>
        <Icon name="trophy" size={30} color="onGold" />
        <AppText variant="row" color="onGold">
          Start round robin
        </AppText>
      </Card>
    </ButtonRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, justifyContent: 'space-between', minHeight: 96, borderWidth: 0 },
  logTile: { backgroundColor: colors.primary },
  roundRobinTile: { backgroundColor: colors.gold },
}));
