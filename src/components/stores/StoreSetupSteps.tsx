import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoreConnectionResponse } from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { AppText, Avatar, Button, Card, CodeBlock, Notice, Row } from '../shared';
import { ShopifySecretForm } from './ShopifySecretForm';

interface StoreSetupStepsProps {
  connection: StoreConnectionResponse;
  /** Known only straight after it was issued. */
  secret: string | undefined;
  onRotateSecret: () => void;
}

interface StepProps {
  number: number;
  title: string;
  text: string;
  children?: ReactNode;
}

function Step({ number, title, text, children }: StepProps) {
  return (
    <Card style={styles.step}>
      <Row gap="md" style={styles.heading}>
        <Avatar name={String(number)} size={28} />
        <View style={styles.text}>
          <AppText variant="subheading">{title}</AppText>
          <AppText isMuted>{text}</AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

function ShopifySteps({ connection }: Pick<StoreSetupStepsProps, 'connection'>) {
  return (
    <>
      <Step
        number={1}
        title="Create two webhooks"
        text="In Shopify, open Settings › Notifications › Webhooks. Create one for “Order creation” and one for “Order update”, as JSON, with this URL."
      >
        <CodeBlock code={connection.url} copyLabel="Copy URL" />
      </Step>
      <Step
        number={2}
        title="Paste Shopify’s secret"
        text="It’s on the same page, after “Your webhooks will be signed with”."
      >
        <ShopifySecretForm connection={connection} />
      </Step>
      <Step
        number={3}
        title="Send a test"
        text="Choose “Send test” on a webhook. It shows up here, and no rider is sent."
      />
    </>
  );
}

function WooCommerceSteps({ connection, secret, onRotateSecret }: StoreSetupStepsProps) {
  return (
    <>
      <Step
        number={1}
        title="Add a webhook"
        text="In WooCommerce, open Settings › Advanced › Webhooks. Add an Active one with the topic “Order updated” and this delivery URL."
      >
        <CodeBlock code={connection.url} copyLabel="Copy URL" />
      </Step>
      <Step
        number={2}
        title="Give it the secret"
        text="Paste it into Secret, and save the webhook."
      >
        {secret ? (
          <>
            <CodeBlock code={secret} copyLabel="Copy secret" />
            <Notice tone="warning" message="Copy it now. You won’t be able to see it again." />
          </>
        ) : (
          <Button
            label="Get a new secret"
            variant="secondary"
            size="small"
            requiresNetwork
            onPress={onRotateSecret}
          />
        )}
      </Step>
      <Step
        number={3}
        title="Repeat for “Order created”"
        text="Use the same URL and secret. An order becomes a delivery once it’s Processing."
      />
    </>
  );
}

export function StoreSetupSteps(props: StoreSetupStepsProps) {
  return props.connection.platform === 'shopify' ? (
    <ShopifySteps connection={props.connection} />
  ) : (
    <WooCommerceSteps {...props} />
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  heading: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2, paddingTop: 3 },
});
