import { Switch } from 'react-native';

import { colors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_COLORS = { false: colors.border, true: colors.primary };

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
}
