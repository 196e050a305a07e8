/** The browser preview's entry point: the real app, with stand-ins for device capabilities. */
import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';
import { AppRuntime } from '@/app/AppRuntime';

import { createPreviewServices } from './createPreviewServices';

async function startPreview(): Promise<void> {
  const serverUrl = await (await fetch('/server-url')).text();
  const runtime = new AppRuntime(createPreviewServices(serverUrl));
  createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
}

void startPreview();
