import { SHOULD_AUTOBATCH, type UnknownAction } from '@reduxjs/toolkit';

export const MAX_RENDER_DELAY_MS = 150;

/**
 * Marks `action` so that components see it only with the next action, or after
 * `MAX_RENDER_DELAY_MS`. Between two sounds, that keeps rendering from delaying the second.
 */
export function deferRender(action: UnknownAction): UnknownAction {
  return { ...action, meta: { [SHOULD_AUTOBATCH]: true } };
}
