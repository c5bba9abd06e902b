import { splitWords } from '../cell-text';

const YES_PATTERN = /^(y|yes|t|true|1|हाँ|हां)$/;
const NO_PATTERN = /^(n|no|f|false|0|नहीं|नही)$/;
const ACTIVE_PATTERN = /^(active|live|running|सक्रिय|चालू)$/;
const INACTIVE_PATTERN =
  /^((in|not|non|de) ?activ|cancel|suo mot[ou] cancel|suspend|surrender|closed|discontinued|निष्क्रिय|बंद|रद्द)/;

export function parseBooleanCell(cell: string): boolean | undefined {
  const text = splitWords(cell).join(' ');
  if (YES_PATTERN.test(text) || /^[✓✔☑✅]/.test(cell)) return true;
  if (NO_PATTERN.test(text) || /^[✗✘❌]/.test(cell)) return false;
  return undefined;
}

/** Returns `true` for "Active" and `false` for "Inactive" or "Cancelled on 1 May". */
export function parseRegistrationStatusCell(cell: string): boolean | undefined {
  const text = splitWords(cell).join(' ');
  if (ACTIVE_PATTERN.test(text)) return true;
  if (INACTIVE_PATTERN.test(text)) return false;
  return undefined;
}
