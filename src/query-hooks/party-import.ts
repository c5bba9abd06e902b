import { useState } from 'react';

import type { Party } from '../domain/parties/party';
import type { PartyIdentity } from '../domain/party-sheets/import-preview';
import type { SheetLayout } from '../domain/party-sheets/layout/sheet-layout';
import {
  DEFAULT_ROW_OPTIONS,
  type ImportRow,
  type RowOptions,
} from '../domain/party-sheets/rows/import-row';
import { parseRows } from '../domain/party-sheets/rows/parse-rows';
import {
  importParties,
  listPartyIdentities,
  type PartyImport,
} from '../services/party-import/import-parties';
import {
  readPartyFile,
  readPastedParties,
  type PartySource,
} from '../services/party-import/read-party-source';
import type { InputFile } from '../ports/file-store';
import {
  useServiceMutation,
  type MutationOptions,
  type ServiceMutation,
} from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export type ParseRequest = { source: PartySource; layout: SheetLayout; options: RowOptions };
export type ParsedSheet = ParseRequest & { rows: ImportRow[] };

type SheetReader = {
  parsedSheet: ParsedSheet | null;
  error: Error | null;
  isReading: boolean;
  /** From 0 to 1 while rows are being validated. */
  progress: number | undefined;
  pickFile: () => void;
  readText: (text: string) => void;
  /** Replaces `parsedSheet` after a change to its layout or options. */
  parseSheet: (request: ParseRequest) => void;
  reset: () => void;
};

/** Reads a file or pasted text into memory. Writes nothing. */
export function useSheetReader(): SheetReader {
  const [result, setResult] = useState<ParsedSheet | Error | null>(null);
  const [progress, setProgress] = useState<number>();

  function finishReading(newResult: ParsedSheet | Error): void {
    setResult(newResult);
    setProgress(undefined);
  }

  const parsing = useServiceMutation(
    (_context, { layout, options }: ParseRequest) => parseRows(layout, options, setProgress),
    {
      onSuccess: (rows, request) => finishReading({ ...request, rows }),
      onError: finishReading,
      errorMessage: null,
    },
  );
  const reading = useServiceMutation(
    (_context, input: InputFile | string) =>
      typeof input === 'string' ? readPastedParties(input) : readPartyFile(input),
    {
      onSuccess: (source) => {
        setProgress(0);
        parsing.mutate({ source, layout: source.layouts[0], options: DEFAULT_ROW_OPTIONS });
      },
      onError: finishReading,
      errorMessage: null,
      isLongRunning: true,
    },
  );
  const picking = useServiceMutation(({ fileStore }) => fileStore.pickFile(), {
    onSuccess: (file) => file && reading.mutate(file),
    errorMessage: 'Could not open the file, try again',
  });

  return {
    parsedSheet: result instanceof Error ? null : result,
    error: result instanceof Error ? result : null,
    isReading: reading.isPending || progress !== undefined,
    progress,
    pickFile: () => picking.mutate(),
    readText: reading.mutate,
    parseSheet: parsing.mutate,
    reset: () => setResult(null),
  };
}

export function usePartyIdentities(): PartyIdentity[] | undefined {
  return useServiceQuery(['party-identities'], listPartyIdentities);
}

export function useImportParties(
  options: MutationOptions<PartyImport, Party[]>,
): ServiceMutation<PartyImport> {
  return useServiceMutation(importParties, { ...options, isLongRunning: true });
}
