export const RECORD_FORM_ROUTES = { log: "LogForm", zone: "ZoneForm" } as const;
