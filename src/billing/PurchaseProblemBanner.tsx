import { Banner } from '../design';
import { useOpenArticle } from '../help';

const MESSAGES: Partial<Record<string, string>> = {
  declined: "The payment was declined, and you weren't charged. Try another payment method.",
  unavailable: "The store isn't available right now. Try again later.",
};
const FAILURE_MESSAGE = "Couldn't finish with the store. Check your connection and try again.";

interface PurchaseProblemBannerProps {
  /** The state of a call to the store. */
  mutation: { data?: { status: string }; isError: boolean };
}

/** Renders nothing after a success, or after the user has cancelled. */
export function PurchaseProblemBanner({ mutation }: PurchaseProblemBannerProps) {
  const openArticle = useOpenArticle();
  const message = mutation.isError ? FAILURE_MESSAGE : MESSAGES[mutation.data?.status ?? ''];
  if (!message) {
    return null;
  }
  const openHelp = () => openArticle('purchase-problems');
  return <Banner isAnnounced message={message} action={{ label: 'Get help', onPress: openHelp }} />;
}
