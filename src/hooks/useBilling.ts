import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createFeeInvoice, getInvoice, listInvoices } from '../services/api/generated/endpoints';
import type { PlanId } from '../services/api/generated/endpoints.schemas';
import { CURSOR_PAGINATION, flattenPages } from '../services/api/pagination';
import { useServices } from '../services/ServicesProvider';
import type { ErrorMessages } from '../utils/errorMessages';
import { openLink } from '../utils/links';

const INVOICE_PAGE_SIZE = 12;

export const BILLING_ERROR_MESSAGES: ErrorMessages = {
  subscription_past_due: 'Pay your overdue invoice first. Then you can upgrade.',
  nothing_to_invoice: 'These fees are already on an invoice.',
};

export const billingKeys = {
  all: ['billing'] as const,
  subscription: () => [...billingKeys.all, 'subscription'] as const,
  plans: () => [...billingKeys.all, 'plans'] as const,
  invoices: () => [...billingKeys.all, 'invoices'] as const,
};

export function useSubscriptionQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: billingKeys.subscription(), queryFn: () => billing.getPlan() });
}

export function usePlansQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: billingKeys.plans(), queryFn: () => billing.listPlans() });
}

export function useInvoicesQuery() {
  return useInfiniteQuery({
    queryKey: billingKeys.invoices(),
    queryFn: async ({ pageParam }) => {
      const page = await listInvoices({ cursor: pageParam, limit: INVOICE_PAGE_SIZE });
      // A link opens without sign-in and soon expires, so it stays out of the offline cache.
      return { ...page, items: page.items.map(({ hostedUrl: _hostedUrl, ...invoice }) => invoice) };
    },
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useChangePlanMutation() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (planId: PlanId) => billing.changePlan(planId),
    meta: { hasInlineError: true },
    onSuccess: subscription => {
      queryClient.setQueryData(billingKeys.subscription(), subscription);
      // Other resources, such as API keys and webhooks, show the plan's limits too.
      void queryClient.invalidateQueries();
    },
  });
}

export function useCreateFeeInvoiceMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createFeeInvoice(),
    meta: { hasInlineError: true },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: billingKeys.all }),
  });
}

export function useOpenInvoiceMutation() {
  return useMutation({
    mutationFn: async (invoiceId: string) => openLink((await getInvoice(invoiceId)).hostedUrl),
  });
}

export function useManageMethodMutation() {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.manageMethod() });
}
