import { useEffect, useState } from 'react';

import { useLiveReadings, useNow } from '@/features/bacnet';
import { useProject } from '@/features/projects';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';

import { assessEvidence, formatLiveValue } from '../domain/assessment';
import { findTolerance, formatTolerance } from '../domain/tolerance';
import type { Verdict } from '../domain/verdict';
import type { PointCheckout } from './usePointCheckoutScreen';

const TREND_SAMPLE_COUNT = 60;

export type PointEvidence = ReturnType<typeof usePointEvidence>;

/** The current point's live value, its assessment, and the verdict actions that record them. Mount it per point. */
export function usePointEvidence({ point, draft, link, recording, send }: PointCheckout) {
  const { project } = useProject();
  const reading = useLiveReadings(link.connection, [point]).get(formatObjectIdentifier(point));
  const now = useNow(reading !== undefined);
  const [trend, setTrend] = useState<number[]>([]);
  useEffect(() => {
    const value = reading?.value;
    if (value != null) {
      setTrend(values => [...values, value].slice(-TREND_SAMPLE_COUNT));
    }
  }, [reading]);

  const tolerance = findTolerance(point, project.tolerances);
  const toleranceText = tolerance && formatTolerance(tolerance, point.units);
  const evidence = {
    point,
    reading,
    tolerance,
    observedText: draft.observedText.trim(),
    steps: draft.steps,
  };

  function recordVerdict(checkStatus: Verdict['checkStatus'], fields: Partial<Verdict> = {}): void {
    recording.run({
      checkStatus,
      observedValue: evidence.observedText || null,
      // Not `now`: the screen's clock stops while the app is suspended.
      liveValue: formatLiveValue(point, reading, Date.now()),
      tolerance: toleranceText,
      steps: draft.steps,
      note: draft.note.trim() || null,
      ...fields,
    });
  }

  const assessment = assessEvidence({ ...evidence, now });
  return {
    reading,
    now,
    trend,
    toleranceText,
    assessment,
    recordVerdict,
    requestPass(): void {
      if (assessment.concern && draft.note.trim() === '') {
        send({ type: 'askPassNote', concern: assessment.concern });
      } else {
        recordVerdict('pass');
      }
    },
  };
}
