import { useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { useAccount } from '@/features/auth';
import {
  reviewInstalls,
  summarizeChecklist,
  useChecklistEditor,
  type ControllerChecklist,
} from '@/features/checklists';
import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { useAction } from '@/shared/react/useAction';
import { useShowToast } from '@/shared/ui';

export type ControllerDetailModel = ReturnType<typeof useControllerDetail>;

/** `controller` is the record as it stood when the sheet opened. */
interface OpenSheet {
  type: 'edit' | 'delete' | 'assign' | 'template' | 'reject' | 'reopen';
  controller: Controller;
}

const SCROLL_MARGIN = 48;

export function useControllerDetail(checklist: ControllerChecklist) {
  const { controller, entries } = checklist;
  const database = useDatabase();
  const { id: userId } = useAccount();
  const { can } = useProject();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const rowsByItemId = useRef(new Map<string, View | null>());

  function scrollToItem(itemId: string): void {
    if (contentRef.current) {
      rowsByItemId.current
        .get(itemId)
        ?.measureLayout(contentRef.current, (_, top) =>
          scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN }),
        );
    }
  }

  const editor = useChecklistEditor(checklist, {
    onBlocked: scrollToItem,
    onSubmitted: () => showToast({ message: `${controller.name} submitted for review` }),
  });
  const approve = useAction(
    () => reviewInstalls(database, { userId, action: 'approve', controllers: [controller] }),
    () => showToast({ message: `${controller.name} approved` }),
  );

  return {
    ...checklist,
    can,
    summary: summarizeChecklist(entries),
    editor,
    approve,
    sheet,
    openSheet: (type: OpenSheet['type']) => setSheet({ type, controller }),
    closeSheet: () => setSheet(null),
    scrollRef,
    contentRef,
    registerRow: (itemId: string, row: View | null) => void rowsByItemId.current.set(itemId, row),
  };
}
