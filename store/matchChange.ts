import type { AnyListenerPredicate } from '@reduxjs/toolkit';

import type { RootState } from './types';

/** Creates a listener predicate that is true when any selector's value changed. */
export function matchChange(
  ...selectors: ((state: RootState) => unknown)[]
): AnyListenerPredicate<RootState> {
  return (_action, state, previousState) =>
    selectors.some((select) => select(state) !== select(previousState));
}
