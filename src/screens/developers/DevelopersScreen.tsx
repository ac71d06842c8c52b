import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiKeysPane } from '../../components/developers/ApiKeysPane';
import { CreateApiKeySheet } from '../../components/developers/CreateApiKeySheet';
import { IntegrationsPane } from '../../components/developers/IntegrationsPane';
import { WebhooksPane } from '../../components/developers/WebhooksPane';
import {
  IconButton,
  Screen,
  ScrollScreen,
  SegmentedControl,
  TabTitle,
} from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { TabParamList } from '../../navigation/routes.types';
import { spacing } from '../../theme';

const SECTION_OPTIONS = [
  { value: 'keys', label: 'API keys' },
  { value: 'webhooks', label: 'Webhooks' },
  { value: 'integrations', label: 'Integrations' },
] as const;

export function DevelopersScreen() {
  const navigation = useAppNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Developers'>>();
  const section = useRouteParams<'Developers'>()?.section ?? 'keys';
  const [isCreatingKey, setIsCreatingKey] = useState(false);

  const openKeyForm = () => setIsCreatingKey(true);
  const openWebhookForm = () => navigation.navigate('WebhookForm');
  const addAction = {
    keys: { accessibilityLabel: 'New API key', onPress: openKeyForm },
    webhooks: { accessibilityLabel: 'New endpoint', onPress: openWebhookForm },
    integrations: null,
  }[section];

  const header = (
    <>
      <TabTitle
        title="Developers"
        actions={addAction && <IconButton icon={Plus} requiresNetwork {...addAction} />}
      />
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel="Section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={value => tabNavigation.setParams({ section: value })}
        />
      </View>
    </>
  );

  if (section === 'integrations') {
    return (
      <ScrollScreen header={header}>
        <IntegrationsPane />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      {section === 'keys' ? (
        <ApiKeysPane onCreate={openKeyForm} />
      ) : (
        <WebhooksPane onCreate={openWebhookForm} />
      )}
      {isCreatingKey && <CreateApiKeySheet onClose={() => setIsCreatingKey(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
