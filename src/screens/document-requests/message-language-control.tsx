import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/inputs/segmented-control';
import { MESSAGE_LANGUAGE_LABELS } from '../../domain/document-requests/message-templates';
import { MESSAGE_LANGUAGES, type MessageLanguage } from '../../domain/settings';

const OPTIONS = MESSAGE_LANGUAGES.map((value) => ({
  value,
  label: MESSAGE_LANGUAGE_LABELS[value],
}));

type Props = { value: MessageLanguage; onChange: (language: MessageLanguage) => void };

export function MessageLanguageControl(props: Props): ReactNode {
  return <SegmentedControl label="Message language" options={OPTIONS} {...props} />;
}
