import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Table from 'lucide-react-native/icons/table';

import { useShareTemplateMutation } from '../../../hooks/useCsvImport';
import {
  Button,
  EmptyState,
  ListRow,
  OfflineBanner,
  RowGroup,
  ScrollScreen,
  TopBar,
} from '../../shared';
import { CSV_IMPORT_TITLE } from './csvLabels';

export function CsvFileStep({ onPickFile }: { onPickFile: () => void }) {
  const templateMutation = useShareTemplateMutation();
  return (
    <ScrollScreen
      header={<TopBar title={CSV_IMPORT_TITLE} />}
      footer={
        <>
          <Button label="Choose a CSV file" icon={FileUp} requiresNetwork onPress={onPickFile} />
          <Button
            label="Get the template"
            icon={Download}
            variant="text"
            requiresNetwork
            isLoading={templateMutation.isPending}
            onPress={() => templateMutation.mutate()}
          />
        </>
      }
    >
      <OfflineBanner />
      <EmptyState
        icon={FileSpreadsheet}
        title="From spreadsheet to deliveries"
        message="You’ll see what happens to each row before anything is created."
      />
      <RowGroup>
        <ListRow
          icon={Table}
          title="A name, a phone and an address"
          subtitle="One order in each row, up to 5,000"
        />
        <ListRow
          icon={ShoppingBag}
          tone="info"
          title="Exports work as they are"
          subtitle="From Shopify, Onfleet or Dropline"
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title="No duplicates"
          subtitle="An order that you imported before is left alone"
        />
      </RowGroup>
    </ScrollScreen>
  );
}
