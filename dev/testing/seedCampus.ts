import type { ApiSchemas } from '@/shared/api/Api';

/** dev/server/devtools/campus.py gives each controller 50 points and 2 punch items. */
export const POINTS_PER_CONTROLLER = 50;
export const SMALL_CONTROLLER_COUNT = 100;
export const LARGE_CONTROLLER_COUNT = 1000;

export interface Campus {
  serverUrl: string;
  projectId: string;
  controllerCount: number;
  lead: ApiSchemas['Session'];
  /** One for every 20 controllers. */
  technicians: [ApiSchemas['Session'], ...ApiSchemas['Session'][]];
}

/** Creates new accounts and their half-finished campus on a test backend. */
export async function seedCampus(serverUrl: string, controllerCount: number): Promise<Campus> {
  const response = await fetch(`${serverUrl}/dev/campus/${controllerCount}`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(
      `Seeding ${controllerCount} controllers failed with status ${response.status}.`,
    );
  }
  return { serverUrl, controllerCount, ...(await response.json()) };
}
