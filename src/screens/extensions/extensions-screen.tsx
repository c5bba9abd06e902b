import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/buttons/button';
import { EmptyState, IconIllustration } from '../../components/display/empty-state';
import { AppList } from '../../components/layout/app-list';
import { BottomBar } from '../../components/layout/bottom-bar';
import { CardSegment } from '../../components/layout/card';
import { Screen, ScrollContent } from '../../components/layout/screen';
import { useScrollDivider } from '../../components/layout/use-scroll-divider';
import { StackHeader } from '../../components/navigation/headers';
import type { Extension } from '../../domain/returns/extensions';
import { useExtensions } from '../../query-hooks/extensions';
import { spacing } from '../../theme/tokens';
import { ExtensionRow } from './extension-row';

function AddExtensionButton(): ReactNode {
  return <Button icon="plus" label="Add extension" onPress={() => router.push('/extension/new')} />;
}

function ExtensionList({ extensions }: { extensions: Extension[] }): ReactNode {
  const { divider, onScroll } = useScrollDivider();
  if (extensions.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration={<IconIllustration icon="calendar-arrow-right" />}
          title="No extensions"
          message="When the government moves a due date, record it once. Every party’s status, late fee and alerts follow."
        >
          <AddExtensionButton />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      {divider}
      <AppList
        data={extensions}
        keyExtractor={(extension) => extension.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === extensions.length - 1}>
            <ExtensionRow extension={item} />
          </CardSegment>
        )}
        onScroll={onScroll}
        contentContainerStyle={styles.listContent}
      />
      <BottomBar>
        <AddExtensionButton />
      </BottomBar>
    </>
  );
}

export function ExtensionsScreen(): ReactNode {
  const extensions = useExtensions();
  return (
    <Screen>
      <StackHeader title="Extensions" />
      {extensions && <ExtensionList extensions={extensions} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
