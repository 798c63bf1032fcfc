import { common } from "./common";
import { expedition } from "./expedition";
import { exporting } from "./exporting";
import { goTo } from "./go-to";
import { importing } from "./importing";
import { log } from "./log";
import { map } from "./map";
import { media } from "./media";
import { notification } from "./notification";
import { offlineMap } from "./offline-map";
import { position } from "./position";
import { recording } from "./recording";
import { records } from "./records";
import { settings } from "./settings";
import { species } from "./species";
import { trail } from "./trail";
import { zone } from "./zone";
import { validation } from "./validation";

export const en = {
  common,
  expedition,
  exporting,
  goTo,
  importing,
  log,
  map,
  media,
  notification,
  offlineMap,
  position,
  recording,
  records,
  settings,
  species,
  trail,
  zone,
  validation,
} as const;
