import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { PdfProps } from 'react-native-pdf';

import { PdfView } from '../PdfView';
import type { PdfViewHandle, PdfViewProps } from '../../pdf';

const mockSetPage = jest.fn();
let mockProps: PdfProps;

jest.mock('react-native-pdf', () => (props: PdfProps & { ref: { current: unknown } }) => {
  mockProps = props;
  props.ref.current = { setPage: mockSetPage };
  return null;
});

function renderView(props: Partial<PdfViewProps> = {}): void {
  render(
    <PdfView
      uri="file:///manual.pdf"
      initialPage={3}
      onLoad={jest.fn()}
      onPageChange={jest.fn()}
      onFailure={jest.fn()}
      {...props}
    />,
  );
}

it('opens the file at the initial page', () => {
  renderView();

  expect(mockProps).toMatchObject({ source: { uri: 'file:///manual.pdf' }, page: 3 });
});

it('shows a requested page', () => {
  const ref = createRef<PdfViewHandle>();
  renderView({ ref });

  ref.current?.showPage(7);

  expect(mockSetPage).toHaveBeenCalledWith(7);
});

it.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed. path=/manual.pdf', 'unreadable'],
])('reports "%s" as %s', (message, expectedFailure) => {
  const onFailure = jest.fn();
  renderView({ onFailure });

  mockProps.onError?.(new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});
