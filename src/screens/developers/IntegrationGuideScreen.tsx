import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';

import { GuideSteps } from '../../components/developers/GuideSteps';
import {
  AppText,
  Button,
  Chip,
  CodeBlock,
  Notice,
  QueryFallback,
  ScrollScreen,
  SectionTitle,
  StaleNotice,
  TopBar,
} from '../../components/shared';
import { useCopy } from '../../hooks/useCopy';
import { useIntegrationGuidesQuery } from '../../hooks/useIntegrationGuides';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';

export function IntegrationGuideScreen() {
  const navigation = useAppNavigation();
  const { guideId } = useRouteParams<'IntegrationGuide'>();
  const query = useIntegrationGuidesQuery();
  const { copyText, isCopied } = useCopy();
  const guide = query.data?.items.find(item => item.id === guideId);
  const location = query.data?.location;

  if (!guide) {
    return (
      <ScrollScreen header={<TopBar title="Guide" />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<TopBar title={guide.title} />}
      onRefresh={query.refetch}
      footer={
        <Button
          label={isCopied ? 'Copied' : 'Copy sample'}
          icon={isCopied ? Check : Copy}
          onPress={() => copyText(guide.code)}
        />
      }
    >
      <StaleNotice query={query} />
      <AppText variant="title">{guide.summary}</AppText>
      <GuideSteps steps={guide.steps} />
      <SectionTitle title="Sample" trailing={<Chip label={guide.language} />} />
      {location ? (
        <Notice tone="success" message={`Ready to run, with pickup at ${location.label}.`} />
      ) : (
        <Notice
          tone="warning"
          message="Add a pickup location, and we’ll fill in its id."
          actionLabel="Add"
          onPress={() => navigation.navigate('LocationForm')}
        />
      )}
      <CodeBlock code={guide.code} />
    </ScrollScreen>
  );
}
