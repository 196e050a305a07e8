import History from 'lucide-react-native/icons/history';

import { PhotoStrip } from '@/features/photos';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { Banner, Button, FormTextField, Sheet } from '@/shared/ui';

import type { OpenedDraft, PunchFormTarget } from '../application/punchDrafts';
import { describePunchOrigin } from '../domain/labels';
import { useOpenedDraft, usePunchForm, type PunchFormHandlers } from '../hooks/usePunchForm';
import { LinkFields, PlanningFields } from './PunchFormFields';

interface PunchFormProps extends PunchFormHandlers {
  /** True if a failed check has just raised the item. */
  isJustRaised?: boolean;
}

function getHeading(item: OpenedDraft['item'], isJustRaised: boolean) {
  if (!item) {
    return { title: 'New punch item' };
  }
  return isJustRaised
    ? {
        title: 'Punch item raised',
        subtitle: 'It is on the punch list. Add a photo or details now, or later.',
      }
    : { title: 'Edit punch item', subtitle: describePunchOrigin(item) };
}

function PunchForm({
  openedDraft,
  isJustRaised = false,
  ...handlers
}: PunchFormProps & { openedDraft: OpenedDraft }) {
  const { draft, item, isRestored } = openedDraft;
  const { form, hasDraft, storeDraft, submit, close, isSaving, errorMessage } = usePunchForm(
    openedDraft,
    handlers,
  );
  const isNew = item === null;

  return (
    <Sheet
      {...getHeading(item, isJustRaised)}
      onClose={close}
      isDirty={hasDraft}
      errorMessage={errorMessage}
      footer={
        <Button
          label={isNew ? 'Add item' : 'Save'}
          className="flex-1"
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      {isRestored && (
        <Banner tone="primary" icon={History} message="Restored from where you left off." />
      )}
      <PhotoStrip
        owner={{
          projectId: draft.projectId,
          ownerType: 'punch',
          ownerId: draft.punchItemId,
          name: item?.title ?? 'New punch item',
        }}
        isDraft={isNew}
        onBeforeAdd={isNew ? storeDraft : undefined}
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What is wrong?"
        returnKeyType="done"
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Where it is and what needs doing"
        multiline
      />
      {(isNew || item.source === 'manual') && <LinkFields form={form} />}
      <PlanningFields form={form} />
    </Sheet>
  );
}

/** Edits `punchItemId`, or creates an item from `prefill`. It is open while it is mounted. */
export function PunchFormSheet({
  punchItemId,
  prefill,
  ...props
}: PunchFormTarget & PunchFormProps) {
  const { data: openedDraft, error } = useOpenedDraft({ punchItemId, prefill });
  if (error) {
    return (
      <Sheet
        title="Couldn’t open the form"
        errorMessage={getUserMessage(error)}
        onClose={props.onClose}
      />
    );
  }
  return openedDraft ? <PunchForm openedDraft={openedDraft} {...props} /> : null;
}
