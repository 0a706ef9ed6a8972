import { useState } from 'react';
import { useTranslation } from 'react-i18next';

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
  // The action outlasts `isOpen`, so that the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState<{ action: OrderAction; isOpen: boolean }>({ action: 'cancel', isOpen: false });
  const [reason, setReason] = useState('');
  const isCancelling = sheet.action === 'cancel';
  const nextAction = order.availableActions.find((action) => action !== 'cancel');

  async function confirmAction() {
    try {
      await applyOrderAction({ orderId: order.id, action: sheet.action, ...(isCancelling && { reason }) }).unwrap();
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
        onPress={() => setSheet({ action, isOpen: true })}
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
        title={t(`orders.actions.${sheet.action}.title`, { number: order.number })}
        description={t(`orders.actions.${sheet.action}.description`, {
          name: getShortUserName(getCounterparty(order)),
        })}
        confirmLabel={t(`orders.actions.${sheet.action}.label`)}
        cancelLabel={t(isCancelling ? 'orders.keepOrder' : 'orders.notYet')}
        isDestructive={isCancelling}
        onConfirm={confirmAction}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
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
