import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/buttons/text-button';
import { AppText } from '../../components/display/app-text';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { PartyAvatar } from '../../components/parties/party-avatar';
import { formatDocumentRequestAge } from '../../domain/formatting/return-formats';
import { useSaveSettings, useSettings } from '../../query-hooks/settings';
import { useToday } from '../../query-hooks/today';
import type { DocumentRequest } from '../../services/document-requests';
import { spacing } from '../../theme/tokens';
import { MessageLanguageControl } from './message-language-control';
import { MessagePreview } from './message-preview';

type Props = { request: DocumentRequest };

function RecipientCard({ request: { party, lastRequestedAt } }: Props): ReactNode {
  const today = useToday();
  const contactLines = compact([party.mobileNumber ?? 'No number saved', party.email]);
  const hasNumber = party.mobileNumber !== null;
  return (
    <RowCard>
      <ListRow
        leading={<PartyAvatar name={party.name} />}
        title={party.name}
        subtitle={
          <>
            {contactLines.map((line) => (
              <AppText key={line} variant="caption" color="secondaryText">
                {line}
              </AppText>
            ))}
            {lastRequestedAt !== undefined && (
              <AppText variant="caption" weight="medium" color="dueToday">
                {formatDocumentRequestAge(lastRequestedAt, today)}
              </AppText>
            )}
          </>
        }
        trailing={
          !hasNumber && (
            <AppText variant="caption" weight="semibold" color="primary">
              Add number
            </AppText>
          )
        }
        onPress={hasNumber ? undefined : (): void => router.push(`/party/${party.id}/edit`)}
      />
    </RowCard>
  );
}

export function DocumentRequestPreview({ request }: Props): ReactNode {
  const { messageLanguage } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <>
      <RecipientCard request={request} />
      <MessagePreview text={request.message.body} />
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
