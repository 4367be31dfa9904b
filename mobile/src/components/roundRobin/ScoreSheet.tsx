import { isScored, type Match, type MatchScore } from '@dinkbook/core';
import { memo, useState } from 'react';

import { useAdapters } from '../../context/appContexts';
import type { PeopleByPlayerId } from '../../format/roundRobin';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../services/errors';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Sheet } from '../ui/Sheet';
import { useCloseSheet } from '../ui/useSheetState';
import type { MatchSelection } from './matchSides';
import { QuickScoreForm } from './QuickScoreForm';
import { TypedScoreForm } from './TypedScoreForm';

interface ScoreEditorProps {
  selection: MatchSelection;
  people: PeopleByPlayerId;
  canClear: boolean;
  /** Receives null to clear the score. */
  onSave: (match: Match, score: MatchScore | null) => Promise<void>;
}

const ScoreEditor = memo(function ScoreEditor({
  match,
  selection,
  people,
  canClear,
  onSave,
}: ScoreEditorProps & { match: Match }) {
  const { haptics } = useAdapters();
  const closeSheet = useCloseSheet();
  const [isTyping, setIsTyping] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const saveScore = useAction(
    async (score: MatchScore | null) => {
      await onSave(match, score);
      haptics.playImpact();
      closeSheet();
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );
  const formProps = {
    match,
    people,
    onSubmit: saveScore.run,
    onSwitchMode: () => setIsTyping(!isTyping),
  };
  return (
    <>
      {isTyping ? (
        <TypedScoreForm {...formProps} />
      ) : (
        <QuickScoreForm {...formProps} initialWinningSide={selection.winningSide} />
      )}
      <ErrorText message={errorMessage} />
      {canClear && isScored(match) && (
        <Button
          label="Clear score"
          variant="destructive"
          isCompact
          onPress={() => saveScore.run(null)}
        />
      )}
    </>
  );
});

interface ScoreSheetProps extends ScoreEditorProps {
  matches: readonly Match[];
  onClose: () => void;
}

export function ScoreSheet({ matches, onClose, ...editorProps }: ScoreSheetProps) {
  // The editor keeps the props that it opened with, so a save renders only the standings again.
  const [{ match, ...initialProps }] = useState({
    ...editorProps,
    match: matches.find(({ id }) => id === editorProps.selection.matchId),
  });
  if (!match) return null;
  return (
    <Sheet title={`Match ${match.order}`} onClose={onClose}>
      <ScoreEditor {...initialProps} match={match} />
    </Sheet>
  );
}
