import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';

/** A `height` of null removes the screen. */
type ReportFooterHeight = (screenId: string, height: number | null) => void;

export const FooterHeightContext = createContext<ReportFooterHeight | null>(null);

/** Tracks the footer of the top screen, which in a single stack is the last one to mount. */
export function useTopFooterHeight() {
  const [heights, setHeights] = useState(new Map<string, number>());
  const reportFooterHeight = useCallback<ReportFooterHeight>((screenId, height) => {
    setHeights((currentHeights) => {
      const nextHeights = new Map(currentHeights);
      if (height === null) nextHeights.delete(screenId);
      else nextHeights.set(screenId, height);
      return nextHeights;
    });
  }, []);
  return { footerHeight: [...heights.values()].at(-1) ?? 0, reportFooterHeight };
}

export function useFooterHeightReport(height: number): void {
  const screenId = useId();
  const reportFooterHeight = useContext(FooterHeightContext);
  useEffect(() => reportFooterHeight?.(screenId, height), [height, reportFooterHeight, screenId]);
  useEffect(() => () => reportFooterHeight?.(screenId, null), [reportFooterHeight, screenId]);
}
