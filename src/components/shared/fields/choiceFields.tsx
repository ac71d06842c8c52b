import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '../option.types';
import { OptionSheet } from '../OptionSheet';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './field.types';
import { FieldFrame } from './FieldFrame';
import { PickerBox, type PickerBoxProps } from './PickerBox';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string>[];
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...boxProps
}: ChoiceFieldProps<Values, Output> & Pick<PickerBoxProps, 'icon' | 'placeholder'>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerBox
        {...boxProps}
        valueText={options.find(option => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={boxProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isDisabled,
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
