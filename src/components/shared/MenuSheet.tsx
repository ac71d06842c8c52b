import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  onPress: () => void;
  requiresNetwork?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'message' | 'onClose'> {
  items: readonly MenuItem[];
}

/** A list of actions. It calls `onClose` before the chosen item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  const isOnline = useIsOnline();
  return (
    <Sheet {...sheetProps}>
      <View>
        {items.map(({ onPress, requiresNetwork = false, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={null}
            isDisabled={requiresNetwork && !isOnline}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
