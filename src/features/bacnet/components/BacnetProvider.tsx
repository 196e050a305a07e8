import type { ReactNode } from 'react';

import type { BacnetRuntime } from '../application/BacnetRuntime';
import { BacnetRuntimeContext } from '../hooks/useBacnetRuntime';
import { ReleaseBannerFrame } from './ReleaseBannerFrame';

/** Mount it above sign-in, so that the banner of an unreleased command needs no account. */
export function BacnetProvider({
  runtime,
  children,
}: {
  runtime: BacnetRuntime;
  children: ReactNode;
}) {
  return (
    <BacnetRuntimeContext value={runtime}>
      <ReleaseBannerFrame>{children}</ReleaseBannerFrame>
    </BacnetRuntimeContext>
  );
}
