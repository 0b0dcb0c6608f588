import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/Screen';
import { SheetHeader } from '@/components/SheetHeader';
import { TextField } from '@/components/TextField';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { renameFormSchema } from '@/forms/renameForm';
import { NotFoundScreen } from '@/screens/notFound/NotFoundScreen';
import { useStores } from '@/shell/appContext';
import type { Take } from '@/storage/take';

const RenameForm = observer(function RenameForm({ take }: { take: Take }) {
  const { connection, review } = useStores();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name: take.name },
  });
  const closeForm = useDiscardConfirmation(formState.isDirty);

  const saveName = handleSubmit(({ name }) => closeForm(() => void review.renameTake(take.id, name)));

  function getWarning(): string | undefined {
    if (review.getAvailability(take) !== 'available')
      return 'Blender gets the new name once you’re connected to the file that has this take.';
    return connection.supportsExtension ? undefined : 'With this older add-on, the name changes only on the phone.';
  }

  return (
    <Screen>
      <SheetHeader title="Rename Take" onSave={saveName} />
      <TextField
        control={control}
        name="name"
        label="Name"
        warning={getWarning()}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Screen>
  );
});

export const RenameScreen = observer(function RenameScreen() {
  const { takeId } = useLocalSearchParams<{ takeId: string }>();
  const take = useStores().takes.getTake(takeId);
  return take ? <RenameForm take={take} /> : <NotFoundScreen />;
});
