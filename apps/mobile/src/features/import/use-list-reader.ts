import { readMaterialList, type MatchContext } from '@village-planner/catalog/material-lists';
import { useEffect, useMemo } from 'react';
import { runInBackground } from '../../platform/run-in-background.ts';

function createCachedReader(matchContext: MatchContext) {
  let cached: { text: string; result: ReturnType<typeof readMaterialList> } | undefined;
  return (text: string) => {
    if (cached?.text !== text) cached = { text, result: readMaterialList(text, matchContext) };
    return cached.result;
  };
}

/** Returns a reader that has read `draftText` in the pause between a paste and the tap on Preview. */
export function useListReader(draftText: string, matchContext: MatchContext) {
  const readList = useMemo(() => createCachedReader(matchContext), [matchContext]);
  useEffect(() => runInBackground([() => readList(draftText)]), [readList, draftText]);
  return readList;
}
