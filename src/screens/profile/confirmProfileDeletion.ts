import type { DialogService } from '@/services/dialogs';
import type { ConnectionProfile } from '@/storage/profile';

export async function confirmProfileDeletion(dialogs: DialogService, profile: ConnectionProfile): Promise<boolean> {
  const choice = await dialogs.showChoiceDialog({
    title: `Delete “${profile.name}”?`,
    message: 'Its takes stay on this phone and in Blender.',
    options: [{ value: 'delete', label: 'Delete', destructive: true }],
  });
  return choice !== null;
}
