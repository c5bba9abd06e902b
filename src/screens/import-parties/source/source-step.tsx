import type { ReactNode } from 'react';

import { Banner } from '../../../components/display/banner';
import { IconTile } from '../../../components/display/icon-tile';
import { RowCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { ScrollContent } from '../../../components/layout/screen';
import { Section } from '../../../components/layout/section-header';
import { StackHeader } from '../../../components/navigation/headers';
import { useExportPartyTemplate } from '../../../query-hooks/sheet-exports';
import { ExampleSheet } from './example-sheet';

type Props = { onPickFile: () => void; onPaste: () => void };

export function SourceStep({ onPickFile, onPaste }: Props): ReactNode {
  const templateExport = useExportPartyTemplate();
  return (
    <>
      <StackHeader title="Import parties" />
      <ScrollContent>
        <ExampleSheet />
        <RowCard>
          <ListRow
            title="Choose a file"
            subtitle="Excel (.xlsx), CSV or TSV"
            leading={<IconTile icon="file-excel-outline" tone="done" />}
            hasChevron
            onPress={onPickFile}
          />
          <ListRow
            title="Paste rows"
            subtitle="Copied from a sheet or a message"
            leading={<IconTile icon="content-paste" />}
            hasChevron
            onPress={onPaste}
          />
        </RowCard>
        <Section title="No list yet?">
          <RowCard>
            <ListRow
              title="Share a blank template"
              subtitle="Fill it in, then import it here"
              leading={<IconTile icon="share-variant-outline" />}
              hasChevron
              onPress={() => templateExport.mutate()}
            />
          </RowCard>
        </Section>
        <Banner
          tone="neutral"
          icon="shield-lock-outline"
          title="Passwords stay in your sheet"
          message="Only the matched columns are saved, and only on this phone."
        />
      </ScrollContent>
    </>
  );
}
