/**
 * Keeps a screen reader inside the top sheet, by hiding everything under it. aria-modal cannot:
 * Android ignores it, and iOS hides only a view's siblings, of which a Portal's child has none.
 */
import { useEffect, useId } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

function getLayerProps(isCovered: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // A flattened view would re-parent its children whenever these props change.
    collapsable: false,
  };
}

/** Puts the calling sheet on the stack while it is mounted. Returns the props of its root view. */
export function useSheetLayerProps(): ViewProps {
  const sheetId = useId();
  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  return getLayerProps(useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId)));
}

/** Returns the props of the view that holds the screens. */
export function useScreenLayerProps(): ViewProps {
  return getLayerProps(useSheetStack(({ sheetIds }) => sheetIds.length > 0));
}
