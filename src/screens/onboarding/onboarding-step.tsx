import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/buttons/button';
import { TextButton } from '../../components/buttons/text-button';
import { AppText } from '../../components/display/app-text';
import { Icon, type IconName } from '../../components/display/icon';
import { Screen } from '../../components/layout/screen';
import type { ServiceMutation } from '../../query-hooks/use-service-mutation';
import { spacing } from '../../theme/tokens';

type Props = {
  illustration: ReactNode;
  title: string;
  message: string;
  points: { icon: IconName; text: string }[];
  requestLabel: string;
  request: ServiceMutation<void>;
  onSkip: () => void;
};

/** Explains one permission and requests it. */
export function OnboardingStep({
  illustration,
  title,
  message,
  points,
  requestLabel,
  request,
  onSkip,
}: Props): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        {illustration}
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.message}>
            {message}
          </AppText>
          {points.map(({ icon, text }) => (
            <View key={icon} style={styles.point}>
              <Icon name={icon} color="primary" />
              <AppText weight="medium" style={styles.pointText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>
        <Button label={requestLabel} isLoading={request.isPending} onPress={request.mutate} />
        <TextButton label="Not now" onPress={onSkip} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  text: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  message: { lineHeight: 22, marginBottom: spacing.xs },
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  pointText: { flex: 1 },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
