import FileUp from 'lucide-react-native/icons/file-up';

import { useHasPermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { IconButton } from '../shared';

export function CsvImportButton() {
  const navigation = useAppNavigation();
  if (!useHasPermission('imports:manage')) {
    return null;
  }
  return (
    <IconButton
      icon={FileUp}
      accessibilityLabel="Import orders"
      onPress={() => navigation.navigate('CsvImport')}
    />
  );
}
