import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { PdfFailure, PdfViewHandle } from '@/shared/platform/pdf';
import { useServices } from '@/shared/platform/Services';

import { Button, IconButton } from './Button';
import { PageNumberSheet } from './PageNumberSheet';
import { LoadingState, StateMessage } from './StateMessage';
import { TextField } from './TextField';

interface PdfViewerProps {
  /** A URI from FileStore.getUri. */
  uri: string;
  initialPage?: number;
  onPageChange?: (page: number) => void;
}

/** Shows a PDF with its page controls, and fills its parent. */
export function PdfViewer({ uri, initialPage = 1, onPageChange }: PdfViewerProps) {
  return (
    <View className="flex-1 overflow-hidden rounded-2xl border border-border bg-card">
      <PdfContent
        key={`${uri}#${initialPage}`}
        uri={uri}
        initialPage={initialPage}
        onPageChange={onPageChange}
      />
    </View>
  );
}

function PdfContent({ uri, initialPage, onPageChange }: PdfViewerProps & { initialPage: number }) {
  const { PdfView } = useServices();
  const view = useRef<PdfViewHandle>(null);
  const [page, setPage] = useState(initialPage);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const [password, setPassword] = useState<string>();

  if (failure === 'unreadable') {
    return (
      <StateMessage
        icon={FileX}
        tone="destructive"
        title="Can’t open this PDF"
        message="The file is damaged. Ask for another copy."
      />
    );
  }
  if (failure === 'passwordRequired') {
    return (
      <PasswordPrompt
        isRetry={password !== undefined}
        onSubmit={enteredPassword => {
          setPassword(enteredPassword);
          setFailure(null);
        }}
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-muted">
        <PdfView
          ref={view}
          uri={uri}
          initialPage={initialPage}
          password={password}
          onLoad={setPageCount}
          onPageChange={shownPage => {
            setPage(shownPage);
            onPageChange?.(shownPage);
          }}
          onFailure={setFailure}
        />
        {pageCount === null && (
          <View className="absolute inset-0 bg-card">
            <LoadingState label="Opening…" />
          </View>
        )}
      </View>
      {pageCount !== null && (
        <PageControls
          page={page}
          pageCount={pageCount}
          onChange={nextPage => view.current?.showPage(nextPage)}
        />
      )}
    </>
  );
}

interface PageControlsProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

function PageControls({ page, pageCount, onChange }: PageControlsProps) {
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  return (
    <View className="flex-row items-center justify-center gap-2 border-t border-border p-2">
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        isDisabled={page <= 1}
        onPress={() => onChange(page - 1)}
      />
      <Button
        label={`Page ${page} of ${pageCount}`}
        variant="plain"
        className="min-w-40 shrink"
        onPress={() => setIsChoosingPage(true)}
      />
      <IconButton
        label="Next page"
        icon={ChevronRight}
        isDisabled={page >= pageCount}
        onPress={() => onChange(page + 1)}
      />
      {isChoosingPage && (
        <PageNumberSheet
          pageCount={pageCount}
          onChoose={onChange}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </View>
  );
}

function PasswordPrompt({
  isRetry,
  onSubmit,
}: {
  isRetry: boolean;
  onSubmit: (password: string) => void;
}) {
  const [password, setPassword] = useState('');
  return (
    <StateMessage
      icon={Lock}
      tone="warning"
      title="This PDF needs a password"
      message="Enter the password that came with the file."
    >
      <View className="w-72 gap-3">
        <TextField
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={() => onSubmit(password)}
          errorMessage={isRetry ? 'That password didn’t open it. Try again.' : null}
        />
        <Button label="Open" onPress={() => onSubmit(password)} />
      </View>
    </StateMessage>
  );
}
