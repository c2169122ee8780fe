import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../src/components/Banner';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { useReducedMotion } from '../src/hooks/useReducedMotion';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a status is said when it changes, and not when it is first drawn or redrawn', () => {
  const { rerender } = renderHook((words: string) => useAnnouncement(words), {
    initialProps: 'Suministro normal',
  });
  rerender('Suministro normal');
  rerender('Falla en tu sector');
  rerender('Falla en tu sector');
  expect(announce.mock.calls).toEqual([['Falla en tu sector']]);
});

test('a problem is said as it appears, and advice waits to be read', () => {
  render(
    <>
      <Banner message="Un consejo" />
      <Banner tone="danger" message="No se pudo pagar" />
    </>,
  );
  expect(announce.mock.calls).toEqual([['No se pudo pagar']]);
});

test('reduced motion follows the phone’s setting', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const { result } = renderHook(useReducedMotion);
  await act(async () => {});
  expect(result.current).toBe(true);

  const [, onChange] = jest.mocked(AccessibilityInfo.addEventListener).mock
    .lastCall!;
  act(() => (onChange as any)(false));
  expect(result.current).toBe(false);
});
