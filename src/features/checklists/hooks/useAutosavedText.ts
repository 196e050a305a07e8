import { useCallback, useEffect, useRef, useState } from 'react';

import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useServices } from '@/shared/platform/Services';
import { useShowToast } from '@/shared/ui';

/** Resolves to false if the text could not be saved. */
type SaveText = () => Promise<boolean>;

/** The mounted inputs of one screen, so that an action can save their text first. */
export type AutosaveGroup = Set<SaveText>;

export async function saveGroup(group: AutosaveGroup): Promise<boolean> {
  const results = await Promise.all([...group].map(saveText => saveText()));
  return results.every(Boolean);
}

interface AutosavedTextOptions {
  storedText: string | null;
  save: (text: string) => Promise<void>;
  group: AutosaveGroup;
}

interface AutosavedTextProps {
  value: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
  onBlur: SaveText;
}

/**
 * Returns TextField props that save on blur, on unmount and when the app leaves the foreground.
 * Nothing is saved while typing, since the "2" of "24" would be outside limits and create a punch item.
 */
export function useAutosavedText({
  storedText,
  save,
  group,
}: AutosavedTextOptions): AutosavedTextProps {
  const { appLifecycle } = useServices();
  const showToast = useShowToast();
  const [value, setValue] = useState(storedText ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const saveEditedText = useRef<(() => Promise<void>) | null>(null);

  useEffect(() => {
    if (saveEditedText.current === null) {
      setValue(storedText ?? '');
    }
  }, [storedText]);

  const saveText = useCallback(async () => {
    const currentSave = saveEditedText.current;
    try {
      await currentSave?.();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
      return false;
    }
    // The user may have typed again during the save.
    if (saveEditedText.current === currentSave) {
      saveEditedText.current = null;
    }
    return true;
  }, []);

  useEffect(() => {
    group.add(saveText);
    const unsubscribe = appLifecycle.subscribe(saveText);
    return () => {
      group.delete(saveText);
      unsubscribe();
      // The field is gone, so its error needs another outlet.
      saveEditedText
        .current?.()
        .catch(error => showToast({ message: `Not saved. ${getUserMessage(error)}` }));
    };
  }, [appLifecycle, group, saveText, showToast]);

  return {
    value,
    errorMessage,
    onBlur: saveText,
    onChangeText: text => {
      saveEditedText.current = () => save(text);
      setValue(text);
      setErrorMessage(null);
    },
  };
}
