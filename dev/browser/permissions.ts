import type { PermissionStatus } from '@/core/services/permission';

export async function queryPermission(
  name: PermissionName
): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return state === 'prompt' ? 'undetermined' : state;
}
