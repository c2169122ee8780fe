import type { PropsWithChildren, ReactNode } from 'react';
import { useAfterPaint } from '../hooks/useAfterPaint';

/** For the foot of a long page, so that its top does not wait for it. Nothing should follow it, or that would jump. */
export function AfterPaint({ children }: PropsWithChildren): ReactNode {
  return useAfterPaint() ? children : null;
}
