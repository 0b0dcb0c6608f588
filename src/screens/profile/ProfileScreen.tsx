import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SheetHeader } from '@/components/SheetHeader';
import { TextField } from '@/components/TextField';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { getHostWarning, getInitialValues, normalizeAddress, profileFormSchema } from '@/forms/profileForm';
import type { DiscoveredComputer } from '@/link/discovery';
import { useServices, useStores } from '@/shell/appContext';
import type { ProfileFields } from '@/storage/profile';
import { getDefaultProfileName } from '@/stores/profileStore';

import { confirmProfileDeletion } from './confirmProfileDeletion';
import { InlineScan } from './InlineScan';
import { TransportField } from './TransportField';

export const ProfileScreen = observer(function ProfileScreen() {
  const { dialogs, haptics } = useServices();
  const { profiles } = useStores();
  const { profileId = null } = useLocalSearchParams<{ profileId?: string }>();
  const profile = profiles.getProfile(profileId);
  const [isScanShown, setScanShown] = useState(false);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getInitialValues(profile),
  });
  const { isDirty, isSubmitted } = formState;
  const hostWarning = useWatch({ control, compute: getHostWarning });
  const closeForm = useDiscardConfirmation(isDirty);

  function fillField(name: 'name' | 'host' | 'port', value: string): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function showNormalizedAddress(): void {
    const { host, port } = normalizeAddress(getValues());
    fillField('host', host);
    fillField('port', port);
  }

  function showScan(): void {
    Keyboard.dismiss();
    setScanShown(true);
  }

  function fillFromComputer(computer: DiscoveredComputer): void {
    if (getValues('name').trim() === '') fillField('name', getDefaultProfileName(computer));
    fillField('host', computer.host);
    fillField('port', String(computer.port));
    setScanShown(false);
  }

  function saveProfile(fields: ProfileFields): void {
    haptics.playFeedback('success');
    closeForm(() => (profile ? profiles.updateProfile(profile.id, fields) : profiles.createProfile(fields)));
  }

  async function deleteProfile(): Promise<void> {
    if (!profile || !(await confirmProfileDeletion(dialogs, profile))) return;
    closeForm(() => profiles.deleteProfile(profile.id));
  }

  return (
    <Screen>
      <SheetHeader
        title={profile ? 'Edit Computer' : 'New Computer'}
        onSave={handleSubmit(saveProfile, () => haptics.playFeedback('error'))}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What you call this computer"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('host')}
      />
      <TextField
        control={control}
        name="host"
        label="IP address"
        placeholder="Shown in the add-on’s panel"
        keyboardType="decimal-pad"
        returnKeyType="done"
        warning={hostWarning}
        onBlur={showNormalizedAddress}
      />
      {isScanShown ? (
        <InlineScan onSelect={fillFromComputer} />
      ) : (
        <Button label="Detect" icon={Radar} onPress={showScan} />
      )}
      <TextField control={control} name="port" label="Port" keyboardType="number-pad" returnKeyType="done" />
      <Controller
        control={control}
        name="transport"
        rules={{ deps: 'port' }}
        render={({ field }) => <TransportField value={field.value} onChange={field.onChange} />}
      />
      {profile && <Button label="Delete Computer" icon={Trash} variant="destructive" onPress={deleteProfile} />}
    </Screen>
  );
});
