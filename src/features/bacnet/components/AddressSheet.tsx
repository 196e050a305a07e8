import { useState } from 'react';

import { Button, IP_ADDRESS_KEYBOARD, Sheet, TextField } from '@/shared/ui';

import { parseEndpoint } from '../domain/addresses';

interface AddressSheetProps {
  defaultPort: number;
  onSubmit: (address: string) => void;
  onClose: () => void;
}

export function AddressSheet({ defaultPort, onSubmit, onClose }: AddressSheetProps) {
  const [address, setAddress] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = parseEndpoint(address, defaultPort) !== null;

  function submit(): void {
    setIsSubmitted(true);
    if (isValid) {
      onSubmit(address);
      onClose();
    }
  }

  return (
    <Sheet
      title="Enter address"
      subtitle="For a controller or router that a search doesn’t reach."
      isDirty={address !== ''}
      onClose={onClose}
      footer={<Button label="Connect" className="flex-1" onPress={submit} />}
    >
      <TextField
        label="IP address"
        placeholder="10.0.4.21"
        hint={`Add a port, as in 10.0.4.21:47809, if it isn’t ${defaultPort}.`}
        errorMessage={
          isSubmitted && !isValid ? 'Enter an address like 10.0.4.21 or 10.0.4.21:47809.' : null
        }
        keyboardType={IP_ADDRESS_KEYBOARD}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
