import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './option.types';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;
const MAX_VISIBLE_OPTION_COUNT = 60;

interface OptionSheetProps<Value extends string>
  extends ChoiceProps<Value>, Pick<SheetProps, 'title' | 'message' | 'onClose' | 'footer'> {}

/** A single choice that closes on selection. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(option =>
    option.label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <Sheet {...sheetProps}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder="Search" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label={sheetProps.title}>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            trailing={option.value === value ? <Check size={20} color={colors.primary} /> : null}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText isMuted align="center">
          Nothing to choose from.
        </AppText>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <AppText isMuted align="center">
          Search to see more.
        </AppText>
      )}
    </Sheet>
  );
}
