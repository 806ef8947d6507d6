import { isAnyOf } from '@reduxjs/toolkit';
import { api, type Entitlement } from '@/src/lib/api/api';
import { connectivityChanged, foregroundChanged } from '@/src/lib/api/device-slice';
import { selectUserId, sessionStarted } from '@/src/lib/api/session-slice';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import type { AppThunk, StartListening } from '@/src/lib/store/store-types';
import { connectBilling } from './billing-api';
import {
  purchaseAdvanced,
  selectIsPurchaseBusy,
  type PurchaseError,
  type PurchaseState,
} from './purchase-slice';
import { listStoredReceipts, removeReceipt, storeReceipt } from './receipt-storage';

const FINAL_REFUSAL_CODES = ['invalid_receipt', 'receipt_already_used', 'invalid_request'];

/** Resolves to the state in which the operation ends. */
type Operation = (userId: string) => AppThunk<Promise<PurchaseState>>;

/** Runs one operation at a time, and drops its outcome when its user has signed out since. */
function runOperation(
  status: 'purchasing' | 'validating' | 'restoring',
  operation: Operation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === undefined || selectIsPurchaseBusy(getState())) return;
    dispatch(purchaseAdvanced({ status }));
    const outcome = await dispatch(operation(userId));
    if (selectUserId(getState()) === userId) dispatch(purchaseAdvanced(outcome));
  };
}

function describeEntitlement({ active, expiresAt }: Entitlement): PurchaseState {
  return active && expiresAt ? { status: 'succeeded', expiresAt } : { status: 'nothingToRestore' };
}

/** Keeps each receipt in storage from before it is sent until the server accepts or refuses it. */
function validateReceipts(userId: string, receipts: string[]): AppThunk<Promise<PurchaseState>> {
  return async (dispatch, getState) => {
    // A storage failure must not keep a paid receipt from the server.
    await Promise.allSettled(receipts.map((receipt) => storeReceipt(userId, receipt)));

    let outcome: PurchaseState = { status: 'nothingToRestore' };
    for (const [index, receipt] of receipts.entries()) {
      // Another account's token must never carry this user's receipt.
      if (selectUserId(getState()) !== userId) break;
      const result = await dispatch(api.endpoints.validateReceipt.initiate({ receipt }));
      if (result.error && !FINAL_REFUSAL_CODES.includes(getErrorCode(result.error) ?? '')) {
        return { status: 'validationFailed', error: result.error, receipts: receipts.slice(index) };
      }
      // Validation is idempotent, so a receipt that stays in storage does no harm.
      await removeReceipt(userId, receipt).catch(() => undefined);
      if (result.data) outcome = describeEntitlement(result.data);
      else if (outcome.status !== 'succeeded') outcome = { status: 'refused', error: result.error };
    }
    return outcome;
  };
}

export function purchasePlan(planId: string): AppThunk<Promise<void>> {
  return runOperation('purchasing', (userId) => async (dispatch, getState) => {
    let receipt: string | null;
    try {
      receipt = await dispatch(connectBilling()).purchase(planId);
    } catch {
      return { status: 'paymentFailed' };
    }
    if (receipt === null) return { status: 'cancelled' };
    if (selectUserId(getState()) === userId) dispatch(purchaseAdvanced({ status: 'validating' }));
    return dispatch(validateReceipts(userId, [receipt]));
  });
}

export function resendReceipts(receipts: string[]): AppThunk<Promise<void>> {
  return runOperation('validating', (userId) => validateReceipts(userId, receipts));
}

export function restorePurchases(): AppThunk<Promise<void>> {
  return runOperation('restoring', (userId) => async (dispatch) => {
    const billing = dispatch(connectBilling());
    try {
      const outcome = await dispatch(validateReceipts(userId, await billing.restore()));
      if (outcome.status === 'validationFailed') return outcome;
      const entitlement = await billing.getEntitlement();
      dispatch(api.util.invalidateTags(['Account']));
      return outcome.status === 'refused' && !entitlement.active
        ? outcome
        : describeEntitlement(entitlement);
    } catch (error) {
      const { code, retryAfterSeconds } = error as PurchaseError;
      return { status: 'restoreFailed', error: { code, retryAfterSeconds } };
    }
  });
}

function resendStoredReceipts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const receipts = userId ? await listStoredReceipts(userId).catch(() => []) : [];
    if (receipts.length > 0 && selectUserId(getState()) === userId) {
      await dispatch(resendReceipts(receipts));
    }
  };
}

/** Completes an interrupted purchase at launch, at sign-in, on reconnection and on foregrounding. */
export function startReceiptRecovery(startListening: StartListening): AppThunk {
  return (dispatch) => {
    startListening({
      predicate: (action) =>
        sessionStarted.match(action) ||
        (isAnyOf(connectivityChanged, foregroundChanged)(action) && action.payload),
      effect: () => dispatch(resendStoredReceipts()),
    });
    void dispatch(resendStoredReceipts());
  };
}
