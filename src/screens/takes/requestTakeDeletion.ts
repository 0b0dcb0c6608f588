import type { ChoiceDialog, DialogService } from '@/services/dialogs';
import type { Take } from '@/storage/take';
import type { Stores } from '@/stores/loadStores';

type DeletionDialog = Omit<ChoiceDialog<'everywhere' | 'phone'>, 'title'>;

const REACHABLE_TAKE_DIALOG: DeletionDialog = {
  message: 'Do you also want to remove its keyframes from Blender?',
  options: [
    { value: 'everywhere', label: 'Delete from Blender Too', destructive: true },
    { value: 'phone', label: 'Delete from Phone Only' },
  ],
};

const UNREACHABLE_TAKE_DIALOG: DeletionDialog = {
  message: 'This removes it only from this phone. Nothing changes in Blender.',
  options: [{ value: 'phone', label: 'Delete from Phone', destructive: true }],
};

export async function requestTakeDeletion(
  take: Take,
  { connection, review, takes }: Stores,
  dialogs: DialogService,
): Promise<void> {
  const isReachable = connection.supportsExtension && review.getAvailability(take) === 'available';
  const choice = await dialogs.showChoiceDialog({
    title: `Delete “${take.name}”?`,
    ...(isReachable ? REACHABLE_TAKE_DIALOG : UNREACHABLE_TAKE_DIALOG),
  });
  if (choice === 'everywhere') await review.deleteTakeEverywhere(take);
  if (choice === 'phone') takes.deleteTake(take.id);
}
