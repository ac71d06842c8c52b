import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';

import type {
  AnalyticsInsights,
  NamedFigures,
} from '../../services/api/generated/endpoints.schemas';
import { formatRange } from '../../utils/analyticsRange';
import { AppText, Avatar, IconCircle, Notice, SectionTitle } from '../shared';
import { BusiestHoursCard } from './BusiestHoursCard';
import { FailReasonsCard } from './FailReasonsCard';
import { ResultsCard } from './ResultsCard';

const COURIERS_ROW_ID = 'platform-couriers';

interface InsightsSectionProps {
  insights: AnalyticsInsights;
  /** The first day of the chosen range, which the insights may not reach. */
  rangeStart: string;
}

export function InsightsSection({ insights, rangeStart }: InsightsSectionProps) {
  const { riders, platformCouriers, locations } = insights;
  const hasDeliveries = locations.length > 0;
  const riderRows: NamedFigures[] = platformCouriers
    ? [...riders, { ...platformCouriers, id: COURIERS_ROW_ID, name: 'Platform couriers' }]
    : riders;

  return (
    <>
      <SectionTitle title="Insights" />
      {insights.from > rangeStart && (
        <Notice title="Insights cover at most 31 days" message={formatRange(insights)} />
      )}
      {hasDeliveries ? (
        <>
          <BusiestHoursCard hours={insights.hours} />
          <FailReasonsCard reasons={insights.failReasons} />
          {riderRows.length > 0 && (
            <ResultsCard
              title="By rider"
              rows={riderRows}
              renderLeading={row =>
                row.id === COURIERS_ROW_ID ? (
                  <IconCircle icon={Truck} tone="info" />
                ) : (
                  <Avatar name={row.name} size={40} />
                )
              }
            />
          )}
          <ResultsCard
            title="By location"
            rows={locations}
            renderLeading={() => <IconCircle icon={Store} />}
          />
        </>
      ) : (
        <AppText isMuted align="center">
          There were no deliveries on these days.
        </AppText>
      )}
    </>
  );
}
