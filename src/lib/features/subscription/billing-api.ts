import { addListener } from '@reduxjs/toolkit';
import { api } from '@/src/lib/api/api';
import type { ApiError } from '@/src/lib/api/base-query';
import { selectUserId } from '@/src/lib/api/session-slice';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import type { BillingService, PlanCatalog } from '@/src/lib/services/billing';
import type { AppDispatch, AppThunk } from '@/src/lib/store/store-types';
import { codePromptClosed, purchaseAdvanced } from './purchase-slice';
import { listStoredReceipts } from './receipt-storage';

const UNCACHED = { forceRefetch: true, subscribe: false };

function requestActivationCode(dispatch: AppDispatch): Promise<string | null> {
  return new Promise((resolve) => {
    dispatch(
      addListener({
        actionCreator: codePromptClosed,
        effect: (action, listenerApi) => {
          listenerApi.unsubscribe();
          resolve(action.payload);
        },
      }),
    );
    dispatch(purchaseAdvanced({ status: 'enteringCode' }));
  });
}

/** Returns the entry point's `BillingService`, connected to the API and the user's storage. */
export function connectBilling(): AppThunk<BillingService> {
  return (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    return services.createBilling({
      fetchPlans: () => dispatch(api.endpoints.listPlans.initiate(undefined, UNCACHED)).unwrap(),
      fetchEntitlement: async () =>
        (await dispatch(api.endpoints.getProfile.initiate(undefined, UNCACHED)).unwrap())
          .entitlement,
      requestActivationCode: () => requestActivationCode(dispatch),
      listStoredReceipts: async () => (userId ? listStoredReceipts(userId) : []),
    });
  };
}

export const { useGetPlanCatalogQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPlanCatalog: build.query<PlanCatalog, void>({
      queryFn: (_arg, { dispatch }): Promise<{ data: PlanCatalog } | { error: ApiError }> =>
        (dispatch as AppDispatch)(connectBilling())
          .getPlans()
          .then(
            (data) => ({ data }),
            (error: unknown) => ({ error: { code: getErrorCode(error) ?? 'unknown' } }),
          ),
    }),
  }),
});
