export const punchKeys = {
  list: (projectId: string) => ['punch', 'list', projectId] as const,
  controllerList: (controllerId: string) => ['punch', 'controllerList', controllerId] as const,
  detail: (punchItemId: string) => ['punch', 'detail', punchItemId] as const,
  newItemDrafts: (projectId: string) => ['punch', 'newItemDrafts', projectId] as const,
  openedDraft: (formId: string) => ['punch', 'openedDraft', formId] as const,
  commentDraft: (punchItemId: string) => ['punch', 'commentDraft', punchItemId] as const,
  controllerNames: (projectId: string) => ['punch', 'controllerNames', projectId] as const,
  pointNames: (controllerId: string | null) => ['punch', 'pointNames', controllerId] as const,
};
