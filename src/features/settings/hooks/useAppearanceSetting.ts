import { createRequiredContext } from '@/shared/react/createRequiredContext';

import type { AppearanceSetting } from '../application/AppearanceSetting';

export const [AppearanceContext, useAppearanceSetting] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');
