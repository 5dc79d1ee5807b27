import type { RootState } from '@/store/types';

export const selectIsRecorderBusy = ({ recording }: RootState): boolean =>
  recording.status === 'recording' || recording.status === 'stopping';
