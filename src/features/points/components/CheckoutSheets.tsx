import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { CommandSheet } from '@/features/bacnet';
import { PunchFormSheet } from '@/features/punch';
import { Banner } from '@/shared/ui';

import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import type { PointEvidence } from '../hooks/usePointEvidence';
import { ExplanationSheet, NaReasonSheet } from './ExplanationSheet';
import { PointHistorySheet } from './PointHistorySheet';
import { StrokeTestSheet } from './StrokeTestSheet';
import { ToleranceSheet } from './ToleranceSheet';
import { WireTraceSheet } from './WireTraceSheet';

/** The sheet that the checkout machine's state calls for. */
export function CheckoutSheets({
  checkout,
  evidence,
}: {
  checkout: PointCheckout;
  evidence: PointEvidence;
}) {
  const { state, send, point, draft, editDraft, recording, commands } = checkout;
  const { tool, concern, raisedPunchItemId } = state.context;
  const onClose = (): void => send({ type: 'close' });

  if (state.matches('explainingNa')) {
    return (
      <NaReasonSheet
        subject={point.name}
        action={recording}
        onSubmit={naReason => evidence.recordVerdict('na', { naReason })}
        onClose={onClose}
      />
    );
  }
  if (state.matches('explainingPass')) {
    return (
      <ExplanationSheet
        title={`Pass ${point.name} anyway?`}
        label="Note"
        submitLabel="Pass with note"
        requiredMessage="Say why this point passes."
        action={recording}
        onSubmit={note => evidence.recordVerdict('pass', { note })}
        onClose={onClose}
      >
        <Banner tone="warning" icon={TriangleAlert} message={concern ?? ''} />
      </ExplanationSheet>
    );
  }
  if (raisedPunchItemId) {
    return <PunchFormSheet punchItemId={raisedPunchItemId} isJustRaised onClose={onClose} />;
  }
  switch (tool) {
    case 'note':
      return (
        <ExplanationSheet
          title={`Note on ${point.name}`}
          label="Note"
          submitLabel="Keep with verdict"
          initialText={draft.note}
          onSubmit={note => {
            editDraft({ note });
            onClose();
          }}
          onClose={onClose}
        />
      );
    case 'history':
      return <PointHistorySheet point={point} onClose={onClose} />;
    case 'tolerance':
      return <ToleranceSheet point={point} onClose={onClose} />;
    case 'wireTrace':
      return <WireTraceSheet checkout={checkout} onClose={onClose} />;
    case 'strokeTest':
      return <StrokeTestSheet checkout={checkout} reading={evidence.reading} onClose={onClose} />;
    case 'command':
      return <CommandSheet commands={commands} point={point} onClose={onClose} />;
    case null:
      return null;
  }
}
