import { createRequiredContext } from '@/shared/react/createRequiredContext';

import type { Api } from './Api';

export const [ApiContext, useApi] = createRequiredContext<Api>('ApiContext');
