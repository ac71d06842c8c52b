import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { NamedFigures } from '../../services/api/generated/endpoints.schemas';
import { formatAverageTime } from '../../utils/analyticsMetrics';
import { formatCount, formatPercent, joinParts } from '../../utils/text';
import { AppText, Button, Divider, ListRow } from '../shared';
import { AnalyticsCard } from './AnalyticsCard';

const COLLAPSED_ROW_COUNT = 6;

interface ResultsCardProps {
  title: string;
  rows: NamedFigures[];
  renderLeading: (row: NamedFigures) => ReactNode;
}

export function ResultsCard({ title, rows, renderLeading }: ResultsCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <AnalyticsCard title={title} note="Deliveries">
      <View>
        {visibleRows.map(row => (
          <Fragment key={row.id}>
            <Divider />
            <ListRow
              leading={renderLeading(row)}
              title={row.name}
              subtitle={describeResults(row)}
              trailing={<AppText variant="subheading">{formatCount(row.totalCount)}</AppText>}
            />
          </Fragment>
        ))}
      </View>
      {rows.length > visibleRows.length && (
        <Button
          label={`Show all ${formatCount(rows.length)}`}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </AnalyticsCard>
  );
}

function describeResults({ successRate, onTimeRate, averageDeliverySeconds }: NamedFigures) {
  if (successRate === null) {
    return 'None finished yet';
  }
  const formatWholePercent = (rate: number) => formatPercent(Math.round(rate * 100) / 100);
  return joinParts(
    `${formatWholePercent(successRate)} success`,
    onTimeRate !== null && `${formatWholePercent(onTimeRate)} on time`,
    averageDeliverySeconds !== null && formatAverageTime(averageDeliverySeconds),
  );
}
