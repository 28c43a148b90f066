import { useRoute } from '@react-navigation/native';

/** Whether the owner has begun to bill this draft directly, or came from "Bill it myself" to do so. */
export function useIsSelfBilling(invoice) {
  const { params } = useRoute();
  return Boolean(invoice.billingState || params.isSelfBilling);
}
