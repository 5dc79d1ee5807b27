import { createAction } from '@reduxjs/toolkit';

/** Resets every slice that holds the state of one visit to the Player. */
export const dialogueClosed = createAction('player/dialogueClosed');
