import { useState } from 'react';
import { View } from 'react-native';

import { describePageRange, parsePageNumber } from '@/shared/domain/pageNumber';
import { Select, TextField } from '@/shared/ui';

import { isViewable } from '../domain/documents';
import { useDocuments } from '../hooks/useDocuments';

interface LinkedPage {
  documentId: string;
  documentPage: number;
}

interface DocumentPageFieldProps {
  value: LinkedPage | null;
  /** documentPage is NaN while the field shows an error, so that z.number() blocks the form. */
  onChange: (value: LinkedPage | null) => void;
}

/** Chooses one page of one of the project's documents. It is hidden while the project has none. */
export function DocumentPageField({ value, onChange }: DocumentPageFieldProps) {
  const documents =
    useDocuments().data?.filter(document => isViewable(document) && document.pageCount > 0) ?? [];
  const [pageText, setPageText] = useState(String(value?.documentPage ?? 1));
  const document = documents.find(({ id }) => id === value?.documentId);
  if (documents.length === 0) {
    return null;
  }

  return (
    <View className="gap-4">
      <Select
        label="Link to a document"
        options={[
          { value: null, label: 'None' },
          ...documents.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={document?.id ?? null}
        onChange={documentId => {
          setPageText('1');
          onChange(documentId === null ? null : { documentId, documentPage: 1 });
        }}
      />
      {document && (
        <TextField
          label="Page"
          inputMode="numeric"
          suffix={`of ${document.pageCount}`}
          value={pageText}
          errorMessage={
            parsePageNumber(pageText, document.pageCount) === null
              ? describePageRange(document.pageCount)
              : null
          }
          onChangeText={text => {
            setPageText(text);
            onChange({
              documentId: document.id,
              documentPage: parsePageNumber(text, document.pageCount) ?? NaN,
            });
          }}
        />
      )}
    </View>
  );
}
