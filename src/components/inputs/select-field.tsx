import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { FieldFrame, FieldMessage, type FieldMessages } from './field-frame';

type Props = FieldMessages & {
  label: string;
  /** `placeholder` is shown while this is `undefined`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** Looks like a `TextField` and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...messages
}: Props): ReactNode {
  return (
    <View>
      <Touchable aria-label={`${label}: ${valueText ?? placeholder}`} onPress={() => onPress()}>
        <FieldFrame
          label={label}
          hasError={messages.error !== undefined}
          trailing={<Icon name={icon} />}
        >
          <AppText color={valueText === undefined ? 'secondaryText' : 'text'}>
            {valueText ?? placeholder}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldMessage {...messages} />
    </View>
  );
}
