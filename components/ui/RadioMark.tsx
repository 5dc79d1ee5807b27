import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="controlOutline" />
  );
}
