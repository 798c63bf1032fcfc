function createKeys<Root extends string>(root: Root) {
  return {
    /** Matches every query of this kind of data; mutations invalidate it. */
    all: [root] as const,
    detail: (id: string) => [root, "detail", id] as const,
    /** Any other read, such as a page, counts or map overlays. */
    view: (viewName: string, parameters: object = {}) => [root, viewName, parameters] as const,
  };
}

/** A record's media are read under the key of its log or zone. */
export const queryKeys = {
  runtime: ["runtime"] as const,
  settings: createKeys("settings"),
  /** Also holds every view across record types, so each write to a record invalidates it. */
  expeditions: createKeys("expeditions"),
  logs: createKeys("logs"),
  zones: createKeys("zones"),
  trails: createKeys("trails"),
  drafts: createKeys("drafts"),
  offlineMaps: createKeys("offlineMaps"),
  /** State of the device or its files rather than of the database. */
  device: createKeys("device"),
};

/** What a write to each type of record invalidates. */
export const recordQueryKeys = {
  log: [queryKeys.logs.all, queryKeys.expeditions.all],
  zone: [queryKeys.zones.all, queryKeys.expeditions.all],
  trail: [queryKeys.trails.all, queryKeys.expeditions.all],
};
