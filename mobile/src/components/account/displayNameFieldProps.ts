import { NAME_INPUT_PROPS } from '../ui/FormTextField';

export const DISPLAY_NAME_FIELD_PROPS = {
  ...NAME_INPUT_PROPS,
  name: 'displayName',
  label: 'Your name',
  helpText: 'The people you play with see this.',
  autoComplete: 'given-name',
  autoFocus: true,
} as const;
