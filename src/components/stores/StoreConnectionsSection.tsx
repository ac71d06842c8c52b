import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { useStoreConnectionsQuery } from '../../hooks/useStoreConnections';
import { useAppNavigation } from '../../navigation/hooks';
import { StorePlatform } from '../../services/api/generated/endpoints.schemas';
import { ListRow, QueryView, RowGroup, SectionTitle, SkeletonList } from '../shared';
import { PLATFORMS } from './storeAppearance';
import { StoreRow } from './StoreRow';

export function StoreConnectionsSection() {
  const navigation = useAppNavigation();
  const query = useStoreConnectionsQuery();

  return (
    <>
      <QueryView query={query} skeleton={<SkeletonList count={1} />} hidesStaleNotice>
        {connections =>
          connections.length > 0 && (
            <>
              <SectionTitle title="Your shops" />
              <RowGroup>
                {connections.map(connection => (
                  <StoreRow
                    key={connection.id}
                    connection={connection}
                    onPress={() => navigation.navigate('Store', { connectionId: connection.id })}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
      <SectionTitle title="Get orders without code" />
      <RowGroup>
        {Object.values(StorePlatform).map(platform => (
          <ListRow
            key={platform}
            icon={PLATFORMS[platform].icon}
            tone={PLATFORMS[platform].tone}
            title={`Connect ${PLATFORMS[platform].label}`}
            subtitle="Each order becomes a delivery"
            onPress={() => navigation.navigate('StoreForm', { platform })}
          />
        ))}
        <ListRow
          icon={FileSpreadsheet}
          tone="info"
          title="Import a spreadsheet"
          subtitle="Up to 5,000 orders from a CSV file"
          onPress={() => navigation.navigate('CsvImport')}
        />
      </RowGroup>
    </>
  );
}
