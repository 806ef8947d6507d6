import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '@/src/lib/api/session-slice';

/** The fields of an error that `getErrorMessage` reads. */
export interface PurchaseError {
  code?: string;
  retryAfterSeconds?: number;
}

export type PurchaseState =
  | { status: 'idle' | 'enteringCode' | 'cancelled' | 'nothingToRestore' }
  | { status: 'purchasing' | 'validating' | 'restoring' }
  | { status: 'succeeded'; expiresAt: string }
  | { status: 'paymentFailed' }
  /** The server refused the receipt for good, so the next step is another purchase. */
  | { status: 'refused'; error: PurchaseError }
  /** The receipt may still be valid, so the next step is to send it again. */
  | { status: 'validationFailed'; error: PurchaseError; receipts: string[] }
  | { status: 'restoreFailed'; error: PurchaseError };

const BUSY_STATUSES: PurchaseState['status'][] = [
  'enteringCode',
  'purchasing',
  'validating',
  'restoring',
];

const initialState = { status: 'idle' } as PurchaseState;

/** The payload is the typed code, or null when the user cancelled. */
export const codePromptClosed = createAction<string | null>('purchase/codePromptClosed');

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    purchaseAdvanced: (_state, action: PayloadAction<PurchaseState>) => action.payload,
    /** Clears the outcome of an earlier visit, except a receipt that still awaits validation. */
    paywallOpened: (state) =>
      BUSY_STATUSES.includes(state.status) || state.status === 'validationFailed'
        ? state
        : initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(codePromptClosed, (): PurchaseState => ({ status: 'purchasing' }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectPurchase: (state) => state,
    selectIsPurchaseBusy: (state) => BUSY_STATUSES.includes(state.status),
  },
});

export const { purchaseAdvanced, paywallOpened } = purchaseSlice.actions;
export const { selectPurchase, selectIsPurchaseBusy } = purchaseSlice.selectors;
