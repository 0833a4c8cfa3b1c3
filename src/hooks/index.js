export * from './useCurrentUser';
export * from './useDebouncedValue';
export * from './useFeatureRegistry';
export * from './useHardwareBack';
export * from './useIsMounted';
export * from './useIsNarrowWindow';
export * from './useLatestRef';
export * from './useRoutes';
