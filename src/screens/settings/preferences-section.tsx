import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import { Section } from '../../components/layout/section-header';
import { OptionSheet } from '../../components/overlays/option-sheet';
import { MESSAGE_LANGUAGE_LABELS } from '../../domain/document-requests/message-templates';
import { APPEARANCES, type Appearance } from '../../domain/settings';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import { SettingsRow } from './settings-row';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  SYSTEM: 'Same as phone',
  LIGHT: 'Light',
  DARK: 'Dark',
};

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }));

export function PreferencesSection(): ReactNode {
  const { appearance, messageLanguage } = useSettings();
  const saveSettings = useSaveSettings();
  const [isAppearanceSheetOpen, setIsAppearanceSheetOpen] = useState(false);

  return (
    <Section title="Preferences">
      <RowCard>
        <SettingsRow
          icon="message-text-outline"
          title="Message template"
          subtitle={`For “Ask for bills” · ${MESSAGE_LANGUAGE_LABELS[messageLanguage]}`}
          onPress={() => router.navigate('/message-template')}
        />
        <SettingsRow
          icon="theme-light-dark"
          title="Appearance"
          subtitle={APPEARANCE_LABELS[appearance]}
          onPress={() => setIsAppearanceSheetOpen(true)}
        />
      </RowCard>
      {isAppearanceSheetOpen && (
        <OptionSheet
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => saveSettings.mutate({ appearance: value })}
          onDismiss={() => setIsAppearanceSheetOpen(false)}
        />
      )}
    </Section>
  );
}
