import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { colors } from '../../../theme';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import type { Option } from '../option.types';
import type { FieldProps } from './field.types';
import { FieldFrame } from './FieldFrame';

interface RadioListFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<string>[];
}

/** A choice among a few options that each need a description. */
export function RadioListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: RadioListFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(option => {
            const isSelected = option.value === field.value;
            const Indicator = isSelected ? CircleCheck : Circle;
            return (
              <ListRow
                key={option.value}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={isSelected ? 'accent' : 'neutral'}
                isSelected={isSelected}
                trailing={
                  <Indicator size={22} color={isSelected ? colors.primary : colors.textDisabled} />
                }
                onPress={() => field.onChange(option.value)}
              />
            );
          })}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
