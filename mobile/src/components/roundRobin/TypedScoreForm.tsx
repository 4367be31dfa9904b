import { getScoreError } from '@dinkbook/core';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { maxFontScales, typography } from '../../constants/theme';
import { parseTypedNumber } from '../../format/numbers';
import { formatSide, selectPeople } from '../../format/roundRobin';
import { NO_VALUE } from '../../format/text';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { useSheetDiscardGuard } from '../ui/useSheetState';
import { MATCH_SIDES, SCORE_FIELDS, type MatchSide } from './matchSides';
import type { ScoreFormProps } from './QuickScoreForm';
import { useScoreBoxStyles } from './scoreBoxStyles';
import { SideLabel } from './SideLabel';

export function TypedScoreForm({ match, people, onSubmit, onSwitchMode }: ScoreFormProps) {
  const styles = useStyles();
  const boxStyles = useScoreBoxStyles();
  const colors = useColors();
  const savedTexts = { scoreA: String(match.scoreA ?? ''), scoreB: String(match.scoreB ?? '') };
  const [texts, setTexts] = useState(savedTexts);
  const [error, setError] = useState<string | null>(null);
  useSheetDiscardGuard(texts.scoreA !== savedTexts.scoreA || texts.scoreB !== savedTexts.scoreB);

  function changeText(side: MatchSide, text: string) {
    setTexts({ ...texts, [SCORE_FIELDS[side]]: text });
    setError(null);
  }

  function submitScore() {
    const scoreA = parseTypedNumber(texts.scoreA);
    const scoreB = parseTypedNumber(texts.scoreB);
    const scoreError = getScoreError(scoreA, scoreB);
    setError(scoreError);
    if (scoreError === null && scoreA !== null && scoreB !== null) onSubmit({ scoreA, scoreB });
  }

  return (
    <>
      <View style={boxStyles.boxes}>
        {MATCH_SIDES.map((side) => (
          <View key={side} style={boxStyles.box}>
            <TextInput
              aria-label={`Score for ${formatSide(match[side], people)}`}
              autoFocus={side === 'sideA'}
              inputMode="numeric"
              selectTextOnFocus
              placeholder={NO_VALUE}
              placeholderTextColor={colors.muted}
              maxFontSizeMultiplier={maxFontScales.dense}
              value={texts[SCORE_FIELDS[side]]}
              onChangeText={(text) => changeText(side, text)}
              onSubmitEditing={submitScore}
              style={styles.input}
            />
            <SideLabel people={selectPeople(match[side], people)} />
          </View>
        ))}
      </View>
      <ErrorText message={error} />
      <Button label="Save score" onPress={submitScore} />
      <Button label="Use the number pad" variant="text" onPress={onSwitchMode} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.score,
    width: '100%',
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
}));
