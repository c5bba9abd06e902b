import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Touchable } from '../../components/buttons/touchable';
import { Icon } from '../../components/display/icon';
import { useColors } from '../../theme/theme';

const BUTTON_WIDTH = 76;

type DeleteButtonProps = { label: string; rowOffset: SharedValue<number>; onPress: () => void };

/** Slides in with the row, because a button beneath the row shows at its rounded corners. */
function DeleteButton({ label, rowOffset, onPress }: DeleteButtonProps): ReactNode {
  const backgroundColor = useColors().overdue;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: rowOffset.get() + BUTTON_WIDTH }],
  }));
  return (
    <Animated.View style={position}>
      <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
        <Icon name="trash-can-outline" color="surface" />
      </Touchable>
    </Animated.View>
  );
}

type Props = {
  itemId: string;
  /** The accessible name of the delete button. */
  label: string;
  onDelete: (itemId: string) => void;
  children: ReactNode;
};

export function SwipeToDelete({ itemId, label, onDelete, children }: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses this component for other items, which must not inherit the open state.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(_progress, rowOffset) => (
        <DeleteButton label={label} rowOffset={rowOffset} onPress={() => onDelete(itemId)} />
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
