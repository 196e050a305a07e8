import { useState } from 'react';

import { describePageRange, parsePageNumber } from '@/shared/domain/pageNumber';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PageNumberSheetProps {
  pageCount: number;
  onChoose: (page: number) => void;
  onClose: () => void;
}

export function PageNumberSheet({ pageCount, onChoose, onClose }: PageNumberSheetProps) {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const page = parsePageNumber(text, pageCount);

  function submitPage(): void {
    setIsSubmitted(true);
    if (page !== null) {
      onChoose(page);
      onClose();
    }
  }

  return (
    <Sheet
      title="Go to page"
      onClose={onClose}
      footer={<Button label="Go" className="flex-1" onPress={submitPage} />}
    >
      <TextField
        label="Page number"
        autoFocus
        inputMode="numeric"
        suffix={`of ${pageCount}`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPage}
        errorMessage={isSubmitted && page === null ? describePageRange(pageCount) : null}
      />
    </Sheet>
  );
}
