import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './render-app';

/** The height that FlashList's Jest setup reports for every item. */
const ITEM_HEIGHT = 100;

export async function scrollListToIndex(testId, index) {
  await fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { y: index * ITEM_HEIGHT } },
  });
  await flushUpdates();
}
