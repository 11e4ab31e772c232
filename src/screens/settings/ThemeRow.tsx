import { useState, type ReactElement } from 'react';

import { MenuSheet } from '../../components/MenuSheet';
import { useThemePreference } from '../../hooks/useThemePreference';
import { showError } from '../../stores/snackbarStore';
import { LinkRow } from './LinkRow';

const THEMES = [
  { preference: 'system', label: 'System', icon: 'contrast-outline' },
  { preference: 'light', label: 'Light', icon: 'sunny-outline' },
  { preference: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function ThemeRow(): ReactElement {
  const { themePreference, setThemePreference } = useThemePreference();
  const [isChoosing, setIsChoosing] = useState(false);
  const currentTheme = THEMES.find(({ preference }) => preference === themePreference);

  return (
    <>
      <LinkRow label="Theme" value={currentTheme?.label} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <MenuSheet
          title="Theme"
          onClose={() => setIsChoosing(false)}
          options={THEMES.map(({ preference, label, icon }) => ({
            label,
            icon,
            isSelected: preference === themePreference,
            onPress: () => setThemePreference(preference).catch(showError),
          }))}
        />
      )}
    </>
  );
}
