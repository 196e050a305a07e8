import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import { Controller, useForm } from 'react-hook-form';

import type { Action } from '@/shared/react/useAction';
import { Button, FormTextField, Sheet } from '@/shared/ui';

import { createInvitationSchema, type InvitationValues } from '../domain/invitationForm';
import { RoleField } from './RoleField';

interface InviteSheetProps {
  memberEmails: string[];
  inviteAction: Action<InvitationValues>;
  onClose: () => void;
}

export function InviteSheet({ memberEmails, inviteAction, onClose }: InviteSheetProps) {
  const { control, formState, handleSubmit } = useForm<InvitationValues>({
    resolver: zodResolver(createInvitationSchema(memberEmails)),
    defaultValues: { email: '', role: 'technician' },
  });
  const submit = handleSubmit(values => inviteAction.run(values));
  return (
    <Sheet
      title="Invite someone"
      subtitle="They get an email with a link that works once, for 7 days."
      onClose={onClose}
      isDirty={formState.isDirty}
      errorMessage={inviteAction.errorMessage}
      footer={
        <Button
          label="Send invitation"
          icon={Send}
          className="flex-1"
          isLoading={inviteAction.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
