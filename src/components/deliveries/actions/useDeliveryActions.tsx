import { useCallback, useState } from 'react';

import {
  DELIVERY_ERROR_MESSAGES,
  useBulkActionMutation,
  useChangeStatusMutation,
} from '../../../hooks/useDeliveries';
import { useAppNavigation } from '../../../navigation/hooks';
import type {
  BulkAction,
  DeliveryResponse,
} from '../../../services/api/generated/endpoints.schemas';
import { getCodeMessage } from '../../../utils/errorMessages';
import { getFirstName } from '../../../utils/text';
import { showErrorToast, showToast } from '../../../utils/toast';
import type { OfferedAction } from '../deliveryAppearance';
import { BulkResultSheet, type BulkOutcome } from './BulkResultSheet';
import { CancelSheet, TakeBackSheet } from './confirmationSheets';
import { DeliverSheet } from './DeliverSheet';
import { describeDeliveries } from './describeDeliveries';
import { FailSheet } from './FailSheet';
import { HandOffSheet } from './HandOffSheet';
import { RiderSheet } from './RiderSheet';

const SINGLE_DELIVERY_SHEETS = {
  deliver: DeliverSheet,
  fail: FailSheet,
  cancel: CancelSheet,
  take_back: TakeBackSheet,
};

type OpenSheet =
  | {
      kind: keyof typeof SINGLE_DELIVERY_SHEETS | 'assign' | 'hand_off';
      deliveries: DeliveryResponse[];
    }
  | ({ kind: 'results' } & BulkOutcome);

/**
 * Runs an action on one or several deliveries, through a sheet where it needs input.
 * Render `actionSheet`. `startAction` keeps its identity while `onBulkActionDone` does.
 */
export function useDeliveryActions(onBulkActionDone?: () => void) {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [savingIds, setSavingIds] = useState<readonly string[]>([]);
  const {
    mutateAsync: applyBulkAction,
    reset: resetBulkAction,
    error,
    isPending,
  } = useBulkActionMutation();
  const { mutateAsync: changeStatus } = useChangeStatusMutation();

  const runBulkAction = useCallback(
    async (
      request: Omit<BulkAction, 'deliveryIds'>,
      deliveries: DeliveryResponse[],
      successText: string,
    ) => {
      const { items: results } = await applyBulkAction({
        ...request,
        deliveryIds: deliveries.map(delivery => delivery.id),
      });
      const problem = results.find(result => result.error)?.error;
      onBulkActionDone?.();
      // A sheet that was opened for another delivery during the request stays open.
      setOpenSheet(sheet => (sheet?.deliveries === deliveries ? null : sheet));
      if (!problem) {
        showToast(`${describeDeliveries(deliveries)} ${successText}`);
      } else if (deliveries.length === 1) {
        showToast(getCodeMessage(problem.code, problem.status, DELIVERY_ERROR_MESSAGES), 'danger');
      } else {
        setOpenSheet({ kind: 'results', successText, deliveries, results });
      }
    },
    [applyBulkAction, onBulkActionDone],
  );

  const startAction = useCallback(
    (action: OfferedAction, deliveries: DeliveryResponse[]) => {
      const deliveryIds = deliveries.map(delivery => delivery.id);
      const [deliveryId] = deliveryIds;
      const trackRequest = (request: Promise<unknown>) => {
        setSavingIds(ids => [...ids, ...deliveryIds]);
        request
          .catch(requestError => showErrorToast(requestError, DELIVERY_ERROR_MESSAGES))
          .finally(() => setSavingIds(ids => ids.filter(id => !deliveryIds.includes(id))));
      };

      switch (action) {
        case 'edit':
          return navigation.navigate('DeliveryForm', { deliveryId });
        case 'retry':
          return navigation.navigate('DeliveryForm', { retryOfId: deliveryId });
        case 'send_out':
          return trackRequest(runBulkAction({ action }, deliveries, 'sent out'));
        case 'pick_up':
          return trackRequest(changeStatus({ deliveryId, status: 'picked_up' }));
        default:
          resetBulkAction();
          return setOpenSheet({ kind: action, deliveries });
      }
    },
    [navigation, runBulkAction, changeStatus, resetBulkAction],
  );

  const renderSheet = (sheet: OpenSheet) => {
    const { deliveries } = sheet;
    const onClose = () => setOpenSheet(null);
    const bulkProps = { deliveries, error, isSaving: isPending, onClose };
    // The sheet shows the failure through `error`.
    const submitSheet = (request: Omit<BulkAction, 'deliveryIds'>, successText: string) =>
      void runBulkAction(request, deliveries, successText).catch(() => undefined);

    switch (sheet.kind) {
      case 'results':
        return <BulkResultSheet {...sheet} onClose={onClose} />;
      case 'hand_off':
        return (
          <HandOffSheet
            {...bulkProps}
            onConfirm={() => submitSheet({ action: 'hand_off' }, 'handed to the platform')}
          />
        );
      case 'assign': {
        const canHandOff = deliveries.every(delivery =>
          delivery.allowedActions.includes('hand_off'),
        );
        return (
          <RiderSheet
            {...bulkProps}
            onChoose={rider =>
              submitSheet(
                { action: 'assign', riderId: rider.id },
                `assigned to ${getFirstName(rider.name)}`,
              )
            }
            onHandOff={canHandOff ? () => startAction('hand_off', deliveries) : undefined}
          />
        );
      }
      default: {
        const DeliverySheet = SINGLE_DELIVERY_SHEETS[sheet.kind];
        return <DeliverySheet delivery={deliveries[0]} onClose={onClose} />;
      }
    }
  };

  return { startAction, savingIds, actionSheet: openSheet && renderSheet(openSheet) };
}
