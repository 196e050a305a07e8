import type { KeepAwake } from '@/shared/platform/keepAwake';
import type { Udp } from '@/shared/platform/udp';

import { createDemoNetwork } from '../../bacnet/fake/demoBuilding';
import { networkMonitor } from './system';

/** The demo building's network. Tests and the console stage changes through window.bacnetNetwork. */
export function createPreviewUdp(): Udp {
  const bacnetNetwork = createDemoNetwork();
  networkMonitor.subscribe(({ wifi }) => {
    bacnetNetwork.isSendRefused = () => wifi === null;
  });
  Object.assign(window, { bacnetNetwork });
  return bacnetNetwork;
}

/** Shows the state as the data-keep-awake attribute of the page's body. */
export const keepAwake: KeepAwake = {
  setEnabled: isEnabled => void document.body.toggleAttribute('data-keep-awake', isEnabled),
};
