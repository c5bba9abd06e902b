import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

import type { DueDateItem } from './due-date-list/due-date-items';
import type { PartyTreeItem } from './party-tree/party-tree-items';

/** Both views share one list, so that its header stays mounted when the view changes. */
export type DashboardItem = PartyTreeItem | DueDateItem;

export type DashboardListRef = RefObject<FlashListRef<DashboardItem> | null>;
