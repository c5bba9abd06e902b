import type { IsoDate, IsoInstant, IsoMonth } from './calendar/dates';

export const APPEARANCES = ['SYSTEM', 'LIGHT', 'DARK'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const LEAD_TIME_DAY_OPTIONS = [1, 3, 7] as const;
export type LeadTimeDays = (typeof LEAD_TIME_DAY_OPTIONS)[number];

export const MESSAGE_LANGUAGES = ['ENGLISH', 'HINDI'] as const;
export type MessageLanguage = (typeof MESSAGE_LANGUAGES)[number];

export type Settings = {
  appearance: Appearance;
  autoPrune: boolean;
  briefingEnabled: boolean;
  /** `null` turns the early warning off. */
  leadTimeDays: LeadTimeDays | null;
  isOverdueFollowUpEnabled: boolean;
  messageLanguage: MessageLanguage;
  /** The user's document request templates. A missing language uses the built-in template. */
  messageTemplates: Partial<Record<MessageLanguage, string>>;
  hasCompletedOnboarding: boolean;
  /** Whether the one-time offer of the early warning and overdue follow-up was answered. */
  hasAnsweredAlertOffer: boolean;
  /** The calendar year in which the GSTR-4 prompt was last dismissed. */
  gstr4PromptDismissalYear: number | null;
  lastGenerationMonth: IsoMonth | null;
  lastPruneDate: IsoDate | null;
  lastExportedAt: IsoInstant | null;
  /** The time of the oldest change that no exported backup contains. */
  firstUnexportedChangeAt: IsoInstant | null;
  backupPromptDismissedAt: IsoInstant | null;
};
