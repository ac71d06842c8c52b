import { Notice } from '../shared';

export function NoCourierNotice() {
  return (
    <Notice
      tone="warning"
      message="No courier is on shift nearby. The delivery will wait for one and may be late."
    />
  );
}
