import { act, renderHook } from '@testing-library/react-native';

import { useIsScreenVisible } from '../hooks/useBacnetRuntime';
import { useNow } from '../hooks/useNow';

jest.mock('../hooks/useBacnetRuntime', () => ({ useIsScreenVisible: jest.fn() }));
jest.useFakeTimers();

it.each([
  { isVisible: true, isTimeShown: true, expectedMs: 3000 },
  { isVisible: false, isTimeShown: true, expectedMs: 0 },
  { isVisible: true, isTimeShown: false, expectedMs: 0 },
])(
  'advances by $expectedMs ms in 3 s if isVisible is $isVisible and isTimeShown is $isTimeShown',
  ({ isVisible, isTimeShown, expectedMs }) => {
    jest.mocked(useIsScreenVisible).mockReturnValue(isVisible);
    const { result } = renderHook(() => useNow(isTimeShown));
    const startedAt = result.current;

    act(() => jest.advanceTimersByTime(3000));

    expect(result.current - startedAt).toBe(expectedMs);
  },
);
