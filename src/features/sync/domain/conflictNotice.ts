const STATUS_LABELS: Record<string, string> = {
  unchecked: 'Unchecked',
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
  not_started: 'Not started',
  in_progress: 'In progress',
  submitted: 'Submitted',
  approved: 'Approved',
  open: 'Open',
  resolved: 'Resolved',
  closed: 'Closed',
  reopened: 'Reopened',
};

interface Conflict {
  summary: string;
  serverStatus: string;
  changedByName: string | null;
}

export function describeConflict({ summary, serverStatus, changedByName }: Conflict): {
  title: string;
  body: string;
} {
  const statusLabel = STATUS_LABELS[serverStatus] ?? 'another status';
  return {
    title: `${changedByName ?? 'Someone else'} recorded ${statusLabel}`,
    body: `That synced first, so your change, “${summary}”, did not replace it.`,
  };
}
