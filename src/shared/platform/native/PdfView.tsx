import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 6;
const PAGE_SPACING = 12;

export function PdfView({
  uri,
  initialPage,
  password,
  onLoad,
  onPageChange,
  onFailure,
  ref,
}: PdfViewProps) {
  const pdf = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({ showPage: page => pdf.current?.setPage(page) }), []);

  return (
    <Pdf
      ref={pdf}
      source={{ uri }}
      page={initialPage}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      spacing={PAGE_SPACING}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={page => onPageChange(page)}
      // Both platforms report "Password required or incorrect password.", with no error code.
      onError={error =>
        onFailure(/password/i.test(error.message) ? 'passwordRequired' : 'unreadable')
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
