import { useSelectionHintStore } from '../../store/selectionHint.store';
import { AppText } from '../shared';

/** Names the long press, which no control shows, until the member has used it. */
export function SelectionHint() {
  const hasUsedSelection = useSelectionHintStore(state => state.hasUsedSelection);
  return hasUsedSelection ? null : (
    <AppText variant="caption" isMuted align="center">
      Hold a card to assign or send out several at once
    </AppText>
  );
}
