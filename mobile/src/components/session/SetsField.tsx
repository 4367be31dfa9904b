import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePartners } from '../../hooks/useAccountSelector';
import { PartnerChips } from '../partners/PartnerChips';
import { AppText } from '../ui/AppText';
import { ErrorText } from '../ui/ErrorText';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { hasSets, type SessionFormValues } from './sessionFormValues';
import { SetStepper } from './SetStepper';

export function SetsField({ control }: { control: Control<SessionFormValues> }) {
  const won = useController({ control, name: 'setsWon' });
  const lost = useController({ control, name: 'setsLost' });
  const opponents = useController({ control, name: 'opponentIds' });
  const partnerIds = useWatch({ control, name: 'partnerIds' });
  const pickedPartners = usePartners().filter((partner) => partnerIds.includes(partner.id));
  const asksForOpponents =
    pickedPartners.length > 0 && hasSets({ setsWon: won.field.value, setsLost: lost.field.value });

  return (
    <>
      <Section title="Your sets (optional)">
        <View style={styles.steppers}>
          <SetStepper outcome="won" value={won.field.value} onChange={won.field.onChange} />
          <SetStepper outcome="lost" value={lost.field.value} onChange={lost.field.onChange} />
        </View>
        <ErrorText message={(won.fieldState.error ?? lost.fieldState.error)?.message} />
      </Section>
      <View style={pickedPartners.length > 0 && styles.opponentsArea}>
        {asksForOpponents && (
          <Section title="Who played against you?">
            <View role="group" aria-label="Opponents" style={layout.wrap}>
              <PartnerChips
                partners={pickedPartners}
                selectedIds={opponents.field.value}
                onChange={opponents.field.onChange}
              />
            </View>
            <AppText variant="help" color="muted">
              Your wins count as their losses. Everyone else gets the session without sets.
            </AppText>
          </Section>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Reserved in advance, so the question appears inside the viewport without moving the steppers.
  opponentsArea: { minHeight: 60 },
  steppers: { flexDirection: 'row', gap: spacing.small },
});
