import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/display/icon';

/** Marks a reminder that would fire if the system allowed it. */
export function AlertsOffIcon(): ReactNode {
  return (
    <View accessible role="img" aria-label="Will not ring: alerts are off">
      <Icon name="alert" color="dueToday" size={18} />
    </View>
  );
}
