import { CallError } from '@/src/lib/model/api/callError';
import type { InviteOutcome } from '@/src/lib/model/api/sharing';

type AddressesByOutcome = Map<InviteOutcome, string[]>;

interface InvitationResults {
  addressesByOutcome: AddressesByOutcome;
  /** The addresses that were refused or not tried, and the last error. */
  failure?: { addresses: string[]; error: unknown };
}

/** Sends one at a time, because every invitation is a transaction on the same map document. */
export async function sendInvitations(
  addresses: string[],
  invite: (address: string) => Promise<{ outcome: InviteOutcome }>,
): Promise<InvitationResults> {
  const results: InvitationResults = { addressesByOutcome: new Map() };
  for (const [index, address] of addresses.entries()) {
    try {
      const { outcome } = await invite(address);
      results.addressesByOutcome.set(outcome, [...(results.addressesByOutcome.get(outcome) ?? []), address]);
    } catch (error) {
      // Any other error would repeat for the remaining addresses.
      const canContinue = error instanceof CallError && error.reason === 'own-address';
      const failedAddresses = canContinue ? [address] : addresses.slice(index);
      results.failure = { addresses: [...(results.failure?.addresses ?? []), ...failedAddresses], error };
      if (!canContinue) break;
    }
  }
  return results;
}

const OUTCOME_FORMATTERS: Record<InviteOutcome, (people: string, verb: 'is' | 'are') => string> = {
  sent: (people) => `Invited ${people}.`,
  'mail-failed': (people) =>
    `Invited ${people}, but the e-mail couldn't be sent. Ask them to sign in to Offshoot.`,
  'already-invited': (people, verb) => `${people} ${verb} already invited.`,
  'already-member': (people, verb) => `${people} ${verb} already on this map.`,
};

export function summarizeInvitations(addressesByOutcome: AddressesByOutcome): string {
  return [...addressesByOutcome]
    .map(([outcome, addresses]) => {
      const formatOutcome = OUTCOME_FORMATTERS[outcome];
      return addresses.length === 1
        ? formatOutcome(addresses.join(), 'is')
        : formatOutcome(`${addresses.length} people`, 'are');
    })
    .join(' ');
}
