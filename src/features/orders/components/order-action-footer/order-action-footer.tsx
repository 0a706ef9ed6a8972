import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '@/components/bottom-sheet/use-sheet.hook';
import { Button } from '@/components/button/button';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { ScreenFooter } from '@/components/screen/screen';
import { TextField } from '@/components/text-field/text-field';
import { useToast } from '@/components/toast/toast-provider';
import { getCounterparty } from '@/domains/orders/order-parties';
import { type OrderAction, useApplyOrderActionMutation } from '@/domains/orders/orders.service';
import { getShortUserName } from '@/domains/users/user-names';
import { hasErrorCode } from '@/infrastructure/api/api-error';
import type { Order } from '@/infrastructure/api/generated/schema';
import { playSuccessHaptic } from '@/infrastructure/device/haptics';

const MAX_REASON_LENGTH = 500;

/** Every action is final, so each asks first. */
export function OrderActionFooter({ order }: { order: Order }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [applyOrderAction] = useApplyOrderActionMutation();
  const sheet = useSheet<OrderAction>();
  const chosenAction = sheet.item ?? 'cancel';
  const [reason, setReason] = useState('');
  const isCancelling = chosenAction === 'cancel';
  const nextAction = order.availableActions.find((action) => action !== 'cancel');

  async function confirmAction() {
    try {
      await applyOrderAction({ orderId: order.id, action: chosenAction, ...(isCancelling && { reason }) }).unwrap();
      playSuccessHaptic();
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_transition')) throw error;
      // The sheet closes, so that the user sees the order's current state.
      toast.showError(error);
    }
  }

  function renderButton(action: OrderAction) {
    return (
      <Button
        label={t(`orders.actions.${action}.label`)}
        variant={action === 'cancel' ? 'secondary' : 'primary'}
        onPress={() => sheet.open(action)}
      />
    );
  }

  const cancelButton = order.availableActions.includes('cancel') && renderButton('cancel');
  return (
    <>
      <ScreenFooter
        primaryAction={nextAction ? renderButton(nextAction) : cancelButton}
        secondaryAction={nextAction && cancelButton}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title={t(`orders.actions.${chosenAction}.title`, { number: order.number })}
        description={t(`orders.actions.${chosenAction}.description`, {
          name: getShortUserName(getCounterparty(order)),
        })}
        confirmLabel={t(`orders.actions.${chosenAction}.label`)}
        cancelLabel={t(isCancelling ? 'orders.keepOrder' : 'orders.notYet')}
        isDestructive={isCancelling}
        onConfirm={confirmAction}
        onClose={sheet.close}
      >
        {isCancelling && (
          <TextField
            label={t('orders.reason')}
            multiline
            maxLength={MAX_REASON_LENGTH}
            value={reason}
            onChangeText={setReason}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
