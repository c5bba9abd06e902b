import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/buttons/button';
import { AppText } from '../../components/display/app-text';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import type { IconName } from '../../components/display/icon';
import { Card } from '../../components/layout/card';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { spacing, type Tone } from '../../theme/tokens';

const MAX_DETAIL_LINE_COUNT = 4;

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Its message is shown, because the app has no other way to report it. */
  error?: Error;
};

export function ErrorScreen({ icon, tone, title, message, action, error }: Props): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon={icon} tone={tone} />}
          title={title}
          message={message}
        >
          {action && <Button {...action} />}
        </EmptyState>
        {error && (
          <Card style={styles.details}>
            <AppText variant="caption" weight="semibold">
              Technical details
            </AppText>
            <AppText
              selectable
              variant="caption"
              color="secondaryText"
              numberOfLines={MAX_DETAIL_LINE_COUNT}
            >
              {error.message}
            </AppText>
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { gap: 2, padding: spacing.lg } });
