import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Boxes from 'lucide-react-native/icons/boxes';
import CodeXml from 'lucide-react-native/icons/code-xml';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useIntegrationGuidesQuery } from '../../hooks/useIntegrationGuides';
import { useAppNavigation } from '../../navigation/hooks';
import { colors } from '../../theme';
import { openLink } from '../../utils/links';
import { ListRow, QueryView, RowGroup, SectionTitle } from '../shared';
import { StoreConnectionsSection } from '../stores/StoreConnectionsSection';

const GUIDE_ICONS: Record<string, LucideIcon> = {
  website: Globe,
  mobile_app: Smartphone,
  pos: ReceiptText,
  erp: Boxes,
};

export function IntegrationsPane() {
  const navigation = useAppNavigation();
  const query = useIntegrationGuidesQuery();

  return (
    <QueryView query={query}>
      {({ items, referenceUrl }) => (
        <>
          <StoreConnectionsSection />
          <SectionTitle title="Connect via API" />
          <RowGroup>
            {items.map(guide => (
              <ListRow
                key={guide.id}
                title={guide.title}
                subtitle={guide.summary}
                icon={GUIDE_ICONS[guide.id] ?? CodeXml}
                onPress={() => navigation.navigate('IntegrationGuide', { guideId: guide.id })}
              />
            ))}
          </RowGroup>
          <SectionTitle title="Tools" />
          <RowGroup>
            <ListRow
              title="Request log"
              subtitle="Your last 200 API calls"
              icon={ScrollText}
              tone="neutral"
              onPress={() => navigation.navigate('RequestLog')}
            />
            <ListRow
              title="API reference"
              subtitle="Every route, event and error code"
              icon={BookOpen}
              tone="neutral"
              trailing={<ExternalLink size={18} color={colors.textMuted} />}
              onPress={() => openLink(referenceUrl)}
            />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
