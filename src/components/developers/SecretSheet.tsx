import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useCopy } from '../../hooks/useCopy';
import { Button, CodeBlock, Notice, Sheet } from '../shared';

interface SecretSheetProps {
  title: string;
  message: string;
  secret: string;
  copyLabel: string;
  onDone: () => void;
}

/** Only Done closes it, since a stray tap would lose a secret that is shown once. */
export function SecretSheet({ title, message, secret, copyLabel, onDone }: SecretSheetProps) {
  const { copyText, isCopied } = useCopy();
  return (
    <Sheet
      title={title}
      message={message}
      icon={KeyRound}
      tone="success"
      isDismissible={false}
      onClose={onDone}
      footer={
        <>
          <Button
            label={isCopied ? 'Copied' : copyLabel}
            icon={isCopied ? Check : Copy}
            onPress={() => copyText(secret)}
          />
          <Button label="Done" variant="secondary" onPress={onDone} />
        </>
      }
    >
      <CodeBlock code={secret} />
      <Notice tone="warning" message="Copy it now. You won’t be able to see it again." />
    </Sheet>
  );
}
