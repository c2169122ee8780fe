import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame. The render that follows gives way to taps and scrolling. */
export function useAfterPaint(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setPainted(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
