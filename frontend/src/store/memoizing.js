import { lruMemoize } from '@reduxjs/toolkit';

export const isSameList = (one, other) =>
    one.length === other.length && one.every((part, index) => part === other[index]);

/** Options for a selector that gives its last result again while `isSame` finds no difference. */
export const keepingLast = (isSame) => ({
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isSame },
});

export const keepingLastList = keepingLast(isSameList);
