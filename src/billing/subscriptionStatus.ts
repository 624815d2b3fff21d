import type { Schemas } from '../api';
import type { Tone } from '../design';

export type Subscription = Schemas['Subscription'];

interface StatusDescription {
  label: string;
  tone: Tone;
  message: string;
}

const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}

export function describeSubscription(subscription: Subscription): StatusDescription {
  const { status, willRenew, premiumUntil } = subscription;
  if (premiumUntil === null) {
    return {
      label: status === 'canceled' ? 'Canceled' : 'Expired',
      tone: 'neutral',
      message: "Premium has ended, and you're on the free plan. Your chats are all still here.",
    };
  }
  const date = formatDate(premiumUntil);
  if (!willRenew) {
    return {
      label: "Won't renew",
      tone: 'neutral',
      message: `You keep Premium until ${date}, then move to the free plan.`,
    };
  }
  switch (status) {
    case 'past_due':
      return {
        label: 'Payment problem',
        tone: 'warning',
        message: `Your last payment didn't go through. Update it by ${date} to keep Premium.`,
      };
    case 'trialing':
      return { label: 'Free trial', tone: 'accent', message: `Your first payment is on ${date}.` };
    default:
      return { label: 'Active', tone: 'success', message: `Renews on ${date}.` };
  }
}
