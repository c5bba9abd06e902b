import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { AppText } from '../../components/display/app-text';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import type { DocumentRequest } from '../../services/document-requests';
import { spacing } from '../../theme/tokens';
import { MessageLanguageControl } from './message-language-control';
import { MessagePreview } from './message-preview';

export function DocumentRequestPreview({ request }: { request: DocumentRequest }): ReactNode {
  const { party, message } = request;
  const { messageLanguage } = useSettings();
  const saveSettings = useSaveSettings();
  const contactLines = compact([party.mobileNumber ?? 'No number saved', party.email]);

  return (
    <>
      <RowCard>
        <ListRow
          leading={<PartyAvatar name={party.name} />}
          title={party.name}
          subtitle={contactLines.map((line) => (
            <AppText key={line} variant="caption" color="secondaryText" numberOfLines={1}>
              {line}
            </AppText>
          ))}
          trailingControl={
            party.mobileNumber === null && (
              <TextButton
                label="Add number"
                onPress={() => router.push(`/party/${party.id}/edit`)}
              />
            )
          }
        />
      </RowCard>
      <MessagePreview text={message.body} />
      <View style={styles.messageOptions}>
        <View style={styles.languageControl}>
          <MessageLanguageControl
            value={messageLanguage}
            onChange={(language) => saveSettings.mutate({ messageLanguage: language })}
          />
        </View>
        <TextButton label="Edit template" onPress={() => router.push('/message-template')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  messageOptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    paddingRight: spacing.xs,
  },
  languageControl: { flexGrow: 1, flexBasis: 180 },
});
