import type { ApiSchemas } from '@/shared/api/Api';

export type Scenario = Record<
  'lead' | 'technician' | 'technician2' | 'manager',
  ApiSchemas['Session']
> & { projectId: string };

/** Creates new accounts and their project on a test backend. */
export async function seedScenario(serverUrl: string, name: string): Promise<Scenario> {
  const response = await fetch(`${serverUrl}/dev/seed/${name}`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Seeding scenario ${name} failed with status ${response.status}.`);
  }
  return response.json();
}
