import { useTranslation } from "react-i18next";

import type { DrawingRefusal } from "@/hooks/zone/use-shape-drawing";
import { describeShapeProblem, type ShapeProblem } from "@/utils/geo/zone-shape";

import { Notice } from "../status/notice";
import { LocationAccessNotice } from "./location-access-notice";

interface Props {
  refusal: DrawingRefusal | null;
  problem: ShapeProblem | null;
}

/** Why the last action was refused. A self-intersection is also shown before Finish, as a warning. */
export function DrawingNotice({ refusal, problem }: Props) {
  const { t } = useTranslation();
  const reason = refusal ?? (problem === "selfIntersection" ? problem : null);
  switch (reason) {
    case null:
      return null;
    case "noLocationAccess":
      return <LocationAccessNotice />;
    case "noFreshFix":
    case "weakFix":
    case "repeatedVertex":
      return <Notice tone="warning" icon="crosshairs-question" message={t(`zone.drawing.${reason}`)} />;
    case "selfIntersection":
      return (
        <Notice
          tone={refusal ? "error" : "warning"}
          title={describeShapeProblem(reason)}
          message={t("zone.drawing.crossingAdvice")}
        />
      );
    default:
      return <Notice tone="error" message={describeShapeProblem(reason)} />;
  }
}
