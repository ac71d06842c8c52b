import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { deliveryKeys } from '../../src/services/query/deliveryCache';
import { queryClient } from '../../src/services/query/queryClient';

export function findCard(reference: string) {
  return screen.findByLabelText(new RegExp(`^#${reference}, `));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** The references of the cards on screen, in the order in which they were mounted. */
export function getCardReferences(): string[] {
  return screen.queryAllByText(/^#\d+$/).map(badge => badge.props.children);
}

/** Sends the app to the background and back, which polls at once, and waits for the result. */
export async function pollFeed(): Promise<void> {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await waitFor(() => expect(queryClient.isFetching({ queryKey: deliveryKeys.all })).toBe(0));
  // TanStack Query notifies its observers in a later task.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}
