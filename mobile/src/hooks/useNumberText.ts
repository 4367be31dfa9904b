import { useState } from 'react';

import { parseTypedNumber } from '../format/numbers';

/** Returns the props of a text input that edits `value`, and keeps invalid text as it was typed. */
export function useNumberText(value: number | null, onChange: (value: number | null) => void) {
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseTypedNumber(typedText), value);
  return {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    value: isTypedTextCurrent ? typedText : String(value ?? ''),
    onChangeText: (text: string) => {
      setTypedText(text);
      onChange(parseTypedNumber(text));
    },
  } as const;
}
