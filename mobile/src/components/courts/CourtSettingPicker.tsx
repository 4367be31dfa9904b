import { COURT_SETTINGS, type CourtSetting } from '@dinkbook/core';
import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { fontFamilies, radii, spacing } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { SETTING_LABELS } from './courtLabels';

const LABEL = 'Court type';

interface CourtSettingPickerProps {
  value: CourtSetting;
  onChange: (setting: CourtSetting) => void;
}

export function CourtSettingPicker({ value, onChange }: CourtSettingPickerProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <AppText variant="label">{LABEL}</AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={LABEL}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(setting) => onChange(setting)}
          dropdownIconColor={colors.muted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {COURT_SETTINGS.map((setting) => (
            <Picker.Item key={setting} label={SETTING_LABELS[setting]} value={setting} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const text = { fontFamily: fontFamilies.medium, fontSize: 16, color: colors.text };
  return {
    container: { gap: 6 },
    frame: {
      paddingHorizontal: spacing.small,
      borderRadius: radii.field,
      borderWidth: 1.5,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    picker: { ...text, minHeight: 48, borderWidth: 0, backgroundColor: colors.card },
    // iOS draws an inline wheel, which this shortens to three rows.
    wheel: { ...text, height: 120 },
  };
});
