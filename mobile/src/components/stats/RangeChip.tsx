import type { StatsRange } from '@dinkbook/core';
import { useState } from 'react';

import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';
import { RANGE_LABELS, RANGE_OPTIONS } from './statsText';

export function RangeChip({
  range,
  onChange,
}: {
  range: StatsRange;
  onChange: (range: StatsRange) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={RANGE_LABELS[range]}
        aria-label={`Range: ${RANGE_LABELS[range]}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Range"
          options={RANGE_OPTIONS}
          selectedValue={range}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
