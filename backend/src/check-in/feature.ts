import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import { getOfficerServicesEndpoint } from '@packhorn/domain/officers/officer-services';
import { chargeCardEndpoint, settleCardPaymentEndpoint } from '@packhorn/domain/payments/card-payment';
import { requireManagedRun } from '../officers/require-managed-run';
import { openCardPayment } from '../payments/open-card-payment';
import { requirePayments, settleCardPayment } from '../payments/settle-card-payment';
import { createHandler } from '../platform/api';
import type { BackendFeature } from '../platform/feature';
import { syncCheckIns } from './sync-check-ins';

export const checkInFeature: BackendFeature = {
  handlers: [
    createHandler(syncCheckInsEndpoint, async ({ runId, operations }, context) => {
      await syncCheckIns(context, runId, operations);
      return null;
    }),
    createHandler(chargeCardEndpoint, async (request, context) => {
      const run = await requireManagedRun(context, request.runId, 'cashier');
      const payments = requirePayments(context);
      await openCardPayment(context, run, request);
      return settleCardPayment(context.db, payments, run, request.paymentId);
    }),
    createHandler(settleCardPaymentEndpoint, async ({ runId, paymentId }, context) => {
      const run = await requireManagedRun(context, runId, 'cashier');
      return settleCardPayment(context.db, requirePayments(context), run, paymentId);
    }),
    createHandler(getOfficerServicesEndpoint, async (_input, { payments, drafter }) => ({
      hasPayments: payments !== null,
      hasDrafter: drafter !== null,
    })),
  ],
};
